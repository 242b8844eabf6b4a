import {execFileSync} from 'node:child_process';
import {decodeJwt, SignJWT} from 'jose';
import {describe, expect, test} from 'vitest';
import {client} from '../../test/client';
import {auditBody, PASSWORD, signUpBody} from '../../test/samples';
import {folderForTest, refused, serverForTest, serverWithLocation} from '../../test/setup';
import {DAY, MINUTE} from '../time';

describe('signing up and in', () => {
  test('an email and a phone are stored in their clean form', async () => {
    const {stranger} = await serverForTest();
    const typed = signUpBody({email: ' Asha@Example.ORG ', phone: '+91 ९८७६५-43210'});
    expect(
      await stranger.post('/auth/signup', {...typed, role: 'admin', points: 99}),
    ).toMatchObject({
      status: 201,
      body: {
        user: {
          email: 'asha@example.org',
          phone: '+919876543210',
          role: 'auditor',
          points: 0,
          auditCount: 0,
        },
      },
    });
    expect(
      (await stranger.post('/auth/signin', {email: 'ASHA@example.org ', password: PASSWORD}))
        .status,
    ).toBe(200);
  });

  test('of several sign-ups with one email, one succeeds', async () => {
    const {stranger} = await serverForTest();
    const body = signUpBody();
    const replies = await Promise.all([1, 2, 3].map(() => stranger.post('/auth/signup', body)));
    expect(replies.map(reply => reply.body.code).sort()).toEqual([
      'email_taken',
      'email_taken',
      undefined,
    ]);
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const {server, asha} = await serverWithLocation();
    const wrong = await server.stranger.post('/auth/signin', {
      email: asha.email,
      password: 'guess',
    });
    const unknown = await server.stranger.post('/auth/signin', {
      email: 'no@example.org',
      password: 'guess',
    });
    expect(wrong).toMatchObject(refused(401, 'wrong_credentials'));
    expect(unknown.body).toEqual(wrong.body);
  });

  test('a huge password is refused before it is normalised, and a huge body before it is read', async () => {
    const {stranger} = await serverForTest();
    const signIn = (marks: number) =>
      stranger.post('/auth/signin', {
        email: 'asha@example.org',
        password: '\u0301\u0316'.repeat(marks),
      });
    expect((await signIn(10_000)).body.details).toEqual([
      {path: 'password', message: expect.stringContaining('1000')},
    ]);
    expect(await signIn(100_000)).toMatchObject({
      status: 413,
      body: {message: expect.stringContaining('64 kB')},
    });
  });

  test('a bad field is named', async () => {
    const {stranger} = await serverForTest();
    expect(await stranger.post('/auth/signup', signUpBody({password: 'short'}))).toMatchObject({
      status: 400,
      body: {code: 'invalid_request', details: [{path: 'password'}]},
    });
  });
});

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

