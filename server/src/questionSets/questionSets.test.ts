import {questionSetSchema, type Category, type ManagedQuestionSet} from '@audit/core';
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

test('of two copies published at once, one wins, and the other must say what it replaces', async () => {
  const {admin, copy} = await serverWithCopy();
  const copies = [copy, await ok<ManagedQuestionSet>(admin.post('/admin/question-sets'))];
  const publish = ({id}, body?) => admin.post(`/admin/question-sets/${id}/publish`, body);
  const replies = await Promise.all(copies.map(one => publish(one)));
  expect(replies.map(({status}) => status).sort()).toEqual([200, 409]);

  const loser = copies[replies.findIndex(({status}) => status === 409)];
  expect(await publish(loser, {replaces: 1})).toMatchObject(refused(409, 'stale_revision'));
  expect((await publish(loser, {replaces: 2})).body).toMatchObject({version: 3, status: 'active'});
});

test('any version can be copied, and a repeated copy is made once', async () => {
  const {admin, url} = await serverWithCopy();
  await ok(admin.put(url, {categories: [POOL]}));
  await ok(admin.post(`${url}/publish`));
  const wanted = {id: crypto.randomUUID(), version: 1};
  for (let times = 0; times < 2; times++)
    expect((await admin.post('/admin/question-sets', wanted)).body).toMatchObject({
      id: wanted.id,
      basedOn: 1,
      categories: builtInQuestionSet.categories,
    });
  expect((await admin.get('/admin/question-sets')).body.items).toHaveLength(3);
  expect((await admin.post('/admin/question-sets', {version: 9})).status).toBe(404);
});

test('a save or a publish that names an earlier revision is refused', async () => {
  const {admin, url} = await serverWithCopy();
  await ok(admin.put(url, {categories: [POOL], revision: 1}));
  const stale = refused(409, 'stale_revision');
  expect(await admin.put(url, {categories: [{...POOL, weight: 2}], revision: 1})).toMatchObject(
    stale,
  );
  expect(await admin.post(`${url}/publish`, {revision: 1})).toMatchObject(stale);
  expect((await admin.get(url)).body).toMatchObject({
    version: null,
    revision: 2,
    categories: [POOL],
  });
});

test('saving and publishing again, as after a lost reply, is reported as done', async () => {
  const {admin, url} = await serverWithCopy();
  for (let times = 0; times < 2; times++) {
    const {revision} = await ok<ManagedQuestionSet>(
      admin.put(url, {categories: [POOL], revision: 1}),
    );
    expect((await admin.post(`${url}/publish`, {revision})).body).toMatchObject({version: 2});
  }
  expect((await admin.get('/admin/actions')).body.items).toMatchObject([
    {action: 'publish_question_set', subject: 'Version 2'},
    {action: 'save_content'},
    {action: 'save_content'},
  ]);
});

test('a set is fetched by an id that it got at publishing, which no backup holds', async () => {
  const {asha, admin, copy, url} = await serverWithCopy();
  const {id} = await ok<ManagedQuestionSet>(admin.post(`${url}/publish`));
  expect((await asha.get(`/question-sets/${id}`)).body).toMatchObject({id, version: 2});
  expect(id).not.toBe(copy.id);
  expect((await asha.get(`/question-sets/${copy.id}`)).body).toMatchObject({id});
});

test('a copy from before the upgrade is not found by an id that devices may know', async () => {
  const {server, asha, admin, copy, url} = await serverWithCopy();
  await server.context.db.updateTable('questionSets').set({predatesDraftIds: 1}).execute();
  await ok(admin.post(`${url}/publish`));
  expect((await asha.get(`/question-sets/${copy.id}`)).status).toBe(404);
});

const measured = (measure, featureTags = []) => [
  {...POOL, questions: [{...question('hoist', 1), featureTags, measure: {unit: 'mm', ...measure}}]},
];

test.each([
  ['categories', []],
  ['categories.0.questions', [{...POOL, questions: []}]],
  ['categories.0.title.en', [{...POOL, title: {en: '', ml: 'കുളം'}}]],
  ['categories.0.key', [{...POOL, key: ''}]],
  [
    'categories.0.questions.0.dependsOn',
    [{...POOL, questions: [{...question('a', 1), dependsOn: {questionKey: 'b', whenNo: 'no'}}]}],
  ],
  ['categories.0.questions.0.measure.yes', measured({yes: {}})],
  ['categories.0.questions.0.measure.partial', measured({yes: {min: 900}, partial: {min: 1000}})],
  ['categories.0.questions.0.measure.plausible', measured({yes: {min: 900}, plausible: {max: 9}})],
  ['categories.0.questions.0.featureTags', measured({yes: {min: 900}}, ['ramp'])],
])('a set with a problem at %s is saved, but not published', async (path, categories) => {
  const {admin, url} = await serverWithCopy();
  expect((await admin.put(url, {categories})).body.categories).toEqual(categories);
  expect(await admin.post(`${url}/publish`)).toMatchObject({
    status: 422,
    body: {code: 'invalid_question_set', details: [{path}]},
  });
});

test('a set published before those checks is still served, and can be copied', async () => {
  const {server, asha, admin, copy} = await serverWithCopy();
  const categories = measured({yes: {min: 900}, partial: {min: 1000}}, ['ramp']);
  await server.context.db
    .updateTable('questionSets')
    .set({version: 2, categories: JSON.stringify(categories)})
    .where('id', '=', copy.id)
    .execute();
  const {body} = await asha.get('/question-sets/active');
  expect(questionSetSchema.parse(body).categories).toEqual(categories);
  expect((await admin.post('/admin/question-sets')).body.categories).toEqual(categories);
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
