import type {Location} from '@audit/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {ok, type Account} from '../../../../server/test/client';
import {addManyLocations} from '../../../../server/test/manyLocations';
import {serverWithLocation} from '../../../../server/test/setup';
import {MemoryCache} from '../../../test/data/MemoryCache';
import type {Request} from '../../api';
import {folderOf} from '../folder';
import {MOST_PAGES} from './Chain';
import {LocationIndex} from './LocationIndex';

const offline: Request = () => Promise.reject(new Error('Offline'));

function requestAs(account: Account): Request {
  return async ({path, query = {}, schema}) => {
    const pairs = Object.entries(query).flatMap(([name, value]) =>
      value ? [[name, `${value}`]] : [],
    );
    return schema.parse(await ok(account.get(`${path}?${new URLSearchParams(pairs)}`)));
  };
}

function device(account: Account) {
  const cache = new MemoryCache();
  const launch = (request = requestAs(account)) =>
    new LocationIndex(folderOf(cache, ''), request, () => ({fetchedAt: 1, receiptsUpTo: 7}));
  async function launchOffline() {
    const index = launch(offline);
    await index.refresh();
    expect(index.state.error?.message).toBe('Offline');
    return index.state;
  }
  return {cache, launch, launchOffline};
}

const start = () => serverWithLocation({storage: 'memory'});

test('additions, new scores and deletions reach the device, and are there offline', async () => {
  const {asha, location} = await start();
  const phone = device(asha);
  const index = phone.launch();
  const doomed = await asha.addLocation();
  await index.refresh();
  await asha.delete(`/locations/${doomed.id}`);
  await asha.submit(location.id, {value: 'partial'});
  await index.refresh();

  const {byId, check} = await phone.launchOffline();
  expect([...byId.values()]).toMatchObject([{id: location.id, latestScore: 50}]);
  expect(check?.receiptsUpTo).toBe(7);
});

test('a refresh with nothing changed stores only its time, and keeps the same list', async () => {
  const {server, asha} = await start();
  await addManyLocations(server.context.db, 2500);
  const phone = device(asha);
  const index = phone.launch();
  await index.refresh();
  const {byId} = index.state;
  phone.cache.writes = [];
  await index.refresh();

  expect(byId.size).toBe(2501);
  expect(index.state.byId).toBe(byId);
  expect(phone.cache.writes).toHaveLength(1);
  expect(phone.cache.writes[0]).toBeLessThan(200);
});

test('a first download that is cut off goes on from its last page', async () => {
  const {server, asha} = await start();
  await addManyLocations(server.context.db, 1500);
  const phone = device(asha);
  let calls = 0;
  const dropping: Request = call => (++calls === 2 ? offline : requestAs(asha))(call);
  await phone.launch(dropping).refresh();
  const index = phone.launch(dropping);
  await index.refresh();

  expect(index.state.byId.size).toBe(1501);
  expect(calls).toBe(3);
});

test('many small changes are merged, so the store does not grow with their number', async () => {
  const {asha, location} = await start();
  const phone = device(asha);
  const index = phone.launch();
  for (let count = 0; count <= MOST_PAGES; count++) {
    await asha.submit(location.id);
    await index.refresh();
  }
  expect(phone.cache.stored.size).toBe(2);
  expect((await phone.launchOffline()).byId.get(location.id)?.auditCount).toBe(MOST_PAGES + 1);
});

test('an evicted copy is stored again from memory, a page at a time', async () => {
  const {server, asha} = await start();
  await addManyLocations(server.context.db, 2500);
  const phone = device(asha);
  let calls = 0;
  const index = phone.launch(call => (calls++, requestAs(asha)(call)));
  await index.refresh();
  const largest = Math.max(...phone.cache.writes);
  phone.cache.stored.clear();
  calls = 0;
  await index.refresh();

  expect(calls).toBe(1);
  expect(Math.max(...phone.cache.writes)).toBeLessThan(largest * 1.01);
  expect([...(await phone.launchOffline()).byId.keys()]).toEqual([...index.state.byId.keys()]);

  const middle = [...phone.cache.stored.keys()].find(key => key.includes('~part1')) ?? '';
  expect(phone.cache.stored.delete(middle)).toBe(true);
  const next = phone.launch();
  await next.refresh();
  expect(next.state.byId.size).toBe(2501);
});

