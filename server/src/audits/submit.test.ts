import {randomUUID} from 'node:crypto';
import type {AuditSubmission} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import {sql} from 'kysely';
import {describe, expect, test} from 'vitest';
import {auditBody} from '../../test/samples';
import {refused, serverWithLocation} from '../../test/setup';
import {START} from '../../test/testServer';
import {DAY, HOUR, iso, MINUTE} from '../time';

describe('scoring', () => {
  test('the server scores the answers and ignores scores that a client sends', async () => {
    const {asha, location} = await serverWithLocation();
    const body = {...auditBody(location.id, {value: 'partial'}), overallScore: 100, points: 500};
    const applicable = builtInQuestionSet.categories.filter(({appliesTo}) =>
      appliesTo.includes('hospital'),
    ).length;
    expect(await asha.post('/audits', body)).toMatchObject({
      status: 201,
      body: {
        overallScore: 50,
        categoryScores: {entrances: 50},
        coverage: {scored: 1, applicable},
        criticalBarriers: 0,
        points: 10,
      },
    });
    expect(await asha.me()).toMatchObject({points: 10, auditCount: 1});
  });

  test('an audit that is all N/A is accepted and not scored', async () => {
    const {asha, location} = await serverWithLocation();
    expect(await asha.submit(location.id, {value: 'na'})).toMatchObject({
      overallScore: null,
      categoryScores: {entrances: null},
    });
    expect((await asha.get(`/locations/${location.id}`)).body).toMatchObject({
      latestScore: null,
      auditCount: 1,
    });
  });

  test('answers come back as they were sent, without what cannot be stored', async () => {
    const {asha, location} = await serverWithLocation();
    const body = auditBody(location.id, {value: 'no'});
    const note = `'); drop table audits; -- <b>\u0d28\u0d4d\u200d 🙂\n"x"`;
    const extras = {note, suggestion: 'Add a ramp', measurement: {rise: 100, run: 900}};
    const [first, ...rest] = body.answers;
    await asha.post('/audits', {
      ...body,
      answers: [{...first, ...extras, note: `\0${note}\ud800`}, ...rest],
    });
    expect((await asha.get(`/audits/${body.id}`)).body.answers).toEqual([
      {...first, ...extras},
      ...rest,
    ]);
  });
});

describe('a refused audit changes nothing', () => {
  const edit = (body: AuditSubmission, change: object) => ({
    answers: [{...body.answers[0], ...change}, ...body.answers.slice(1)],
  });
  test.each<[string, number, string, (body: AuditSubmission) => object]>([
    ['a missing answer', 422, 'incomplete_audit', body => ({answers: body.answers.slice(1)})],
    ['a null answer', 422, 'incomplete_audit', body => edit(body, {value: null})],
    ['an unknown question', 422, 'invalid_answers', body => edit(body, {questionKey: 'nope'})],
    [
      'an answer in the wrong category',
      422,
      'invalid_answers',
      body => edit(body, {categoryKey: 'parking'}),
    ],
    [
      'a question answered twice',
      422,
      'invalid_answers',
      ({answers}) => ({answers: [...answers, answers[0]]}),
    ],
    [
      'answers of an unselected category',
      422,
      'invalid_answers',
      () => ({categoryKeys: ['parking']}),
    ],
    ['an unknown category', 422, 'invalid_answers', () => ({categoryKeys: ['entrances', 'nope']})],
    [
      'a category listed twice',
      422,
      'invalid_answers',
      () => ({categoryKeys: ['entrances', 'entrances']}),
    ],
    ['no category', 400, 'invalid_request', () => ({categoryKeys: [], answers: []})],
    ['an unknown version', 422, 'unknown_question_set', () => ({questionSetVersion: 9})],
    ['an unknown location', 422, 'unknown_location', () => ({locationId: randomUUID()})],
    ['a note past the limit', 400, 'invalid_request', body => edit(body, {note: 'x'.repeat(4001)})],
    [
      'six photos on a question',
      400,
      'invalid_request',
      body => edit(body, {photoIds: Array.from({length: 6}, () => randomUUID())}),
    ],
  ])('%s', async (_, status, code, spoil) => {
    const {asha, location} = await serverWithLocation();
    const body = auditBody(location.id);
    expect(await asha.post('/audits', {...body, ...spoil(body)})).toMatchObject(
      refused(status, code),
    );
    expect(await asha.me()).toMatchObject({points: 0});
    expect((await asha.post('/audits', body)).status).toBe(201);
  });
});