describe('sessions', () => {
  test('an access token lasts 15 minutes', async () => {
    const {server, asha} = await serverWithLocation();
    await server.advance(15 * MINUTE - 1, {refresh: false});
    expect((await asha.get('/me')).status).toBe(200);
    await server.advance(1, {refresh: false});
    expect(await asha.get('/me')).toMatchObject(refused(401, 'unauthenticated'));
  });

  test('a refresh token lasts 90 days from its last use', async () => {
    const {server, asha, binu} = await serverWithLocation();
    await server.advance(89 * DAY, {refresh: false});
    await asha.refresh();
    await server.advance(89 * DAY, {refresh: false});
    expect((await asha.post('/auth/refresh', asha.tokens)).status).toBe(200);
    expect(await binu.post('/auth/refresh', binu.tokens)).toMatchObject(
      refused(401, 'session_ended'),
    );
  });

  test('a lost refresh reply and five refreshes at once sign nobody out', async () => {
    const {server, asha} = await serverWithLocation();
    await asha.post('/auth/refresh', asha.tokens);
    const replies = await Promise.all(
      Array.from({length: 5}, () => asha.post('/auth/refresh', asha.tokens)),
    );
    for (const {body} of replies) {
      expect((await client(server.transport, () => body.accessToken).get('/me')).status).toBe(200);
      expect((await asha.post('/auth/refresh', body)).status).toBe(200);
    }
  });

  test('signing out ends that session and no other', async () => {
    const {server, asha, location} = await serverWithLocation();
    const other = await server.stranger.post('/auth/signin', {
      email: asha.email,
      password: PASSWORD,
    });
    expect((await asha.post('/auth/signout', asha.tokens)).status).toBe(204);
    expect((await asha.get('/me')).status).toBe(401);
    expect((await asha.post('/audits', auditBody(location.id))).status).toBe(401);
    expect((await asha.post('/auth/refresh', asha.tokens)).status).toBe(401);
    expect((await asha.post('/auth/refresh', other.body)).status).toBe(200);
  });

  test('a token signed with another key, or with none, is refused', async () => {
    const {server, asha} = await serverWithLocation();
    const {accessToken} = asha.tokens;
    const forged = await new SignJWT(decodeJwt(accessToken))
      .setProtectedHeader({alg: 'HS256'})
      .sign(new Uint8Array(32));
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${accessToken.split('.')[1]}.`;
    for (const token of [forged, unsigned, 'x', asha.tokens.refreshToken]) {
      expect(await client(server.transport, () => token).get('/me')).toMatchObject(
        refused(401, 'unauthenticated'),
      );
    }
  });

  test('admin routes need the role in both the token and the database', async () => {
    const {server, asha} = await serverWithLocation();
    const setRole = (role: 'admin' | 'auditor') =>
      server.context.db.updateTable('users').set({role}).execute();
    await setRole('admin');
    expect((await asha.get('/admin/question-sets')).status).toBe(401);
    await asha.refresh();
    expect((await asha.get('/admin/question-sets')).status).toBe(200);
    await setRole('auditor');
    expect((await asha.get('/admin/question-sets')).status).toBe(403);
  });
});

describe('the profile', () => {
  test('a change touches only the fields it names, and an empty phone removes the number', async () => {
    const {asha} = await serverWithLocation();
    const before = await asha.me();
    expect((await asha.patch('/me', {role: 'admin'})).body).toEqual(before);
    expect((await asha.patch('/me', {language: 'ml'})).body).toEqual({...before, language: 'ml'});
    expect((await asha.patch('/me', {phone: ''})).body).toEqual({
      ...before,
      language: 'ml',
      phone: null,
    });
  });

  test('deleting an account erases the person and keeps the audits', async () => {
    const {server, asha, binu, location} = await serverWithLocation();
    await binu.submit(location.id, {at: server.now()});
    await server.advance(MINUTE);
    const audit = await asha.submit(location.id, {auditorName: 'Asha Menon'});
    const {syncToken} = (await binu.get('/locations')).body;

    expect((await asha.delete('/me')).status).toBe(204);

    expect((await asha.get('/me')).status).toBe(401);
    expect((await asha.post('/audits', auditBody(location.id))).status).toBe(401);
    expect((await asha.post('/auth/refresh', asha.tokens)).status).toBe(401);
    expect((await binu.get(`/locations/${location.id}`)).body.audits[0]).toMatchObject({
      id: audit.id,
      auditorId: null,
      auditorName: 'Former auditor',
      auditorPhone: null,
    });
    expect((await binu.get(`/locations?since=${syncToken}`)).body.items).toMatchObject([
      {createdBy: null, auditCount: 2},
    ]);
    const {db} = server.context;
    const tables = ['users', 'sessions', 'attempts', 'audits', 'locations'] as const;
    const stored = JSON.stringify(
      await Promise.all(tables.map(table => db.selectFrom(table).selectAll().execute())),
    );
    for (const trace of ['Asha', asha.email, asha.id, '9800000001'])
      expect(stored).not.toContain(trace);
    expect((await server.signUp({email: asha.email})).session.user.points).toBe(0);
  });

  test('a deleted account leaves no trace in the data folder', async () => {
    const storage = folderForTest();
    const {asha, location} = await serverWithLocation({storage});
    await asha.submit(location.id);
    await asha.delete('/me');
    // Another process reads the files, since closing one here would release SQLite's locks.
    const bytes = execFileSync(
      process.execPath,
      ['-e', 'for (const name of fs.readdirSync(".")) process.stdout.write(fs.readFileSync(name))'],
      {cwd: storage.environment.DATA_DIR, maxBuffer: Infinity},
    );
    expect(bytes.includes('9800000002')).toBe(true);
    for (const trace of [asha.email, '9800000001']) expect(bytes.includes(trace)).toBe(false);
  });

  test('of two admins who leave at once, the last is kept', async () => {
    const server = await serverForTest();
    const admins = [await server.signUpAdmin(), await server.signUpAdmin()];
    const replies = await Promise.all(admins.map(admin => admin.delete('/me')));
    expect(replies.map(reply => reply.body?.code ?? reply.status).sort()).toEqual([
      204,
      'last_admin',
    ]);
  });
});
