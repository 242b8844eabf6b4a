import {cpSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Audit, LocationRecord, Session} from '@audit/core';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {account, ok} from '../../test/client';
import {RAMP} from '../../test/fakes';
import {loadDatabase} from '../../test/loadDatabase';
import {auditBody, locationBody, PASSWORD} from '../../test/samples';
import {serverForTest, storageForTest} from '../../test/setup';

const STORED = join(import.meta.dirname, '../../test/stored');

async function open(release: string) {
  const storage = await storageForTest();
  const {DATA_DIR} = storage.environment;
  cpSync(join(STORED, release, 'photos'), join(DATA_DIR, 'photos'), {recursive: true});
  await loadDatabase(join(STORED, release, 'audit.sqlite.gz'), storage.environment);
  const expected = JSON.parse(readFileSync(join(STORED, release, 'expected.json'), 'utf8'));
  const now = () => expected.time;
  const {DATABASE_URL} = storage.environment;
  const environment = {DATA_DIR, ...(DATABASE_URL && {DATABASE_URL})};
  const server = await serverForTest({storage: {...storage, environment}, now});
  const session = await ok<Session>(
    server.stranger.post('/auth/signin', {email: 'asha@example.org', password: PASSWORD}),
  );
  return {...expected, server, asha: account(server.transport, session, now)};
}

test.each(readdirSync(STORED))('the data of release %s opens whole', async release => {
  const {server, asha, refreshToken, photo, location, replies} = await open(release);
  const {syncToken, ...locations} = replies['/locations'];
  for (const [url, body] of Object.entries({...replies, '/locations': locations}))
    expect(await asha.get(url)).toMatchObject({body});
  const caughtUp = await asha.get(`/locations?since=${syncToken}`);
  expect([caughtUp.status, caughtUp.body.reset]).toEqual([200, undefined]);
  expect((await server.stranger.post('/auth/refresh', {refreshToken})).status).toBe(200);
  const {questionSetVersion} = replies[`/locations/${location}`].audits[0];
  expect((await asha.get('/question-sets/active')).body.version).toBe(questionSetVersion);
  expect((await asha.get(`/photos/${photo}?size=thumb`)).status).toBe(200);
  server.analyser.mode = 'off';
  expect((await asha.post(`/photos/${photo}/analyze`)).body.detections).toEqual([RAMP]);
  expect(await asha.submit(location)).toMatchObject({isReaudit: true});
});

test.each(readdirSync(STORED))('what release %s stored can be sent again', async release => {
  const {asha, photo, location, replies} = await open(release);
  const {id, submittedAt, questionSetId} = await ok<Audit>(
    asha.get(Object.keys(replies).find(url => url.startsWith('/audits/'))),
  );
  const sent = auditBody(location, {id, at: Date.parse(submittedAt), photoIds: [photo]});
  for (const body of [sent, {...sent, questionSetId, spots: []}])
    expect(await asha.post('/audits', body)).toMatchObject({
      status: 200,
      body: {id, missingPhotoIds: []},
    });
  await ok(asha.patch(`/locations/${location}`, {name: 'Renamed'}));
  expect((await asha.post('/locations', locationBody({id: location}))).status).toBe(200);
  expect((await asha.post('/locations', locationBody({id: location, lat: 0}))).status).toBe(409);
});

test('what release 0.1.0 stored gains its verdicts, and devices are told', async () => {
  const {asha, location, replies} = await open('0.1.0');
  const {history} = await ok<LocationRecord>(asha.get(`/locations/${location}/record`));
  expect(history).toMatchObject([
    {
      overallScore: 50,
      partial: true,
      verdict: {status: 'unchecked'},
      auditorPhone: '+919800000001',
    },
    {overallScore: 0, verdict: {status: 'blocked', barrierWords: {en: 'No step-free way in'}}},
    {overallScore: 100, locationType: 'hospital', verdict: {stepFree: true}},
  ]);
  expect(history[0].questionSetId).toBe((await asha.get('/question-sets/2')).body.id);
  expect(
    (await asha.get(`/locations?since=${replies['/locations'].syncToken}`)).body.items,
  ).toMatchObject([
    {id: location, latestScore: 50, latestPartial: true, revision: 1, verdict: history[0].verdict},
  ]);
});

test("a newer release's database is refused", async () => {
  const storage = await storageForTest();
  const {context} = await serverForTest({storage});
  await sql`insert into kysely_migration values ('999-later', '2030-01-01T00:00:00.000Z')`.execute(
    context.db,
  );
  await expect(serverForTest({storage})).rejects.toThrow('written by a newer release');
});
