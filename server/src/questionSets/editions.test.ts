import type {ManagedQuestionSet, Page, QuestionSetSummary} from '@audit/core';
import {secondEdition} from '@audit/core/second-edition';
import {expect, test} from 'vitest';
import {account, ok} from '../../test/client';
import {processForTest, serverForTest, storageForTest} from '../../test/setup';

async function beforeUpgrade() {
  const storage = await storageForTest();
  const admin = await (await serverForTest({storage})).signUpAdmin();
  const copy = await ok<ManagedQuestionSet>(admin.post('/admin/question-sets'));
  const upgrade = async () => {
    const {transport} = await serverForTest({storage, edition: 'latest'});
    const upgraded = account(transport, admin.session);
    await upgraded.refresh();
    return upgraded;
  };
  return {admin, storage, publish: `/admin/question-sets/${copy.id}/publish`, upgrade};
}

async function versionsOf(admin) {
  const {items} = await ok<Page<QuestionSetSummary>>(admin.get('/admin/question-sets'));
  return items.flatMap(({version, status}) => (version ? `${version} ${status}` : [])).sort();
}

test('a new server starts on the second edition, and still takes version 1', async () => {
  const admin = await (await serverForTest({edition: 'latest'})).signUpAdmin();
  expect((await admin.get('/question-sets/active')).body).toEqual({
    ...secondEdition,
    version: 2,
    active: true,
  });
  expect(await versionsOf(admin)).toEqual(['1 earlier', '2 active']);
});

test('servers that start together add it once, and an unpublished copy does not replace it unasked', async () => {
  const {admin, storage, publish} = await beforeUpgrade();
  await Promise.all([processForTest(storage.environment), processForTest(storage.environment)]);
  expect((await admin.post(publish)).status).toBe(409);
  expect(await versionsOf(admin)).toEqual(['1 earlier', '2 active']);
});

test("an admin's own set stays active, and the edition waits under the next number", async () => {
  const before = await beforeUpgrade();
  await ok(before.admin.post(before.publish));
  const admin = await before.upgrade();
  expect(await versionsOf(admin)).toEqual(['1 earlier', '2 active', '3 offered']);
  expect((await admin.get('/question-sets/active')).body.version).toBe(2);

  const {id} = await ok<ManagedQuestionSet>(admin.post('/admin/question-sets', {version: 3}));
  await ok(admin.post(`/admin/question-sets/${id}/publish`, {replaces: 2}));
  expect((await (await before.upgrade()).get('/question-sets/active')).body).toEqual({
    id: expect.any(String),
    active: true,
    version: 4,
    categories: secondEdition.categories,
  });
});
