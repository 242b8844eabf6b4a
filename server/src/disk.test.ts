import {randomUUID} from 'node:crypto';
import {existsSync, readdirSync, rmSync, utimesSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {sql} from 'kysely';
import {describe, expect, test, vi} from 'vitest';
import {account} from '../test/client';
import {auditBody, PASSWORD, photoForm, plainJpeg} from '../test/samples';
import {folderForTest, refused, serverForTest, serverWithLocation} from '../test/setup';
import {sweepStrays} from './photos/strays';
import {DAY} from './time';

const newPhoto = async () =>
  photoForm({id: randomUUID(), auditId: randomUUID()}, await plainJpeg());

const jpegsIn = (folder: string) =>
  readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(name => name.endsWith('.jpg'))
    .map(name => join(folder, name));

function age(files: string[]) {
  const yesterday = new Date(Date.now() - DAY);
  for (const file of files) utimesSync(file, yesterday, yesterday);
}

test('short of room, new photos wait while all else goes on, and health and the log say so', async () => {
  const storage = folderForTest();
  const {asha: before, location} = await serverWithLocation({storage});
  const held = await before.upload(randomUUID());
  const server = await serverForTest({storage, environment: {DISK_RESERVE_MB: '1e12'}});
  const asha = account(server.transport, before.session);

  expect(await asha.post('/photos', await newPhoto())).toMatchObject({
    ...refused(503, 'disk_full'),
    headers: {'retry-after': '60'},
  });
  expect(server.logs).toEqual([expect.stringContaining('disk')]);
  expect(await asha.get('/health')).toMatchObject({status: 200, body: {disk: 'low'}});
  expect(await asha.upload(held.auditId, held.id)).toMatchObject({id: held.id});
  expect((await asha.post('/auth/signin', {...asha, password: PASSWORD})).status).toBe(200);
  expect((await asha.post('/audits', auditBody(location.id))).status).toBe(201);
});

test('a write that finds the disk full leaves no file behind', async () => {
  const storage = folderForTest();
  const {server, asha} = await serverWithLocation({storage});
  const full = Object.assign(new Error('No space left on device'), {code: 'ENOSPC'});
  vi.spyOn(server.context.photoStore, 'put').mockRejectedValueOnce(full);
  expect(await asha.post('/photos', await newPhoto())).toMatchObject(refused(503, 'disk_full'));
  expect(jpegsIn(storage.environment.DATA_DIR)).toEqual([]);
});

test('a database that cannot grow names the disk, and takes the same audit once it can', async () => {
  const {server, asha, location} = await serverWithLocation({storage: folderForTest()});
  const limitPages = (count: number) =>
    sql`pragma max_page_count = ${sql.lit(count)}`.execute(server.context.db);
  const audit = auditBody(location.id);
  audit.answers = audit.answers.map(answer => ({...answer, note: 'x'.repeat(4000)}));
  await limitPages(1);
  expect(await asha.post('/audits', audit)).toMatchObject(refused(503, 'disk_full'));
  expect(server.logs.join()).toContain('SQLITE_FULL');
  await limitPages(1e6);
  expect((await asha.post('/audits', audit)).status).toBe(201);
});

describe('stray files', () => {
  test('old ones go; new ones, and those that a row names, stay', async () => {
    const storage = folderForTest();
    const {DATA_DIR} = storage.environment;
    const {server, asha} = await serverWithLocation({storage});
    const {storagePath} = await asha.upload(randomUUID());
    const named = jpegsIn(DATA_DIR);
    const [old, fresh] = ['old', 'fresh'].map(name => join(DATA_DIR, `${storagePath}.${name}.jpg`));
    for (const file of [old, fresh]) writeFileSync(file, 'x');
    age([...named, old]);
    await sweepStrays(server.context);
    expect(jpegsIn(DATA_DIR).sort()).toEqual([...named, fresh].sort());
  });

  test.each([true, false])(
    'a server started on another database removes none (the first had swept: %s)',
    async swept => {
      const storage = folderForTest();
      const {DATA_DIR} = storage.environment;
      const first = await serverWithLocation({storage});
      await first.asha.upload(randomUUID());
      if (swept) await sweepStrays(first.server.context);
      await first.server.close();
      const photos = jpegsIn(DATA_DIR);
      age(photos);
      rmSync(join(DATA_DIR, 'audit.sqlite'));

      const second = await serverWithLocation({storage});
      await sweepStrays(second.server.context);
      await second.asha.upload(randomUUID());
      await sweepStrays(second.server.context);
      expect(photos.map(existsSync)).toEqual([true, true]);
    },
  );
});
