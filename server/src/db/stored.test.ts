import {cpSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import type {Session} from '@audit/core';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {account, ok} from '../../test/client';
import {RAMP} from '../../test/fakes';
import {PASSWORD} from '../../test/samples';
import {folderForTest, serverForTest, storageForTest} from '../../test/setup';
import {sqliteFile} from './sqlite';

const STORED = join(import.meta.dirname, '../../test/stored');

test.each(readdirSync(STORED))('the data folder of release %s opens whole', async release => {
  const storage = folderForTest();
  const {DATA_DIR} = storage.environment;
  const read = (name: string) => readFileSync(join(STORED, release, name));
  cpSync(join(STORED, release, 'photos'), join(DATA_DIR, 'photos'), {recursive: true});
  writeFileSync(sqliteFile(DATA_DIR), gunzipSync(read('audit.sqlite.gz')));
  const {time, refreshToken, photo, location, replies} = JSON.parse(
    read('expected.json').toString(),
  );

  const {stranger, transport, analyser} = await serverForTest({storage, now: () => time});
  const session = await ok<Session>(
    stranger.post('/auth/signin', {email: 'asha@example.org', password: PASSWORD}),
  );
  const asha = account(transport, session, () => time);

  for (const [url, body] of Object.entries(replies))
    expect(await asha.get(url)).toMatchObject({body});
  expect((await stranger.post('/auth/refresh', {refreshToken})).status).toBe(200);
  expect((await asha.get('/question-sets/active')).body.version).toBe(2);
  expect((await asha.get(`/photos/${photo}?size=thumb`)).status).toBe(200);
  analyser.mode = 'off';
  expect((await asha.post(`/photos/${photo}/analyze`)).body.detections).toEqual([RAMP]);
  expect(await asha.submit(location)).toMatchObject({isReaudit: true});
});

test("a newer release's database is refused", async () => {
  const storage = await storageForTest();
  const {context} = await serverForTest({storage});
  await sql`insert into kysely_migration values ('999-later', '2030-01-01T00:00:00.000Z')`.execute(
    context.db,
  );
  await expect(serverForTest({storage})).rejects.toThrow('written by a newer release');
});
