import type {Challenge, ChallengeInput} from '@audit/core';
import {expect, test} from 'vitest';
import {ok} from '../../test/client';
import {auditBody, challengeBody} from '../../test/samples';
import {refused, serverWithLocation} from '../../test/setup';
import {START} from '../../test/testServer';
import {DAY, iso} from '../time';

const [opens, closes] = [START + DAY, START + 5 * DAY];

async function serverWithChallenge(fields?: Partial<ChallengeInput>) {
  const setup = await serverWithLocation();
  const admin = await setup.server.signUpAdmin();
  const {id} = await ok<Challenge>(
    admin.post('/admin/challenges', challengeBody(opens, closes, fields)),
  );
  return {
    ...setup,
    admin,
    id,
    join: (who = setup.asha) => who.post(`/challenges/${id}/join`),
    progress: async (who = setup.asha) =>
      (await who.get('/content/challenges')).body.items[0].progress,
  };
}

test('audits dated inside the window count, both ends included, also when they arrive after it', async () => {
  const {server, asha, binu, location, join, progress} = await serverWithChallenge();
  await join();
  await server.advance(30 * DAY);
  for (const at of [opens - 1, opens, closes, closes + 1]) await asha.submit(location.id, {at});
  await binu.submit(location.id, {at: opens});
  expect([await progress(), await progress(binu)]).toEqual([2, 0]);
});

test('joining late counts from the first join', async () => {
  const {server, asha, location, join, progress} = await serverWithChallenge();
  await server.advance(2 * DAY);
  const joinedAt = server.now();
  await join();
  await server.advance(DAY);
  expect(await join()).toMatchObject({
    status: 200,
    body: {joinedAt: iso(joinedAt), participants: [asha.id]},
  });
  for (const at of [joinedAt - 1, joinedAt]) await asha.submit(location.id, {at});
  expect(await progress()).toBe(1);
});

test('only the named type counts, a repeat counts once, and a void takes it back', async () => {
  const {server, asha, location, join, progress} = await serverWithChallenge({
    locationType: 'hospital',
  });
  await join();
  await server.advance(2 * DAY);
  await asha.submit((await asha.addLocation({type: 'park'})).id);
  const body = auditBody(location.id, {at: server.now()});
  await Promise.all([asha.post('/audits', body), asha.post('/audits', body)]);
  expect(await progress()).toBe(1);
  await asha.post(`/audits/${body.id}/void`);
  expect(await progress()).toBe(0);
});

test('an ended challenge cannot be joined until an admin extends it, and a deleted one is gone', async () => {
  const {server, admin, id, join} = await serverWithChallenge();
  await server.advance(6 * DAY);
  expect(await join()).toMatchObject(refused(409, 'challenge_ended'));
  expect(await admin.put(`/admin/challenges/${id}`, challengeBody(closes, opens))).toMatchObject({
    status: 400,
    body: {details: [{path: 'endsAt'}]},
  });
  await admin.put(`/admin/challenges/${id}`, challengeBody(opens, closes + 7 * DAY));
  expect((await join()).status).toBe(200);
  expect((await admin.delete(`/admin/challenges/${id}`)).status).toBe(204);
  expect((await join()).status).toBe(404);
});

test.each([
  ['hospital', 1],
  ['school', 0],
] as const)(
  'retyping an audited hospital leaves a %s challenge at %i',
  async (locationType, count) => {
    const {server, asha, location, join, progress} = await serverWithChallenge({locationType});
    await join();
    await server.advance(2 * DAY);
    await asha.submit(location.id, {at: opens});
    await ok(asha.patch(`/locations/${location.id}`, {type: 'school'}));
    expect(await progress()).toBe(count);
  },
);
