import type {Location, QuestionSet} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import {expect, test, vi} from 'vitest';
import {ok} from '../../../../server/test/client';
import {serverWithLocation} from '../../../../server/test/setup';
import {Backup} from '../../../../simulation/Backup';
import {readerOn} from '../../../test/data/reader';
import {NEAREST} from './chooseKept';
import {readStandingBefore} from './read';

const {categories} = builtInQuestionSet;
const COUNTER = categories.find(({key}) => key.includes('counter'))?.key ?? '';
const STEPS = {
  categories: categories.filter(({appliesTo}) => appliesTo.includes('hospital')),
  value: (key: string) => (key === 'entrances.step_free' ? ('no' as const) : ('yes' as const)),
};

/** A hospital with steps, audited by Asha and then by Binu, and Asha's phone. */
async function hospital() {
  const world = await serverWithLocation({storage: 'memory', now: Date.now});
  const {server, asha, binu, location} = world;
  await asha.submit(location.id, STEPS);
  const latest = await binu.submit(location.id, {...STEPS, at: Date.now() + 1});
  return {...world, latest, phone: await readerOn(server, asha)};
}

test('an offline re-audit of the counter has its comparison, and clears no barrier at the door', async () => {
  const {phone, location, latest, asha} = await hospital();
  await phone.sync();
  phone.goOffline();
  await phone.relaunch();
  const id = await phone.submit(location, [COUNTER]);

  const record = await phone.record(location.id);
  expect(record).toMatchObject({ready: true, location: {auditCount: 3, latestScore: 100}});
  expect(record.history.map(audit => audit.id).slice(0, 2)).toEqual([id, latest.id]);
  expect(record.location.verdict?.barriers).toEqual([{questionKey: 'entrances.step_free'}]);
  const before = await readStandingBefore(phone.services, id);
  expect(new Set(before?.sections.map(({audit}) => audit.id))).toEqual(new Set([latest.id]));

  phone.link = () => 'up';
  await phone.send(id);
  const {verdict} = await ok<Location>(asha.get(`/locations/${location.id}`));
  expect(record.location.verdict).toEqual(verdict);
});

test('in the list, a partial unsent audit clears a barrier only if the record shows that it did', async () => {
  const {phone, location} = await hospital();
  phone.link = call => (call.endsWith('/record') || call === 'POST /audits' ? 'down' : 'up');
  await phone.sync();
  await phone.submit(location, ['entrances']);
  expect(phone.row(location.id)).toMatchObject({
    latestScore: 100,
    latestPartial: true,
    verdict: {status: 'blocked', stepFree: false},
  });
  expect(await phone.record(location.id)).toMatchObject({ready: false, standing: null});

  phone.link = call => (call === 'POST /audits' ? 'down' : 'up');
  await phone.sync();
  await vi.waitFor(() => expect(phone.row(location.id)?.verdict?.status).toBe('good'));
});

test('the own locations and the 100 nearest are kept, and only a changed one is fetched again', async () => {
  const {server, asha, binu, location} = await serverWithLocation({storage: 'memory'});
  const row: Location[] = [];
  for (let n = 0; n < NEAREST + 2; n++) row.push(await binu.addLocation({lat: 20 + n / 100}));
  for (const {id} of [location, ...row]) await binu.submit(id);
  const phone = await readerOn(server, asha);
  await phone.reads.keeper.keepNear(row[0]);
  await phone.sync();
  const fetched = () => phone.calls.splice(0).filter(call => call.endsWith('/record'));
  expect(fetched()).toHaveLength(NEAREST + 1);

  await binu.submit(row[5].id);
  await phone.relaunch();
  await phone.sync();
  expect(fetched()).toEqual([`GET /locations/${row[5].id}/record`]);

  phone.goOffline();
  const ready = async ({id}: Location) => (await phone.record(id)).ready;
  expect(await Promise.all([location, row[99], row[100]].map(ready))).toEqual([true, true, false]);

  phone.link = () => 'up';
  await phone.reads.keeper.keepNear(row[101]);
  expect(fetched()).toHaveLength(2);
  expect([...phone.cache.stored.keys()].join()).not.toContain(row[1].id);
});

