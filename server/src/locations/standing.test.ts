import {
  ANSWER_VALUES,
  standingOf,
  verdictOf,
  type AuditSubmission,
  type LocationRecord,
  type LocationType,
} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {ok} from '../../test/client';
import {category, publishOwnSet, question} from '../../test/ownSet';
import {auditBody, spotsIn} from '../../test/samples';
import {serverForTest, serverWithLocation} from '../../test/setup';
import {START} from '../../test/testServer';
import {DAY, HOUR, MINUTE} from '../time';

const HOSPITAL = builtInQuestionSet.categories.filter(({appliesTo}) =>
  appliesTo.includes('hospital'),
);
const only = (key: string) => HOSPITAL.filter(one => one.key === key);

test('a re-audit of the counter alone sets the score, and clears no barrier at the door', async () => {
  const {server, asha, binu, location} = await serverWithLocation();
  expect(location).toMatchObject({verdict: null, latestPartial: false});
  const full = await asha.submit(location.id, {
    categories: HOSPITAL,
    value: key => (key === 'entrances.step_free' ? 'no' : 'yes'),
  });
  await server.advance(HOUR);
  const counter = await binu.submit(location.id, {categories: only('service_counters')});
  expect([full.partial, counter.partial]).toEqual([false, true]);
  expect(counter.verdict.status).toBe('unchecked');
  expect((await asha.get('/locations')).body.items).toMatchObject([
    {
      latestScore: 100,
      latestPartial: true,
      verdict: {status: 'blocked', barriers: [{questionKey: 'entrances.step_free'}]},
    },
  ]);
});

test('a record holds the whole history, and the answers of what stands and stood before the latest', async () => {
  const {server, asha, binu, location} = await serverWithLocation();
  const ids = [];
  for (const categories of [
    HOSPITAL,
    HOSPITAL,
    only('lifts'),
    only('lifts'),
    HOSPITAL,
    only('lifts'),
  ]) {
    await server.advance(HOUR);
    ids.push((await asha.submit(location.id, {categories})).id);
  }
  await ok(asha.post(`/audits/${ids.pop()}/void`));
  const record = await ok<LocationRecord>(binu.get(`/locations/${location.id}/record`));
  expect(record.location).toMatchObject({latestAuditId: ids[4], auditCount: 5});
  expect(record.history.map(({id}) => id)).toEqual([...ids].reverse());
  expect(record.audits.map(({id}) => id)).toEqual([ids[4], ids[3], ids[1]]);
  expect(record.audits[1].answers).toHaveLength(only('lifts')[0].questions.length);
});

test('what stands does not depend on the order of audits, voids, merges and changes of type', async () => {
  const server = await serverForTest();
  const admin = await server.signUpAdmin();
  const gate = (key: string) => [
    question(`${key}1`, {critical: true}),
    question(`${key}2`, {needs: ['vision']}),
  ];
  const doors = category('doors', gate('door'), {
    appliesTo: ['hospital', 'park'],
    spots: {noun: {en: 'door'}, rule: 'any'},
  });
  const sets = [
    await publishOwnSet(admin, [
      doors,
      category('wards', gate('ward')),
      category('old', gate('old')),
    ]),
    await publishOwnSet(admin, [
      category('lawns', gate('lawn'), {appliesTo: ['park']}),
      category('wards', gate('bed')),
      doors,
    ]),
  ];
  const setOf = (audit: AuditSubmission) =>
    sets[audit.questionSetId === sets[0].questionSetId ? 0 : 1];
  await server.advance(DAY);

  const wave = fc.nat(5);
  const plan = fc.record({
    place: fc.nat(2),
    set: fc.nat(1),
    chosen: fc.subarray([0, 1, 2], {minLength: 1}),
    spots: fc.nat(2),
    values: fc.array(fc.constantFrom(...ANSWER_VALUES), {minLength: 8, maxLength: 8}),
    minute: fc.nat(9),
    wave,
    voidAfter: fc.option(fc.nat(2), {freq: 2}),
  });
  const story = fc.record({
    plans: fc.array(plan, {minLength: 1, maxLength: 10}),
    merges: fc.tuple(wave, wave),
    retype: fc.option(wave),
  });

  const holds = fc.asyncProperty(story, async ({plans, merges, retype}) => {
    const places = await Promise.all([0, 1, 2].map(() => admin.addLocation()));
    const audits = plans.map(audit => {
      const set = sets[audit.set];
      const categories = audit.chosen.map(index => set.categories[index]);
      const values = [...audit.values];
      const body = auditBody(places[audit.place].id, {
        ...set,
        categories,
        spots: categories.includes(doors) ? spotsIn('doors', ...Array(audit.spots).fill('')) : [],
        value: () => values.pop() ?? 'yes',
        at: START + audit.minute * MINUTE,
      });
      return {...audit, body};
    });
    const merge = (from: number) =>
      ok(admin.post(`/admin/locations/${places[from].id}/merge`, {intoId: places[from - 1].id}));
    for (let now = 0; now <= 8; now++) {
      await Promise.all([
        ...audits.flatMap(({body, wave: first, voidAfter}) => [
          now === first && ok(admin.post('/audits', body)),
          voidAfter !== null &&
            now === first + 1 + voidAfter &&
            ok(admin.post(`/audits/${body.id}/void`)),
        ]),
        now === merges[0] && merge(1),
        now === merges[1] && merge(2),
        now === retype && ok(admin.patch(`/locations/${places[0].id}`, {type: 'park'})),
      ]);
    }

    const type: LocationType = retype === null ? 'hospital' : 'park';
    const newestFirst = audits
      .filter(({voidAfter}) => voidAfter === null)
      .sort((a, b) => b.minute - a.minute || (a.body.id < b.body.id ? 1 : -1))
      .map(({body}) => body);
    const [latest] = newestFirst;
    const {location, history} = await ok<LocationRecord>(
      admin.get(`/locations/${places[2].id}/record`),
    );
    expect(location).toMatchObject({
      id: places[0].id,
      auditCount: newestFirst.length,
      latestAuditId: latest?.id ?? null,
      latestPartial:
        !!latest &&
        setOf(latest).categories.some(
          ({key, appliesTo}) => appliesTo.includes(type) && !latest.categoryKeys.includes(key),
        ),
    });
    expect(location.verdict).toEqual(
      latest ? verdictOf(standingOf(newestFirst, setOf, type).judgement) : null,
    );
    expect(history.map(({id}) => id)).toEqual(newestFirst.map(({id}) => id));
  });
  await fc.assert(holds, {seed: 12, numRuns: 80});
});
