import type {
  Category,
  ManagedQuestionSet,
  Page,
  QuestionSetStatus,
  QuestionSetSummary,
} from '@audit/core';
import type {Database, QuestionSetRow} from '../db/tables';
import {found} from '../http/errors';
import {pageBy, type PageQuery} from '../http/paging';
import {iso} from '../time';
import {activeVersion} from './publishedSets';

type SummaryRow = Omit<QuestionSetRow, 'categories' | 'draftId' | 'predatesDraftIds'>;

function statusOf({version, retired, offered}: SummaryRow, active: number): QuestionSetStatus {
  if (version === null) return 'unpublished';
  if (version === active) return 'active';
  if (retired) return 'retired';
  return offered ? 'offered' : 'earlier';
}

function toSummary(row: SummaryRow, active: number): QuestionSetSummary {
  return {...row, status: statusOf(row, active), updatedAt: iso(row.updatedAt)};
}

export async function listSets(db: Database, page: PageQuery): Promise<Page<QuestionSetSummary>> {
  const query = db
    .selectFrom('questionSets')
    .select(['id', 'version', 'basedOn', 'retired', 'offered', 'revision'])
    .select(['categoryCount', 'questionCount', 'updatedAt']);
  const active = await activeVersion(db);
  return pageBy(query, ['updatedAt', 'desc'], page, row => toSummary(row, active));
}

/** By its id, or by the one it had before it was published. */
export function findSet(db: Database, id: string): Promise<QuestionSetRow | undefined> {
  return db
    .selectFrom('questionSets')
    .selectAll()
    .where(column => column('id', '=', id).or('draftId', '=', id))
    .executeTakeFirst();
}

export async function readSet(db: Database, id: string): Promise<ManagedQuestionSet> {
  const row = found(await findSet(db, id));
  return {
    ...toSummary(row, await activeVersion(db)),
    categories: JSON.parse(row.categories) as Category[],
  };
}