test('after a sync, a deleted account is "Former auditor" offline, and its number is off the device', async () => {
  const {phone, location, binu} = await hospital();
  await phone.sync();
  expect(phone.cache.text()).toContain('+919800000002');
  await ok(binu.delete('/me'));
  await phone.sync();
  phone.goOffline();
  await phone.relaunch();

  expect((await phone.record(location.id)).history[0].auditorName).toBe('Former auditor');
  expect(phone.cache.text()).not.toMatch(/Binu|9800000002/);
});

test('if the link drops before a changed record arrives, the older moment is whole and names nobody else', async () => {
  const {phone, location, latest, asha, binu} = await hospital();
  await phone.sync();
  await ok(binu.delete('/me'));
  await asha.submit(location.id, {value: 'no', at: Date.now() + 2});
  phone.link = call => (call.endsWith('/record') ? 'down' : 'up');
  await phone.sync();

  const record = await phone.record(location.id);
  expect(phone.row(location.id)?.latestScore).toBe(0);
  expect(record).toMatchObject({
    ready: false,
    location: {auditCount: 2, latestScore: latest.overallScore},
    history: [{id: latest.id, auditorName: ''}, {auditorName: 'Asha'}],
  });
  expect(JSON.stringify(record)).not.toMatch(/Binu|9800000002/);
});

test('records that made way for a save are stored again at the next sync', async () => {
  const {phone, location} = await hospital();
  await phone.sync();
  phone.cache.stored.clear();
  await phone.sync();
  phone.goOffline();
  await phone.relaunch();
  expect(await phone.record(location.id)).toMatchObject({ready: true, history: [{}, {}]});
});

test('a merged id leads to the kept location, offline too, and its unsent audit counts there', async () => {
  const {server, phone, location, asha} = await hospital();
  const twin = await asha.addLocation({name: 'Genral Hospital'});
  phone.link = call => (call === 'POST /audits' ? 'down' : 'up');
  const id = await phone.submit(twin, [COUNTER]);
  const admin = await server.signUpAdmin();
  await ok(admin.post(`/admin/locations/${twin.id}/merge`, {intoId: location.id}));
  await phone.sync();
  phone.goOffline();
  await phone.relaunch();

  expect(phone.reads.list.listed.get().all()).toMatchObject([{id: location.id, auditCount: 3}]);
  expect(phone.row(twin.id)?.id).toBe(location.id);
  expect((await phone.record(twin.id)).history[0].id).toBe(id);
});

test('an own audit that an admin voided leaves the record, though the device keeps its copy', async () => {
  const {server, phone, location, latest} = await hospital();
  const id = await phone.submit(location, ['entrances']);
  await phone.send(id);
  await ok((await server.signUpAdmin()).post(`/audits/${id}/void`));
  await phone.sync();
  expect(phone.row(location.id)).toMatchObject({auditCount: 2, latestAuditId: latest.id});
  expect((await phone.record(location.id)).history).toHaveLength(2);
});

test('after a restore, the record goes back with the server', async () => {
  const {server, phone, location, latest, binu} = await hospital();
  const backup = await Backup.take(server.context);
  await binu.submit(location.id, {value: 'no', at: Date.now() + 2});
  await phone.sync();
  await backup.restore('dump');
  await phone.sync();
  phone.goOffline();
  await phone.relaunch();

  const record = await phone.record(location.id);
  expect(record).toMatchObject({ready: true, history: [{id: latest.id}, {}]});
  expect(phone.row(location.id)).toEqual(record.location);
});

test('a record is kept with its question set', async () => {
  const {server, asha, binu, location} = await serverWithLocation({edition: 'latest'});
  const set = await ok<QuestionSet>(binu.get('/question-sets/active'));
  const categories = set.categories.slice(0, 1);
  await binu.submit(location.id, {categories, questionSetVersion: set.version});
  const phone = await readerOn(server, asha);
  await phone.sync();
  phone.goOffline();
  await phone.relaunch();

  const {standing} = await phone.record(location.id);
  expect(standing?.sections.map(({category}) => category)).toEqual(categories);
});
