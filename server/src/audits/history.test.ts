import {randomUUID} from 'node:crypto';
import type {AuditSummary} from '@audit/core';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {ok} from '../../test/client';
import {auditBody} from '../../test/samples';
import {refused, serverForTest, serverWithLocation} from '../../test/setup';
import {START} from '../../test/testServer';
import {DAY, HOUR, MINUTE} from '../time';

test('latest scores, links and points follow from the non-void audits in any arrival order', async () => {
  const server = await serverForTest();
  await server.advance(DAY);
  const SCORES = {yes: 100, partial: 50, no: 0, na: null};
  const plan = fc.record({
    author: fc.nat(1),
    place: fc.nat(1),
    minute: fc.nat(5),
    value: fc.constantFrom('yes', 'partial', 'no', 'na'),
    wave: fc.nat(3),
    voidAfter: fc.option(fc.nat(2), {freq: 2}),
    repeatAfter: fc.nat(3),
  });

  const holds = fc.asyncProperty(fc.array(plan, {minLength: 1, maxLength: 12}), async plans => {
    const authors = [await server.signUp(), await server.signUp()];
    const places = [await authors[0].addLocation(), await authors[1].addLocation()];
    const audits = plans.map(audit => ({
      ...audit,
      body: auditBody(places[audit.place].id, {
        at: START + audit.minute * MINUTE,
        value: audit.value,
        notBefore: new Date(START).toISOString(),
      }),
    }));
    for (let wave = 0; wave <= 6; wave++) {
      await Promise.all(
        audits.flatMap(({body, author, wave: first, voidAfter, repeatAfter}) => [
          wave === first && ok(authors[author].post('/audits', body)),
          wave === first + repeatAfter && ok(authors[author].post('/audits', body)),
          voidAfter !== null &&
            wave === first + 1 + voidAfter &&
            ok(authors[author].post(`/audits/${body.id}/void`)),
        ]),
      );
    }

    const standing = audits.filter(({voidAfter}) => voidAfter === null);
    for (const [index, {id}] of places.entries()) {
      const newestFirst = standing
        .filter(({place}) => place === index)
        .sort((a, b) => b.minute - a.minute || (a.body.id < b.body.id ? 1 : -1));
      expect((await authors[0].get(`/locations/${id}`)).body).toMatchObject({
        auditCount: newestFirst.length,
        latestAuditId: newestFirst[0]?.body.id ?? null,
        latestScore: newestFirst[0] ? SCORES[newestFirst[0].value] : null,
        audits: newestFirst.map(({body}, position) => ({
          id: body.id,
          previousAuditId: newestFirst[position + 1]?.body.id ?? null,
          isReaudit: position < newestFirst.length - 1,
        })),
      });
    }
    for (const [index, user] of authors.entries()) {
      const auditCount = standing.filter(({author}) => author === index).length;
      expect(await user.me()).toMatchObject({auditCount, points: 10 * auditCount});
    }
  });
  await fc.assert(holds, {seed: 7, numRuns: 40});
});

describe('voiding', () => {
  test("the author's 24 hours run from receipt, and an admin has no limit", async () => {
    const {server, asha, location} = await serverWithLocation();
    const admin = await server.signUpAdmin();
    await server.advance(7 * DAY);
    const [first, second] = [
      await asha.submit(location.id, {at: START}),
      await asha.submit(location.id, {at: START}),
    ];
    await server.advance(24 * HOUR);
    expect(await asha.post(`/audits/${first.id}/void`, {reason: 'Wrong building'})).toMatchObject({
      status: 200,
      body: {status: 'void', points: 0},
    });
    await server.advance(1);
    expect((await asha.post(`/audits/${first.id}/void`)).status).toBe(200);
    expect(await asha.post(`/audits/${second.id}/void`)).toMatchObject(
      refused(403, 'void_window_closed'),
    );
    expect((await admin.send('POST', `/audits/${second.id}/void`)).status).toBe(200);
    expect((await asha.get(`/locations/${location.id}`)).body).toMatchObject({
      auditCount: 0,
      latestAuditId: null,
      audits: [],
    });
  });

  test('a void audit and its photos are for its author and admins', async () => {
    const {server, asha, binu, location} = await serverWithLocation();
    const admin = await server.signUpAdmin();
    const photoId = randomUUID();
    const {id} = await asha.submit(location.id, {photoIds: [photoId]});
    await asha.upload(id, photoId);
    await asha.post(`/audits/${id}/void`);
    for (const url of [`/audits/${id}`, `/photos/${photoId}`]) {
      const replies = await Promise.all([asha, admin, binu].map(reader => reader.get(url)));
      expect(replies.map(({status}) => status)).toEqual([200, 200, 404]);
    }
    expect(await binu.post(`/audits/${id}/void`)).toMatchObject(refused(403, 'forbidden'));
    expect((await asha.get('/me/audits')).body.items).toMatchObject([{id, status: 'void'}]);
  });
});

test('a long history pages without a gap or a repeat', async () => {
  const {server, asha, location} = await serverWithLocation();
  await server.advance(DAY);
  const sent = await Promise.all(
    Array.from({length: 120}, (_, index) => asha.submit(location.id, {at: START + (index % 7)})),
  );
  const ids = (audits: AuditSummary[]) => audits.map(({id}) => id);

  const detail = (await asha.get(`/locations/${location.id}`)).body;
  const rest = (
    await asha.get(`/locations/${location.id}/audits?limit=70&cursor=${detail.auditsCursor}`)
  ).body;
  const history = ids([...detail.audits, ...rest.items]);
  expect(rest.nextCursor).toBeNull();
  expect([...history].sort()).toEqual(ids(sent).sort());

  const own = (await asha.get('/me/audits?limit=100')).body;
  expect(
    ids([...own.items, ...(await asha.get(`/me/audits?cursor=${own.nextCursor}`)).body.items]),
  ).toEqual(history);
});
