import {
  auditSummarySchema,
  idSchema,
  pageSchema,
  type AuditOverview,
  type AuditSummary,
  type Page,
} from '@audit/core';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Database} from '../db/tables';
import {limitSchema, positionText, toPage, type PageQuery} from '../http/paging';
import {newestFirst, olderThan} from './order';
import {
  hasPublicPhone,
  selectSummaries,
  toSummary,
  type SummaryQuery,
  type SummaryRow,
} from './summary';

export const auditPageQuery = z.object({cursor: idSchema.optional(), limit: limitSchema(50, 200)});
export const auditPageSchema = pageSchema(auditSummarySchema);

type AuditPageQuery = z.infer<typeof auditPageQuery>;

async function pageOf(
  query: SummaryQuery,
  {cursor, limit}: AuditPageQuery,
  toItem: (row: SummaryRow) => AuditSummary,
): Promise<Page<AuditSummary>> {
  const rows = await (cursor ? query.where(olderThan(cursor)) : query)
    .orderBy(newestFirst())
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, row => row.id, toItem);
}

function selectHistory(db: Database, locationId: string): SummaryQuery {
  return selectSummaries(db).where('locationId', '=', locationId).where('status', '=', 'submitted');
}

/** A location's history is the one place where auditors see a re-auditor's phone. */
function inHistory(row: SummaryRow): AuditSummary {
  return toSummary(row, {withPhone: hasPublicPhone(row)});
}

export function listHistory(
  db: Database,
  locationId: string,
  page: AuditPageQuery,
): Promise<Page<AuditSummary>> {
  return pageOf(selectHistory(db, locationId), page, inHistory);
}

export async function wholeHistory(db: Database, locationId: string): Promise<AuditSummary[]> {
  return (await selectHistory(db, locationId).orderBy(newestFirst()).execute()).map(inHistory);
}

export function listOwnAudits(
  db: Database,
  userId: string,
  page: AuditPageQuery,
): Promise<Page<AuditSummary>> {
  const query = selectSummaries(db).where('auditorId', '=', userId);
  return pageOf(query, page, row => toSummary(row, {withPhone: false}));
}

/** In order of arrival, so that an audit cannot hide from an admin behind an old date. */
export async function listRecentAudits(
  db: Database,
  {auditorId, cursor, limit}: PageQuery & {auditorId?: string},
): Promise<Page<AuditOverview>> {
  let query = selectSummaries(db)
    .leftJoin('users', 'users.id', 'audits.auditorId')
    .select(['displayName', 'email', 'photoIds', 'notApplicableCount']);
  if (auditorId) query = query.where('auditorId', '=', auditorId);
  if (cursor)
    query = query.where(sql<boolean>`("receivedAt", audits.id) < (${cursor.rank}, ${cursor.id})`);
  const rows = await query
    .orderBy('receivedAt', 'desc')
    .orderBy('audits.id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    row => positionText(row.receivedAt, row.id),
    ({displayName, email, ...row}) => ({
      ...toSummary(row, {withPhone: false}),
      account:
        row.auditorId && email ? {id: row.auditorId, displayName: displayName ?? '', email} : null,
      durationSeconds: Math.round((row.submittedAt - row.startedAt) / 1000),
      photoCount: (JSON.parse(row.photoIds) as string[]).length,
      notApplicableCount: row.notApplicableCount,
    }),
  );
}
