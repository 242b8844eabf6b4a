import {decodeJwt, SignJWT} from 'jose';
import {describe, expect, onTestFinished, test} from 'vitest';
import {account, client, signUp} from '../../test/client';
import {startProcess} from '../../test/process';
import {auditBody, PASSWORD} from '../../test/samples';
import {refused, serverWithLocation, storageForTest} from '../../test/setup';
import {DAY, MINUTE} from '../time';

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

test("a server process expires tokens by its machine's clock", async () => {
  const {environment} = await storageForTest();
  async function after(milliseconds: number) {
    const shift = `const {now} = Date; Date.now = () => now() + ${milliseconds};`;
    const preload = ['--import', `data:text/javascript,${encodeURIComponent(shift)}`];
    const server = await startProcess(environment, [
      ...preload,
      '--import',
      'tsx',
      'server/src/cli.ts',
    ]);
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return server.transport;
  }
  const {session} = await signUp(await after(0));

  const soon = account(await after(16 * MINUTE), session);
  expect(await soon.get('/me')).toMatchObject(refused(401, 'unauthenticated'));
  await soon.refresh();
  expect((await soon.get('/me')).status).toBe(200);

  const late = account(await after(91 * DAY), session);
  expect(await late.post('/auth/refresh', late.tokens)).toMatchObject(
    refused(401, 'session_ended'),
  );
});
