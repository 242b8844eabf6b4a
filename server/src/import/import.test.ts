import {metresBetween} from '@audit/core';
import fc from 'fast-check';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {serverWithLocation} from '../../test/setup';
import {KnownPlaces} from './KnownPlaces';

const LIST = `Facility Name,Lat,Long
general  hospital.,9.9801,76.28
General Hospital,9.981,76.28
Town Clinic,10,76
Town Clinic,10,76
Lost Clinic,NA,76`;

async function importing() {
  const world = await serverWithLocation();
  const admin = await world.server.signUpAdmin();
  function send(text: string, fields: Record<string, string> = {}) {
    const form = new FormData();
    for (const [name, value] of Object.entries({type: 'hospital', ...fields}))
      form.set(name, value);
    form.set('file', new Blob([text]), 'list.csv');
    return admin.post('/admin/locations/import', form);
  }
  const listed = async () => (await admin.get('/locations')).body.items;
  return {...world, admin, send, listed};
}

test('a preview changes nothing, an import adds the good rows, and a second adds none', async () => {
  const {admin, send, listed, location} = await importing();
  const problems = [{row: 6, message: 'The latitude or longitude is missing.'}];
  expect((await send(LIST, {dryRun: 'true'})).body).toMatchObject({
    created: 2,
    existing: 2,
    problems,
    rows: [false, true, true, false].map((isNew, n) => ({row: n + 2, isNew})),
  });
  expect(await listed()).toHaveLength(1);

  const twice = await Promise.all([send(LIST), send(LIST)]);
  expect(twice.map(({body}) => body.created).sort()).toEqual([0, 2]);
  const clinic = (await listed()).find(({name}) => name === 'Town Clinic');
  expect(clinic).toMatchObject({type: 'hospital', createdBy: admin.id, verdict: null});

  await admin.post(`/admin/locations/${clinic.id}/merge`, {intoId: location.id});
  expect((await send(LIST)).body).toMatchObject({created: 0, existing: 4, problems});
});

test('an import that fails halfway adds nothing', async () => {
  const {server, send, listed} = await importing();
  await sql`drop table "adminActions"`.execute(server.context.db);
  expect((await send(LIST)).status).toBe(500);
  expect(await listed()).toHaveLength(1);
});

test('a file that is no list, or a mapping that is no JSON, is refused with its cause', async () => {
  const {send} = await importing();
  expect(await send(LIST, {columns: '{"address": "Street"}'})).toMatchObject({
    status: 422,
    body: {code: 'invalid_list', message: expect.stringContaining('missing: "Street"')},
  });
  expect(await send(LIST, {columns: 'name'})).toMatchObject({
    status: 400,
    body: {message: expect.stringContaining('Send JSON')},
  });
});

test('a place is known exactly when its name is within 30 m', () => {
  const near = (centre: number) =>
    fc.integer({min: -500, max: 500}).map(step => centre + step / 1e6);
  const place = fc.record({name: fc.constant('School'), lat: near(60), lng: near(76.28)});
  fc.assert(
    fc.property(place, place, (a, b) => {
      const known = new KnownPlaces();
      known.add(a);
      expect([known.has(b), known.has({...b, name: 'Park'})]).toEqual([
        metresBetween(a, b) <= 30,
        false,
      ]);
    }),
    {seed: 3, numRuns: 500},
  );
});
