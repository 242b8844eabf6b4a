import {setImmediate} from 'node:timers/promises';
import type {Location, LocationPage} from '@audit/core';
import {describe, expect, test} from 'vitest';
import {ok, type Client} from '../../test/client';
import {locationBody} from '../../test/samples';
import {refused, serverWithLocation} from '../../test/setup';

/** Keeps a copy of the locations the way a device does. */
function mirror(reader: Client) {
  const places = new Map<string, Location>();
  let since = '';
  async function pull() {
    const page = await ok<LocationPage>(reader.get(`/locations?limit=7${since}`));
    for (const place of page.items) places.set(place.id, place);
    for (const id of page.deletedIds) places.delete(id);
    since = `&since=${page.syncToken}`;
    if (page.nextCursor) await pull();
  }
  return {places, pull};
}

describe('creating', () => {
  test('a repeat returns the location as it is now; other content or another owner conflicts', async () => {
    const {asha, binu} = await serverWithLocation();
    const body = locationBody({
      name: '\u0d28\u0d4d\u200d 🏥',
      lat: 0.1 + 0.2,
      lng: -179.99999999999997,
    });
    expect(await asha.post('/locations', body)).toMatchObject({
      status: 201,
      body: {...body, auditCount: 0},
    });
    await binu.submit(body.id);
    expect(await asha.post('/locations', body)).toMatchObject({
      status: 200,
      body: {auditCount: 1, latestScore: 100},
    });
    expect(await asha.post('/locations', {...body, lat: 1})).toMatchObject(
      refused(409, 'id_conflict'),
    );
    expect(await binu.post('/locations', body)).toMatchObject(refused(409, 'id_conflict'));
  });

  test.each([
    {name: ' '},
    {name: 'x'.repeat(201)},
    {address: 'x'.repeat(501)},
    {lat: 91},
    {lng: '7'},
    {type: 'zoo'},
  ])('bad field %# is named', async field => {
    const {asha} = await serverWithLocation();
    const reply = await asha.post('/locations', {...locationBody(), ...field});
    expect(reply).toMatchObject({status: 400, body: {details: [{path: Object.keys(field)[0]}]}});
  });
});

describe('syncing', () => {
  test('with nothing changed, the reply is empty and the token stays', async () => {
    const {asha} = await serverWithLocation();
    const {syncToken} = (await asha.get('/locations')).body;
    expect((await asha.get(`/locations?since=${syncToken}`)).body).toEqual({
      items: [],
      deletedIds: [],
      merged: [],
      nextCursor: null,
      syncToken,
    });
    expect(await asha.get('/locations?since=yesterday')).toMatchObject(
      refused(400, 'invalid_request'),
    );
  });

  test('a device that syncs during parallel writes misses no change', async () => {
    const {asha, binu} = await serverWithLocation();
    const device = mirror(binu);
    let writing = true;
    const syncing = (async () => {
      while (writing) await device.pull().then(() => setImmediate());
    })();
    await Promise.all(
      Array.from({length: 60}, async (_, index) => {
        const {id} = await asha.addLocation();
        const audit = await asha.submit(id);
        if (index % 3 === 0) await ok(asha.post(`/audits/${audit.id}/void`));
        if (index % 4 === 0) await ok(asha.delete(`/locations/${id}`));
      }),
    ).finally(() => (writing = false));
    await syncing;
    await device.pull();

    const {items} = await ok<LocationPage>(asha.get('/locations'));
    expect(items).toHaveLength(1 + 45);
    expect(device.places).toEqual(new Map(items.map(place => [place.id, place])));
  });
});
