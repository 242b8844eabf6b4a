import type {Category, Question, QuestionSet} from '@audit/core';
import {ok, type Account} from './client';

export function question(key: string, fields: Partial<Question> = {}): Question {
  return {key, text: {en: 'Is it?'}, weight: 2, featureTags: [], needs: ['mobility'], ...fields};
}

export function category(
  key: string,
  questions: Question[],
  fields: Partial<Category> = {},
): Category {
  return {key, title: {en: key}, appliesTo: ['hospital'], weight: 1, questions, ...fields};
}

/** Publishes these categories, and gives the fields that make `auditBody` answer them. */
export async function publishOwnSet(admin: Account, categories: Category[]) {
  const url = `/admin/question-sets/${(await ok<{id: string}>(admin.post('/admin/question-sets'))).id}`;
  await ok(admin.put(url, {categories}));
  await ok(admin.post(`${url}/publish`));
  const {id, version} = await ok<QuestionSet>(admin.get('/question-sets/active'));
  return {categories, questionSetId: id, questionSetVersion: version};
}
