import {randomUUID} from 'node:crypto';
import type {AnswerValue, AuditSubmission} from '@audit/core';
import {expect, test} from 'vitest';
import {category, publishOwnSet, question} from '../../test/ownSet';
import {auditBody, spotsIn} from '../../test/samples';
import {refused, serverWithLocation} from '../../test/setup';

const CATEGORIES = [
  category(
    'doors',
    [
      question('level', {critical: true}),
      question('ramp', {measure: {unit: 'slope', yes: {min: 12}}}),
      question('sign', {weight: 1}),
    ],
    {spots: {noun: {en: 'entrance'}, rule: 'any'}},
  ),
  category('desk', [question('low')]),
];

async function hospital() {
  const {server, asha, binu, location} = await serverWithLocation();
  const set = await publishOwnSet(await server.signUpAdmin(), CATEGORIES);
  const spots = spotsIn('doors', 'Main', 'Rear');
  return {asha, binu, location, set, spots, body: auditBody(location.id, {...set, spots})};
}

test('spots are pooled in the score, the best one decides the verdict, and they come back', async () => {
  const {asha, binu, location, set, spots} = await hospital();
  const main: Record<string, AnswerValue> = {level: 'yes', ramp: 'partial', sign: 'na'};
  const rear: Record<string, AnswerValue> = {level: 'no', ramp: 'no', sign: 'yes', low: 'yes'};
  const body = auditBody(location.id, {
    ...set,
    spots,
    value: (key, spotId) => (spotId === spots[0].id ? main : rear)[key],
  });
  body.answers[1].measurement = 10.5;
  body.answers[4].measurement = {rise: 200, run: 800};
  const {body: receipt} = await asha.post('/audits', body);
  expect(receipt).toMatchObject({categoryScores: {doors: 44}, verdict: {barriers: []}});
  expect((await binu.get(`/audits/${body.id}`)).body).toMatchObject({spots, answers: body.answers});

  const blocked = await asha.submit(location.id, {...set, spots, value: 'no'});
  expect(blocked.verdict).toMatchObject({
    status: 'blocked',
    barriers: [{questionKey: 'level', spotId: spots[0].id}],
  });
});

type Spoil = (body: Required<AuditSubmission>) => unknown;
test.each<[string, string, RegExp, Spoil]>([
  ['no spot on an answer', 'answers.0', /needs a spotId/, b => delete b.answers[0].spotId],
  ['an unlisted spot', 'answers.0', /not a listed spot/, b => (b.answers[0].spotId = randomUUID())],
  [
    "another category's spot",
    'answers.6',
    /spot of desk/,
    b => (b.answers[6].spotId = b.spots[0].id),
  ],
  ['two answers at a spot', 'answers.7', /twice at Rear/, b => b.answers.push(b.answers[3])],
  ['one id for two spots', 'spots.2', /Another spot/, b => b.spots.push(b.spots[0])],
  [
    'a category that does not repeat',
    'spots.2',
    /no spots/,
    b => b.spots.push(...spotsIn('desk', '')),
  ],
  ['an unselected category', 'spots.0', /not a selected/, b => b.categoryKeys.shift()],
  ['a spot answered in part', 'answers', /sign has no answer at Rear/, b => b.answers.splice(5, 1)],
  [
    'a spot with no answers',
    'answers',
    /level has no answer at Side/,
    b => b.spots.push(...spotsIn('doors', 'Side')),
  ],
])('%s is refused at its place', async (_, path, message, spoil) => {
  const {asha, body} = await hospital();
  spoil(body as Required<AuditSubmission>);
  const reply = await asha.post('/audits', body);
  expect(reply).toMatchObject(
    refused(422, path === 'answers' ? 'incomplete_audit' : 'invalid_answers'),
  );
  expect(reply.body.details[0]).toEqual({path, message: expect.stringMatching(message)});
});

test('a category takes 30 spots, and the refusal of more names the limit', async () => {
  const {asha, location, set} = await hospital();
  const send = (count: number) =>
    asha.post(
      '/audits',
      auditBody(location.id, {...set, spots: spotsIn('doors', ...Array(count).fill(''))}),
    );
  expect((await send(30)).status).toBe(201);
  expect((await send(31)).body.details).toEqual([
    {path: 'spots.30', message: 'doors is over the limit of 30 spots'},
  ]);
  expect(await send(667)).toMatchObject({
    status: 413,
    body: {message: expect.stringContaining('2000')},
  });
});

test("a submitted audit's spots cannot change", async () => {
  const {asha, body, spots} = await hospital();
  await asha.post('/audits', body);
  const renamed = [spots[0], {...spots[1], name: 'Side'}];
  expect(await asha.post('/audits', {...body, spots: renamed})).toMatchObject(
    refused(409, 'id_conflict'),
  );
  expect((await asha.post('/audits', body)).status).toBe(200);
});

test('the id of a question set decides, whatever number is sent with it', async () => {
  const {asha, body, set} = await hospital();
  expect(await asha.post('/audits', {...body, questionSetId: randomUUID()})).toMatchObject(
    refused(422, 'unknown_question_set'),
  );
  expect((await asha.post('/audits', {...body, questionSetVersion: 1})).body).toMatchObject({
    questionSetId: set.questionSetId,
    questionSetVersion: set.questionSetVersion,
  });
});
