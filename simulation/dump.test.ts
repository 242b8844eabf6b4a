import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {storageForTest} from '../server/test/setup';
import {auditsOf, inTheField, photoStatuses, submitAudit} from './test/field';

const {TEST_DATABASE_URL, TEST_POSTGRES_BIN = ''} = process.env;

function run(tool: string, args: string[], input?: Buffer): Buffer {
  return execFileSync(join(TEST_POSTGRES_BIN, tool), args, {input, maxBuffer: 1e8});
}

test.runIf(TEST_DATABASE_URL)('a device refills a server restored from pg_dump', async () => {
  const storage = await storageForTest();
  const url = storage.environment.DATABASE_URL;
  const {user, phone, app, wait} = await inTheField({storage});
  const first = await submitAudit(app, {photos: 1});
  await wait();
  const dump = run('pg_dump', ['--format=custom', url]);
  const second = await submitAudit(app, {photos: 2, value: 'partial'});
  await wait();
  const before = await auditsOf(user);

  run('pg_restore', ['--clean', '--dbname', url], dump);
  expect(await auditsOf(user)).toMatchObject([{id: first.id}]);
  phone.restart();
  await wait();
  expect(await auditsOf(user)).toEqual(
    before.map(audit => ({...audit, receivedAt: expect.any(String)})),
  );
  expect(await photoStatuses(user, second.photoIds)).toEqual([200, 200]);
});
