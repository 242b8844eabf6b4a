import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {account, ok} from '../../test/client';
import {runCli} from '../../test/process';
import {PASSWORD} from '../../test/samples';
import {folderForTest, refused, serverForTest, storageForTest} from '../../test/setup';
import {issueResetCode} from '../accounts/reset';
import {digest} from '../digest';

test('a backup taken during submits restores whole, with its photos and without its sessions', async () => {
  const storage = folderForTest();
  const server = await serverForTest({storage});
  const asha = await server.signUp();
  const {email} = asha;
  const location = await asha.addLocation();
  const photoId = randomUUID();
  await asha.upload((await asha.submit(location.id, {photoIds: [photoId]})).id, photoId);
  const code = (await issueResetCode(server.context, email))?.code;
  const folder = join(folderForTest().environment.DATA_DIR, 'copy');

  const admin = await server.signUpAdmin();
  let copying = true;
  const backup = runCli(['backup', folder], storage.environment).finally(() => (copying = false));
  while (copying) await admin.submit(location.id);
  expect(await backup).toMatchObject({code: 0});
  expect(readdirSync(folder)).toEqual(['audit.sqlite', 'photos']);
  const copied = readFileSync(join(folder, 'audit.sqlite'));
  expect(copied.includes(digest(asha.tokens.refreshToken))).toBe(false);
  expect(await runCli(['backup', folder], storage.environment)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('is not empty'),
  });

  const copy = await serverForTest({storage: {...storage, environment: {DATA_DIR: folder}}});
  const old = account(copy.transport, asha.session);
  expect(await old.get('/me')).toMatchObject(refused(401, 'unauthenticated'));
  expect(await old.post('/auth/refresh', old.tokens)).toMatchObject(refused(401, 'session_ended'));
  expect((await old.post('/auth/reset/confirm', {email, code, password: PASSWORD})).status).toBe(
    400,
  );
  expect((await old.get('/health')).body.serverId).toBe(asha.session.serverId);

  const signIn = copy.stranger.post('/auth/signin', {email: admin.email, password: PASSWORD});
  const restored = account(copy.transport, await ok(signIn));
  const {auditCount} = await restored.me();
  expect(auditCount).toBeGreaterThan(0);
  expect((await restored.get(`/locations/${location.id}`)).body.auditCount).toBe(auditCount + 1);
  expect((await restored.get(`/photos/${photoId}`)).bytes).toEqual(
    (await asha.get(`/photos/${photoId}`)).bytes,
  );
});

test('sign-out-all ends every session of a running server', async () => {
  const storage = await storageForTest();
  const server = await serverForTest({storage});
  const accounts = [await server.signUp(), await server.signUp()];
  expect((await runCli(['sign-out-all'], storage.environment)).stdout).toContain('2 sessions');
  for (const each of accounts) {
    expect((await each.get('/me')).status).toBe(401);
    expect((await each.post('/auth/refresh', each.tokens)).status).toBe(401);
  }
});

test('two installations have different ids', async () => {
  const idOfNew = async () => (await (await serverForTest()).stranger.get('/health')).body.serverId;
  expect(await idOfNew()).not.toBe(await idOfNew());
});
