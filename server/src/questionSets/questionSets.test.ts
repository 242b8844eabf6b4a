import type {Category, ManagedQuestionSet} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import {expect, test} from 'vitest';
import {ok} from '../../test/client';
import {refused, serverWithLocation} from '../../test/setup';

const question = (key: string, weight: number) => ({key, text: {en: key}, weight, featureTags: []});
const POOL: Category = {
  key: 'pool',
  title: {en: 'Pool'},
  appliesTo: ['hospital'],
  weight: 1,
  questions: [question('hoist', 2), question('steps', 2), question('shower', 1)],
};

async function serverWithCopy() {
  const setup = await serverWithLocation();
  const admin = await setup.server.signUpAdmin();
  const copy = await ok<ManagedQuestionSet>(admin.post('/admin/question-sets'));
  return {...setup, admin, copy, url: `/admin/question-sets/${copy.id}`};
}

test('the built-in set is version 1, and an unpublished copy is invisible to auditors', async () => {
  const {asha, copy} = await serverWithCopy();
  expect(copy).toMatchObject({
    version: null,
    basedOn: 1,
    status: 'unpublished',
    categories: builtInQuestionSet.categories,
  });
  expect((await asha.get('/question-sets/active')).body).toEqual(builtInQuestionSet);
  expect((await asha.get('/question-sets/2')).status).toBe(404);
});

test('a published edit is the next version, and a retired version still scores as itself', async () => {
  const {asha, admin, location, url} = await serverWithCopy();
  await admin.put(url, {categories: [POOL]});
  for (let times = 0; times < 2; times++)
    expect((await admin.post(`${url}/publish`)).body).toMatchObject({version: 2, status: 'active'});
  expect((await admin.delete(`/admin/question-sets/${builtInQuestionSet.id}`)).status).toBe(204);

  expect((await asha.get('/question-sets/active')).body).toMatchObject({
    version: 2,
    active: true,
    categories: [POOL],
  });
  expect((await asha.get('/question-sets/1')).body).toEqual({...builtInQuestionSet, active: false});
  expect((await admin.get(`/admin/question-sets/${builtInQuestionSet.id}`)).body.status).toBe(
    'retired',
  );
  expect(await asha.submit(location.id, {value: 'partial'})).toMatchObject({
    questionSetVersion: 1,
    overallScore: 50,
  });
  const answers = (['yes', 'partial', 'na'] as const).map((value, index) => ({
    questionKey: POOL.questions[index].key,
    categoryKey: 'pool',
    value,
  }));
  expect(
    await asha.submit(location.id, {questionSetVersion: 2, categories: [POOL], answers}),
  ).toMatchObject({categoryScores: {pool: 75}});
});

test('a published set cannot change, and the active one cannot be deleted', async () => {
  const {admin, url} = await serverWithCopy();
  const builtIn = `/admin/question-sets/${builtInQuestionSet.id}`;
  expect(await admin.put(builtIn, {categories: [POOL]})).toMatchObject(
    refused(409, 'question_set_published'),
  );
  expect(await admin.delete(builtIn)).toMatchObject(refused(409, 'question_set_active'));
  expect((await admin.delete(url)).status).toBe(204);
  expect((await admin.get(url)).status).toBe(404);
});

test('sets published at once get versions of their own', async () => {
  const {admin, copy} = await serverWithCopy();
  const other = await ok<ManagedQuestionSet>(admin.post('/admin/question-sets'));
  const replies = await Promise.all(
    [copy, other].map(({id}) => admin.post(`/admin/question-sets/${id}/publish`)),
  );
  expect(replies.map(({body}) => body.version).sort()).toEqual([2, 3]);
});

test('problems are named by field, and change nothing', async () => {
  const {admin, copy, url} = await serverWithCopy();
  const categories = [{...POOL, questions: [question('hoist', 4), question('hoist', 1)]}];
  expect(await admin.put(url, {categories})).toMatchObject({
    status: 422,
    body: {
      code: 'invalid_question_set',
      details: [{path: 'categories.0.questions.0.weight'}, {path: 'categories.0.questions.1.key'}],
    },
  });
  expect((await admin.get(url)).body).toEqual(copy);
});

test('a set of 2,000 questions can be published and answered with every photo; one more is refused', async () => {
  const {asha, admin, location, url} = await serverWithCopy();
  const large = {
    ...POOL,
    questions: Array.from({length: 2000}, (_, index) => question(`q${index}`, 1)),
  };
  expect(
    (await admin.put(url, {categories: [large, {...POOL, key: 'more'}]})).body.message,
  ).toContain('2000 questions');
  await ok(admin.put(url, {categories: [large]}));
  await admin.post(`${url}/publish`);
  const photoIds = Array.from({length: 10_000}, () => crypto.randomUUID());
  expect(
    await asha.submit(location.id, {questionSetVersion: 2, categories: [large], photoIds}),
  ).toMatchObject({overallScore: 100, missingPhotoIds: photoIds});
});
