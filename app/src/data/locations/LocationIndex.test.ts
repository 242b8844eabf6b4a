import type {Location} from '@audit/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {ok, type Account} from '../../../server/test/client';
import {addManyLocations} from '../../../server/test/manyLocations';
import {serverWithLocation} from '../../../server/test/setup';
import type {Request} from '../api';
import {LocationIndex, MOST_PAGES} from './LocationIndex';

const offline: Request = () => Promise.reject(new Error('Offline'));

function requestAs(account: Account): Request {
  return async ({path, query = {}, schema}) => {
    const pairs = Object.entries(query).flatMap(([name, value]) =>
      value ? [[name, `${value}`]] : [],
    );
    return schema.parse(await ok(account.get(`${path}?${new URLSearchParams(pairs)}`)));
  };
}

function device() {
  const stored = new Map<string, string>();
  const state = {full: false, written: 0};
  const cache = {
    get: async (key: string) => JSON.parse(stored.get(key) ?? 'null'),
    async set(key: string, value: unknown) {
      if (state.full) throw new Error('Full');
      stored.set(key, JSON.stringify(value));
      state.written += JSON.stringify(value).length;
    },
    async removeByPrefix(prefix: string) {
      for (const key of stored.keys()) if (key.startsWith(prefix)) stored.delete(key);
    },
  };
  const launch = () => new LocationIndex(cache, 'locations/');
  async function launchOffline() {
    const index = launch();
    await expect(index.refresh(offline, 0)).rejects.toThrow('Offline');
    return index.state;
  }
  return {stored, state, launch, launchOffline};
}

test('additions, new scores and deletions reach the device, and are there offline', async () => {
  const {asha, location} = await serverWithLocation({storage: 'memory'});
  const phone = device();
  const index = phone.launch();
  const doomed = await asha.addLocation();
  await index.refresh(requestAs(asha), 0);
  await asha.delete(`/locations/${doomed.id}`);
  await asha.submit(location.id, {value: 'partial'});
  await index.refresh(requestAs(asha), 7);

  const {byId, check} = await phone.launchOffline();
  expect([...byId.values()]).toMatchObject([{id: location.id, latestScore: 50}]);
  expect(check?.receiptsUpTo).toBe(7);
});

test('a refresh with nothing changed stores only its time, and keeps the same list', async () => {
  const {server, asha} = await serverWithLocation({storage: 'memory'});
  await addManyLocations(server.context.db, 4500);
  const phone = device();
  const index = phone.launch();
  await index.refresh(requestAs(asha), 0);
  const {byId} = index.state;
  phone.state.written = 0;
  await index.refresh(requestAs(asha), 0);

  expect(byId.size).toBe(4501);
  expect(index.state.byId).toBe(byId);
  expect(phone.state.written).toBeLessThan(200);
});

test('a first download that is cut off goes on from its last page', async () => {
  const {server, asha} = await serverWithLocation({storage: 'memory'});
  await addManyLocations(server.context.db, 2500);
  const phone = device();
  let calls = 0;
  const dropping: Request = call => (++calls === 2 ? offline : requestAs(asha))(call);
  await expect(phone.launch().refresh(dropping, 0)).rejects.toThrow();
  const index = phone.launch();
  await index.refresh(dropping, 0);

  expect(index.state.byId.size).toBe(2501);
  expect(calls).toBe(3);
});

test('many small changes are merged, so the store does not grow with their number', async () => {
  const {asha, location} = await serverWithLocation({storage: 'memory'});
  const phone = device();
  const index = phone.launch();
  for (let count = 0; count <= MOST_PAGES; count++) {
    await asha.submit(location.id);
    await index.refresh(requestAs(asha), 0);
  }
  expect(phone.stored.size).toBe(2);
  expect((await phone.launchOffline()).byId.get(location.id)?.auditCount).toBe(MOST_PAGES + 1);
});

test('a stored page that names itself as the next is read once', async () => {
  const phone = device();
  const page = JSON.stringify({items: [], deletedIds: [], syncToken: 'a'});
  phone.stored.set('locations/first', page).set('locations/after/a', page);
  expect((await phone.launchOffline()).opened).toBe(true);
});

test('whatever the cache loses or refuses, the next refresh matches the server and is stored', async () => {
  const {asha} = await serverWithLocation({storage: 'memory'});
  const request = requestAs(asha);
  const step = fc.constantFrom('add', 'audit', 'delete', 'refresh', 'full', 'damage', 'relaunch');
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(step, fc.nat()), {minLength: 8, maxLength: 20}),
      async steps => {
        const phone = device();
        let index = phone.launch();
        const listed = async () => (await ok<{items: Location[]}>(asha.get('/locations'))).items;
        for (const [action, pick] of steps) {
          const all = await listed();
          const id = all[pick % all.length]?.id;
          const key = [...phone.stored.keys()][pick % phone.stored.size];
          if (action === 'add') await asha.addLocation();
          if (action === 'audit' && id) await asha.submit(id);
          if (action === 'delete' && id) await asha.delete(`/locations/${id}`);
          if (action === 'full') phone.state.full = !phone.state.full;
          if (action === 'damage' && key)
            phone.stored.set(key, pick % 2 ? '{"items":[{}' : '{"items":[{}]}');
          if (action === 'damage' || action === 'relaunch') index = phone.launch();
          if (pick % 3 === 0 || action === 'refresh') await index.refresh(request, 0);
        }
        phone.state.full = false;
        expect(await index.refresh(request, 0)).toBe(true);
        expect([...index.state.byId.values()]).toEqual(await listed());
        expect([...(await phone.launchOffline()).byId.values()]).toEqual(await listed());
      },
    ),
    {seed: 1, numRuns: 40},
  );
});