test('a server that has been rolled back replaces all that the device held', async () => {
  const [before, restored] = [await start(), await start()];
  await before.asha.addLocation();
  const phone = device(before.asha);
  await phone.launch().refresh();
  const index = phone.launch(requestAs(restored.asha));
  const resets: unknown[] = [];
  index.learned.subscribe(({reset}) => resets.push(reset));
  await index.refresh();

  expect(resets).toEqual([true]);
  expect([...index.state.byId.keys()]).toEqual([restored.location.id]);
  expect([...(await phone.launchOffline()).byId.keys()]).toEqual([restored.location.id]);
});

test('what version 0.1 cached is listed offline, never as accessible, until the server is reached', async () => {
  const {asha, binu, location} = await start();
  const gone = await asha.addLocation();
  await asha.submit(location.id);
  const [audited] = (await ok<{items: Location[]}>(binu.get('/locations'))).items.slice(-1);
  const old = (one: object, fields = {}) => {
    const {verdict, latestPartial, revision, changeNumber, ...rest} = one as Location;
    return {...rest, ...fields};
  };
  const phone = device(asha);
  const barred = old(gone, {latestAuditId: gone.id, latestScore: 85, latestCriticalBarriers: 2});
  await phone.cache.set('locations/first', {items: [old(audited)], deletedIds: [], syncToken: '4'});
  await phone.cache.set('locations/after/4', {items: [barred], deletedIds: [], syncToken: '5'});
  await phone.cache.set(`/audits/${gone.id}`, {data: {auditorPhone: '+919800000002'}});

  expect([...(await phone.launchOffline()).byId.values()]).toMatchObject([
    {name: 'General Hospital', latestScore: 100, verdict: {status: 'unchecked'}},
    {latestScore: 85, verdict: {status: 'blocked', barriers: [{}, {}]}},
  ]);
  await asha.delete(`/locations/${gone.id}`);
  await phone.launch().refresh();
  expect([...(await phone.launchOffline()).byId.values()]).toEqual([audited]);
  expect([...phone.cache.stored.keys()].filter(key => !key.startsWith('index/'))).toEqual([]);
});

test('a stored page that names itself as the next is read once', async () => {
  const phone = device((await start()).asha);
  const page = {items: [], deletedIds: [], merged: [], syncToken: 'a'};
  await phone.cache.set('index/after//', page);
  await phone.cache.set('index/after/a/', page);
  expect((await phone.launchOffline()).opened).toBe(true);
});

test('whatever the cache loses or refuses, the next refresh matches the server and is stored', async () => {
  const {asha} = await start();
  const step = fc.constantFrom(
    ...['add', 'audit', 'delete', 'refresh', 'full', 'damage', 'evict', 'relaunch'],
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(step, fc.nat()), {minLength: 8, maxLength: 20}),
      async steps => {
        const {cache, launch, launchOffline} = device(asha);
        let index = launch();
        const listed = async () => (await ok<{items: Location[]}>(asha.get('/locations'))).items;
        for (const [action, pick] of steps) {
          const all = await listed();
          const id = all[pick % all.length]?.id;
          const key = [...cache.stored.keys()][pick % cache.stored.size];
          if (action === 'add') await asha.addLocation();
          if (action === 'audit' && id) await asha.submit(id);
          if (action === 'delete' && id) await asha.delete(`/locations/${id}`);
          if (action === 'full') cache.full = !cache.full;
          if (action === 'evict') cache.stored.clear();
          if (action === 'damage' && key)
            cache.stored.set(key, pick % 2 ? '{"items":[{}' : '{"items":[{}]}');
          if (action === 'damage' || action === 'relaunch') index = launch();
          if (pick % 3 === 0 || action === 'refresh') await index.refresh();
        }
        cache.full = false;
        await index.refresh();
        expect([...index.state.byId.values()]).toEqual(await listed());
        expect([...(await launchOffline()).byId.values()]).toEqual(await listed());
      },
    ),
    {seed: 1, numRuns: 60},
  );
});
