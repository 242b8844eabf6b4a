import type {Totals} from '@audit/core';
import {sql} from 'kysely';
import type {Database} from '../db/tables';

/** One statement, so that an audit arriving meanwhile is in both the totals and the list, or neither. */
export async function readTotals(
  db: Database,
  userId: string,
  auditIds: string[],
): Promise<Totals> {
  const own = db.selectFrom('audits').where('auditorId', '=', userId);
  const sums = own
    .select([
      sql<string | null>`cast(null as text)`.as('id'),
      sql<number>`count(*)`.as('auditCount'),
      sql<number>`coalesce(sum(points), 0)`.as('points'),
    ])
    .where('status', '=', 'submitted');
  const held = own
    .select([
      sql<string>`cast(id as text)`.as('id'),
      sql.lit<number>(0).as('auditCount'),
      sql.lit<number>(0).as('points'),
    ])
    .where('id', 'in', auditIds);
  const rows = await (auditIds.length > 0 ? sums.unionAll(held) : sums).execute();
  const {auditCount = 0, points = 0} = rows.find(({id}) => id === null) ?? {};
  return {auditCount, points, heldIds: rows.flatMap(({id}) => id ?? [])};
}
