import type {Category} from '@audit/core';
import {ok, type Account} from '../../server/test/client';

/** Makes these categories the active question set. */
export async function publishSet(admin: Account, categories: Category[]) {
  const {id} = await ok<{id: string}>(admin.post('/admin/question-sets'));
  await ok(admin.put(`/admin/question-sets/${id}`, {categories}));
  await ok(admin.post(`/admin/question-sets/${id}/publish`));
}

/** A category of plain questions with these weights. */
export function plainCategory(title: string, weights: number[]): Category {
  const key = title.toLowerCase();
  return {
    key,
    title: {en: title},
    appliesTo: ['hospital'],
    weight: 1,
    questions: weights.map((weight, index) => ({
      key: `${key}.${index}`,
      text: {en: `${title} check ${index + 1}?`},
      weight,
      featureTags: [],
    })),
  };
}
