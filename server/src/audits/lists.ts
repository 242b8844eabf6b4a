import {auditSummarySchema, idSchema, pageSchema, type AuditSummary, type Page} from '@audit/core';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Database} from '../db/tables';
import {limitSchema, toPage} from '../http/paging';
import {selectSummaries, toSummary, type SummaryQuery, type SummaryRow} from './summary';

export const auditPageQuery = z.object({cursor: idSchema.optional(), limit: limitSchema(50, 200)});
export const auditPageSchema = pageSchema(auditSummarySchema);

type AuditPageQuery = z.infer<typeof auditPageQuery>;

async function newestFirst(
  query: SummaryQuery,
  {cursor, limit}: AuditPageQuery,
  showsPhone: (row: SummaryRow) => boolean,
): Promise<Page<AuditSummary>> {
  const older = sql<boolean>`("submittedAt", "stampedAt", audits.id)
    < (select "submittedAt", "stampedAt", id from audits where id = ${cursor})`;
  const rows = await (cursor ? query.where(older) : query)
    .orderBy('submittedAt', 'desc')
    .orderBy('stampedAt', 'desc')
    .orderBy('audits.id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    row => row.id,
    row => toSummary(row, {withPhone: showsPhone(row)}),
  );
}

/** A location's non-void audits. This is the one place where auditors see a re-auditor's phone. */
export function listHistory(
  db: Database,
  locationId: string,
  page: AuditPageQuery,
): Promise<Page<AuditSummary>> {
  const query = selectSummaries(db)
    .where('locationId', '=', locationId)
    .where('status', '=', 'submitted');
  return newestFirst(query, page, row => row.previousAuditId !== null);
}

export function listOwnAudits(
  db: Database,
  userId: string,
  page: AuditPageQuery,
): Promise<Page<AuditSummary>> {
  const query = selectSummaries(db).where('auditorId', '=', userId).where('hidden', '=', 0);
  return newestFirst(query, page, () => false);
}
