import {randomUUID} from 'node:crypto';
import {MAX_ASKED_IDS, type Holdings, type HoldingsQuestion} from '@audit/core';
import {expect, test} from 'vitest';
import {ok, type Account} from '../../test/client';
import {serverWithLocation} from '../../test/setup';
import {thumbnailPath} from '../photos/store';
import {DAY} from '../time';

const ask = (user: Account, question: Partial<HoldingsQuestion> = {}) =>
  ok<Holdings>(user.post('/me/holdings', question));

async function withAnAudit() {
  const site = await serverWithLocation();
  const photoIds = [randomUUID(), randomUUID()];
  const {id} = await site.asha.submit(site.location.id, {photoIds});
  const {storagePath} = await site.asha.upload(id, photoIds[0]);
  await site.asha.upload(id, photoIds[1]);
  await ok(site.asha.post(`/photos/${photoIds[0]}/analyze`));
  return {...site, id, photoIds, storagePath};
}
type Site = Awaited<ReturnType<typeof withAnAudit>>;

test('it names what is missing, withdrawn or unanalysed, of what was asked about', async () => {
  const {server, asha, location, id, photoIds, storagePath} = await withAnAudit();
  const [unknownAudit, unknownLocation, neverSent] = [randomUUID(), randomUUID(), randomUUID()];
  const voided = await asha.submit(location.id);
  await ok(asha.post(`/audits/${voided.id}/void`));
  const incomplete = await asha.submit(location.id, {photoIds: [neverSent]});
  const deleted = await asha.addLocation();
  await ok(asha.delete(`/locations/${deleted.id}`));
  await server.context.photoStore.remove(thumbnailPath(storagePath));

  expect(
    await ask(asha, {
      locationIds: [location.id, deleted.id, unknownLocation],
      auditIds: [id, voided.id, incomplete.id, unknownAudit],
    }),
  ).toMatchObject({
    sealHolds: false,
    missingIds: [unknownLocation, unknownAudit, photoIds[0], neverSent],
    withdrawnIds: [deleted.id, voided.id],
    unanalysedIds: [photoIds[1]],
  });
  expect(await ask(asha)).toMatchObject({missingIds: [], withdrawnIds: [], unanalysedIds: []});
});

test("of another account's audit it says no more than that the id is taken", async () => {
  const {asha, binu, id} = await withAnAudit();
  await ok(asha.post(`/audits/${id}/void`));
  const {seal} = await ask(asha);
  expect(await ask(binu, {seal, auditIds: [id]})).toMatchObject({
    sealHolds: false,
    missingIds: [],
    withdrawnIds: [],
    unanalysedIds: [],
  });
});

test('the longest lists are answered', async () => {
  const {asha} = await serverWithLocation();
  const ids = () => Array.from({length: MAX_ASKED_IDS}, () => randomUUID());
  const {missingIds} = await ask(asha, {locationIds: ids(), auditIds: ids()});
  expect(missingIds).toHaveLength(2 * MAX_ASKED_IDS);
});

test('a seal holds through later arrivals, and for months', async () => {
  const {server, asha, binu, location} = await withAnAudit();
  const late = randomUUID();
  const {id} = await asha.submit(location.id, {photoIds: [late]});
  const {seal} = await ask(asha);
  await server.advance(60 * DAY);
  await asha.upload(id, late);
  await asha.submit((await asha.addLocation()).id);
  await binu.submit(location.id);
  expect((await ask(asha, {seal})).sealHolds).toBe(true);
});

const CHANGES: [string, (site: Site) => Promise<unknown>][] = [
  ['a lost file', ({server, storagePath}) => server.context.photoStore.remove(storagePath)],
  ['a lost photo', ({server}) => server.context.db.deleteFrom('photos').execute()],
  [
    'a lost analysis',
    ({server}) =>
      server.context.db.updateTable('photos').set({analysisStatus: 'pending'}).execute(),
  ],
  ['a void', ({asha, id}) => ok(asha.post(`/audits/${id}/void`))],
  ['a photo taken down', ({asha, photoIds}) => ok(asha.delete(`/photos/${photoIds[0]}`))],
  ['a deleted location', ({asha, location}) => ok(asha.delete(`/locations/${location.id}`))],
];

test.each(CHANGES)('%s breaks the seal', async (_, change) => {
  const site = await withAnAudit();
  const {seal} = await ask(site.asha);
  await change(site);
  expect((await ask(site.asha, {seal})).sealHolds).toBe(false);
});

test('totals come with the audits that they count', async () => {
  const {asha, binu, location, id} = await withAnAudit();
  const voided = await asha.submit(location.id);
  await ok(asha.post(`/audits/${voided.id}/void`));
  const other = await binu.submit(location.id);
  const auditIds = [id, voided.id, other.id, randomUUID()];

  const {body} = await asha.post('/me/totals', {auditIds});
  expect({...body, heldIds: body.heldIds.sort()}).toEqual({
    auditCount: 1,
    points: 12,
    heldIds: [id, voided.id].sort(),
  });
  expect((await binu.post('/me/totals')).body).toEqual({auditCount: 1, points: 10, heldIds: []});
});
