import {randomUUID} from 'node:crypto';
import type {
  Category,
  ManagedQuestionSet,
  Page,
  QuestionSetStatus,
  QuestionSetSummary,
} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import type {Context} from '../context';
import type {Database, QuestionSetRow} from '../db/tables';
import {write} from '../db/write';
import {found, Refusal} from '../http/errors';
import {pageBy, type PageQuery} from '../http/paging';
import {iso} from '../time';
import {activeVersion} from './publishedSets';

type SummaryRow = Omit<QuestionSetRow, 'categories'>;

function categoryColumns(
  categories: Category[],
): Pick<QuestionSetRow, 'categories' | 'categoryCount' | 'questionCount'> {
  return {
    categories: JSON.stringify(categories),
    categoryCount: categories.length,
    questionCount: categories.reduce((sum, {questions}) => sum + questions.length, 0),
  };
}

function statusOf({version, retired}: SummaryRow, active: number): QuestionSetStatus {
  if (version === null) return 'unpublished';
  if (version === active) return 'active';
  return retired ? 'retired' : 'earlier';
}

function toSummary(row: SummaryRow, active: number): QuestionSetSummary {
  return {...row, status: statusOf(row, active), updatedAt: iso(row.updatedAt)};
}

/** Version 1 also ships inside the app, so the server always holds exactly this release's copy. */
export async function seedQuestionSet({db, now}: Context): Promise<void> {
  const {id, version, categories} = builtInQuestionSet;
  const content = categoryColumns(categories);
  await write({db, now}, trx =>
    trx
      .insertInto('questionSets')
      .values({id, version, retired: 0, updatedAt: now(), ...content})
      .onConflict(conflict => conflict.column('version').doUpdateSet(content))
      .execute(),
  );
}

export async function listSets(db: Database, page: PageQuery): Promise<Page<QuestionSetSummary>> {
  const query = db
    .selectFrom('questionSets')
    .select(['id', 'version', 'basedOn', 'retired', 'categoryCount', 'questionCount', 'updatedAt']);
  const active = await activeVersion(db);
  return pageBy(query, ['updatedAt', 'desc'], page, row => toSummary(row, active));
}

export async function readSet(db: Database, id: string): Promise<ManagedQuestionSet> {
  const row = found(
    await db.selectFrom('questionSets').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return {
    ...toSummary(row, await activeVersion(db)),
    categories: JSON.parse(row.categories) as Category[],
  };
}

export async function copyActiveSet({db, now, questionSets}: Context): Promise<ManagedQuestionSet> {
  const {version, categories} = found(await questionSets.get(await activeVersion(db)));
  const id = randomUUID();
  await db
    .insertInto('questionSets')
    .values({id, basedOn: version, retired: 0, updatedAt: now(), ...categoryColumns(categories)})
    .execute();
  return readSet(db, id);
}

export function editSet(
  context: Context,
  id: string,
  categories: Category[],
): Promise<ManagedQuestionSet> {
  return write(context, async trx => {
    if ((await readSet(trx, id)).version !== null) throw new Refusal('question_set_published');
    await trx
      .updateTable('questionSets')
      .set({...categoryColumns(categories), updatedAt: context.now()})
      .where('id', '=', id)
      .execute();
    return readSet(trx, id);
  });
}

/** Publishing twice, as after a lost reply, changes nothing. */
export function publishSet(context: Context, id: string): Promise<ManagedQuestionSet> {
  return write(context, async trx => {
    await trx
      .updateTable('questionSets')
      .set({version: (await activeVersion(trx)) + 1, updatedAt: context.now()})
      .where('id', '=', id)
      .where('version', 'is', null)
      .execute();
    return readSet(trx, id);
  });
}

export function removeSet(context: Context, id: string): Promise<void> {
  return write(context, async trx => {
    const {status} = await readSet(trx, id);
    if (status === 'active') throw new Refusal('question_set_active');
    if (status === 'unpublished')
      await trx.deleteFrom('questionSets').where('id', '=', id).execute();
    else await trx.updateTable('questionSets').set({retired: 1}).where('id', '=', id).execute();
  });
}
