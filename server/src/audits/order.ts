import {sql, type RawBuilder} from 'kysely';

// The order of audits: by corrected time, then by the time as sent, then by id. Each function takes
// the name that the audits table has in the caller's query.

function keyOf(table: string, suffix = ''): RawBuilder<unknown> {
  const columns = ['submittedAt', 'stampedAt', 'id'];
  return sql.raw(columns.map(column => `"${table}"."${column}"${suffix}`).join(', '));
}

/** For `orderBy`. */
export function newestFirst(table = 'audits'): RawBuilder<unknown> {
  return keyOf(table, ' desc');
}

export function olderThan(auditId: string, table = 'audits'): RawBuilder<boolean> {
  return sql`(${keyOf(table)}) < (select ${keyOf('mark')} from audits as mark where mark.id = ${auditId})`;
}

/** The link is looked up, not stored, so it is right whatever order audits arrive or are voided in. */
export function previousAuditId(table = 'audits'): RawBuilder<string | null> {
  const own = sql.table(table);
  return sql`(
    select earlier.id from audits as earlier
    where ${own}.status = 'submitted'
      and earlier."locationId" = ${own}."locationId" and earlier.status = 'submitted'
      and (${keyOf('earlier')}) < (${keyOf(table)})
    order by ${newestFirst('earlier')} limit 1)`;
}
