import type {Category} from '@audit/core';
import type {Database, QuestionSetRow} from '../db/tables';

export const NEW_ROW = {retired: 0, offered: 0, predatesDraftIds: 0, revision: 1} as const;

export function categoryColumns(
  categories: Category[],
): Pick<QuestionSetRow, 'categories' | 'categoryCount' | 'questionCount'> {
  return {
    categories: JSON.stringify(categories),
    categoryCount: categories.length,
    questionCount: categories.reduce((sum, {questions}) => sum + questions.length, 0),
  };
}

/** Call it inside `write`, so that no other process takes the same number. */
export async function nextVersion(trx: Database): Promise<number> {
  const {last} = await trx
    .selectFrom('questionSets')
    .select(({fn}) => fn.max('version').$notNull().as('last'))
    .executeTakeFirstOrThrow();
  return last + 1;
}
