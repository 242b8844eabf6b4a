import {describe, expect, test} from 'vitest';
import {PASSWORD, signUpBody} from '../../test/samples';
import {refused, serverForTest, serverWithLocation} from '../../test/setup';
import {MINUTE} from '../time';

describe('guessing', () => {
  test('stops after ten tries, also in parallel, and the wait is stated', async () => {
    const {server, asha, binu} = await serverWithLocation();
    const signIn = (email: string, password: string) =>
      server.stranger.post('/auth/signin', {email, password});
    const replies = await Promise.all(Array.from({length: 14}, () => signIn(asha.email, 'guess')));
    expect(replies.filter(({status}) => status === 401)).toHaveLength(10);
    expect(await signIn(asha.email, PASSWORD)).toMatchObject({
      ...refused(429, 'rate_limited'),
      headers: {'retry-after': '900'},
    });
    expect((await signIn(binu.email, PASSWORD)).status).toBe(200);
    await server.advance(15 * MINUTE);
    expect((await signIn(asha.email, PASSWORD)).status).toBe(200);
  });

  test("hammering one email leaves its neighbours alone, but trying many is the address's limit", async () => {
    const {server, asha, binu} = await serverWithLocation();
    const signIn = (email: string, password = 'guess') =>
      server.stranger.post('/auth/signin', {email, password});
    await Promise.all(Array.from({length: 520}, () => signIn(asha.email)));
    expect((await signIn(binu.email, PASSWORD)).status).toBe(200);
    await Promise.all(Array.from({length: 490}, (_, n) => signIn(`user${n}@example.org`)));
    expect((await signIn(binu.email, PASSWORD)).status).toBe(429);
  });

  test('the stated wait is that of the limit which ends last, and asking does not lengthen it', async () => {
    const {server, asha} = await serverWithLocation({environment: {TRUST_PROXY: '127.0.0.1'}});
    const from = (host: number, password = 'guess') =>
      server.stranger.post(
        '/auth/signin',
        {email: asha.email, password},
        {'x-forwarded-for': `192.0.2.${host}`},
      );
    await Promise.all(Array.from({length: 40}, (_, n) => from(n % 4)));
    await server.advance(10 * MINUTE);
    await Promise.all(Array.from({length: 10}, () => from(9)));
    expect((await from(9, PASSWORD)).headers['retry-after']).toBe('900');
    for (let tries = 0; tries < 11; tries++)
      expect((await from(10, PASSWORD)).headers['retry-after']).toBe('300');
    await server.advance(5 * MINUTE);
    expect((await from(10, PASSWORD)).status).toBe(200);
  });

  test('right passwords and 100 volunteers behind one address are not limited', async () => {
    const {server, asha} = await serverWithLocation();
    await Promise.all(Array.from({length: 100}, () => server.signUp()));
    for (let round = 0; round < 12; round++) {
      expect(
        (await server.stranger.post('/auth/signin', {email: asha.email, password: PASSWORD}))
          .status,
      ).toBe(200);
    }
  });

  test.each([
    ['counts', '127.0.0.1', 200],
    ['is ignored', '', 429],
  ])('a forwarded address %s when TRUST_PROXY is "%s"', async (_, TRUST_PROXY, status) => {
    const {server, asha} = await serverWithLocation({environment: {TRUST_PROXY}});
    const from = (address: string, password: string) =>
      server.stranger.post(
        '/auth/signin',
        {email: asha.email, password},
        {'x-forwarded-for': address},
      );
    for (let tries = 0; tries < 10; tries++) await from('192.0.2.1', 'guess');
    expect((await from('192.0.2.2', PASSWORD)).status).toBe(status);
  });
});

describe('a sign-up code', () => {
  const environment = {SIGN_UP_CODE: 'Kochi-2027'};

  test('closes sign-up, and may be typed in any case or spacing', async () => {
    const {stranger} = await serverForTest({environment});
    expect((await stranger.get('/health')).body.signUp).toBe('code');
    const signUp = (code?: string) => stranger.post('/auth/signup', signUpBody({code}));
    for (const wrong of [undefined, '', 'Kochi-2026'])
      expect(await signUp(wrong)).toMatchObject(refused(403, 'sign_up_code'));
    expect((await signUp(' kochi २०२७')).status).toBe(201);
  });

  test('cannot be guessed', async () => {
    const {stranger} = await serverForTest({environment});
    const signUp = (code: string) => stranger.post('/auth/signup', signUpBody({code}));
    await Promise.all(Array.from({length: 500}, (_, guess) => signUp(`guess${guess}`)));
    expect(await signUp('Kochi-2027')).toMatchObject(refused(429, 'rate_limited'));
  });
});