describe('repeats', () => {
  test('ten copies at once are one audit and one award', async () => {
    const {asha, location} = await serverWithLocation();
    const body = auditBody(location.id);
    const replies = await Promise.all(Array.from({length: 10}, () => asha.post('/audits', body)));
    expect(replies.map(({status}) => status).sort()).toEqual([...Array(9).fill(200), 201]);
    expect(await asha.me()).toMatchObject({points: 10, auditCount: 1});
    expect((await asha.get(`/locations/${location.id}`)).body.auditCount).toBe(1);
  });

  test('a repeat is the same audit whatever its key order, send time or the profile since', async () => {
    const {server, asha, location} = await serverWithLocation();
    const body = auditBody(location.id);
    const first = await asha.post('/audits', body);
    await server.advance(HOUR);
    await asha.patch('/me', {displayName: 'Renamed'});
    const reversed = (value: object) => Object.fromEntries(Object.entries(value).reverse());
    const again = reversed({
      ...body,
      id: body.id.toUpperCase(),
      answers: body.answers.map(reversed),
    });
    expect(await asha.post('/audits', again, {'x-device-time': iso(0)})).toMatchObject({
      status: 200,
      body: first.body,
    });
  });

  test('the same id with other answers or another owner is a conflict', async () => {
    const {asha, binu, location} = await serverWithLocation();
    const body = auditBody(location.id);
    await asha.post('/audits', body);
    const changed = {...body, answers: auditBody(location.id, {value: 'no'}).answers};
    expect(await asha.post('/audits', changed)).toMatchObject(refused(409, 'id_conflict'));
    expect(await binu.post('/audits', body)).toMatchObject(refused(409, 'id_conflict'));
    expect((await asha.get(`/audits/${body.id}`)).body.overallScore).toBe(100);
  });
});

describe('audits that share a commit', () => {
  test('a refusal holds up none of the others', async () => {
    const {asha, location} = await serverWithLocation();
    const targets = Array.from({length: 150}, (_, index) =>
      index % 3 === 0 ? randomUUID() : location.id,
    );
    const replies = await Promise.all(targets.map(id => asha.post('/audits', auditBody(id))));
    expect(replies.map(({status}) => status)).toEqual(
      targets.map(id => (id === location.id ? 201 : 422)),
    );
    expect((await asha.get(`/locations/${location.id}`)).body.auditCount).toBe(100);
  });

  test('a failure halfway acknowledges nothing and leaves nothing', async () => {
    const {server, asha, location} = await serverWithLocation();
    const rename = (from: string, to: string) =>
      sql`alter table locations rename column ${sql.id(from)} to ${sql.id(to)}`.execute(
        server.context.db,
      );
    const bodies = [auditBody(location.id), auditBody(location.id)];
    const send = async () =>
      (await Promise.all(bodies.map(body => asha.post('/audits', body)))).map(({status}) => status);
    await rename('latestAuditId', 'broken');
    expect(await send()).toEqual([500, 500]);
    await rename('broken', 'latestAuditId');
    expect(await send()).toEqual([201, 201]);
  });
});

describe('name and phone', () => {
  test.each([
    [{}, {auditorName: 'Asha', auditorPhone: '+919800000001'}],
    [{auditorPhone: null}, {auditorPhone: null}],
    [{auditorPhone: ''}, {auditorPhone: null}],
    [
      {auditorName: 'A. M.', auditorPhone: '0484 123456'},
      {auditorName: 'A. M.', auditorPhone: '0484123456'},
    ],
  ])('%j is stored as %j', async (sent, stored) => {
    const {asha, location} = await serverWithLocation();
    expect(await asha.submit(location.id, sent)).toMatchObject(stored);
  });
});

describe('device clocks', () => {
  const received = START + 7 * DAY;
  const real = received - 2 * HOUR;
  const YEAR = 365 * DAY;
  test.each<[string, number, string | undefined, number | undefined, number]>([
    ['a right clock is believed', real, iso(received), undefined, real],
    ['a clock in 1970 is shifted', HOUR, iso(3 * HOUR), undefined, real],
    ['a clock a year ahead is shifted', real + YEAR, iso(received + YEAR), undefined, real],
    [
      'a year of six digits is shifted',
      real + 2e5 * YEAR,
      iso(received + 2e5 * YEAR),
      undefined,
      real,
    ],
    ['an unseen jump back ends at receipt', real + YEAR, iso(received), undefined, received],
    ['an unseen jump ahead ends at notBefore', 0, iso(received), START + DAY, START + DAY],
    ["without notBefore, at the account's creation", 0, undefined, undefined, START],
    ['a notBefore in the future ends at receipt', real, undefined, received + YEAR, received],
    ['no notBefore reaches back past the account', -3000 * YEAR, undefined, -3000 * YEAR, START],
    ['a header that is no time is ignored', real, '1', undefined, real],
  ])('%s', async (_, at, deviceTime, notBefore, expected) => {
    const {server, asha, location} = await serverWithLocation();
    await server.advance(received - START);
    const body = auditBody(location.id, {
      at,
      startedAt: iso(at - 30 * MINUTE),
      notBefore: notBefore === undefined ? undefined : iso(notBefore),
    });
    const reply = await asha.post('/audits', body, deviceTime ? {'x-device-time': deviceTime} : {});
    expect(reply.body).toMatchObject({submittedAt: iso(expected), receivedAt: iso(received)});
    expect([iso(expected), iso(expected - 30 * MINUTE)]).toContain(reply.body.startedAt);
  });

  test('audits corrected to one moment keep the order in which the device made them', async () => {
    const {asha, location} = await serverWithLocation();
    for (const at of [3, 1, 5, 2, 4])
      await asha.submit(location.id, {at, auditorName: `Audit ${at}`});
    const {audits} = (await asha.get(`/locations/${location.id}`)).body;
    expect(audits).toMatchObject(
      [5, 4, 3, 2, 1].map(at => ({auditorName: `Audit ${at}`, submittedAt: iso(START)})),
    );
  });
});
