import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {ok} from '../../test/client';
import {serverWithLocation} from '../../test/setup';
import {START} from '../../test/testServer';
import {DAY, iso, MINUTE} from '../time';

test('recent audits are listed by arrival, with account, duration and counts, and no phone', async () => {
  const {server, asha, binu, location} = await serverWithLocation();
  const admin = await server.signUpAdmin();
  await server.advance(DAY);
  const careful = await asha.submit(location.id, {
    startedAt: iso(server.now() - 25 * MINUTE),
    photoIds: [randomUUID(), randomUUID()],
  });
  await server.advance(MINUTE);
  const careless = await binu.submit(location.id, {
    at: START,
    auditorName: 'Asha',
    value: key => (key === 'entrances.step_free' ? 'na' : 'yes'),
  });

  const first = await admin.get('/admin/audits?limit=1');
  expect(first.body.items).toMatchObject([
    {
      id: careless.id,
      account: {displayName: 'Binu', email: binu.email},
      durationSeconds: 0,
      photoCount: 0,
      notApplicableCount: 1,
    },
  ]);
  expect(first.bytes.toString()).not.toContain('+9198');
  const own = {id: careful.id, durationSeconds: 1500, photoCount: 2, notApplicableCount: 0};
  for (const query of [`cursor=${first.body.nextCursor}`, `auditorId=${asha.id}`])
    expect((await admin.get(`/admin/audits?${query}`)).body).toMatchObject({
      items: [own],
      nextCursor: null,
    });

  await ok(binu.delete('/me'));
  expect((await admin.get('/admin/audits')).body.items[0]).toMatchObject({account: null});
});

test("voiding all of an account's audits gives every location its score back", async () => {
  const {server, asha, binu} = await serverWithLocation();
  const admin = await server.signUpAdmin();
  const places = await Promise.all(Array.from({length: 120}, () => asha.addLocation()));
  await Promise.all(places.map(({id}) => asha.submit(id)));
  const listed = async () =>
    new Map(
      (await asha.get('/locations')).body.items.map(({id, latestScore, verdict, auditCount}) => [
        id,
        {latestScore, verdict, auditCount},
      ]),
    );
  const before = await listed();
  await server.advance(MINUTE);
  await Promise.all(places.map(({id}) => binu.submit(id, {value: 'no'})));
  expect((await listed()).get(places[0].id)).toMatchObject({latestScore: 0});

  await ok(admin.post(`/admin/users/${binu.id}/suspend`, {voidAudits: true}));
  expect(await listed()).toEqual(before);
});

test("an admin's void is recorded once, and its reason is for the author to read", async () => {
  const {server, asha, location} = await serverWithLocation();
  const admin = await server.signUpAdmin();
  const {id} = await asha.submit(location.id);
  for (const reason of ['Wrong building', 'Again'])
    await ok(admin.post(`/audits/${id}/void`, {reason}));
  expect((await asha.get(`/audits/${id}`)).body.voidReason).toBe('Wrong building');
  expect((await admin.get('/admin/actions')).body.items).toMatchObject([
    {action: 'void_audit', actorId: admin.id, subjectId: id, subject: location.name},
  ]);
});
