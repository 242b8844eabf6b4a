import type {Location, LocationPage, NewLocation} from '@audit/core';
import {sql, type Nullable, type SelectQueryBuilder} from 'kysely';
import type {Context} from '../context';
import type {AuditRow, Database, LocationRow, Tables} from '../db/tables';
import {write} from '../db/write';
import {found, Refusal} from '../http/errors';
import {positionText, type Position} from '../http/paging';
import {iso} from '../time';

const LATEST_COLUMNS = [
  'submittedAt',
  'overallScore',
  'scoredCategories',
  'applicableCategories',
  'criticalBarriers',
] as const;
const START: Position = {rank: 0, id: '00000000-0000-0000-0000-000000000000'};

type Row = LocationRow & Nullable<Pick<AuditRow, (typeof LATEST_COLUMNS)[number]>>;

function selectLocations(db: Database): SelectQueryBuilder<Tables, 'locations', Row> {
  return db
    .selectFrom('locations')
    .leftJoin('audits', 'audits.id', 'locations.latestAuditId')
    .selectAll('locations')
    .select(LATEST_COLUMNS);
}

function toLocation(row: Row): Location {
  const {id, name, type, address, lat, lng, createdBy, latestAuditId, auditCount} = row;
  const {scoredCategories: scored, applicableCategories: applicable} = row;
  return {
    id,
    name,
    type,
    address,
    lat,
    lng,
    createdBy,
    latestAuditId,
    auditCount,
    latestAuditAt: row.submittedAt === null ? null : iso(row.submittedAt),
    latestScore: row.overallScore,
    latestCoverage: scored === null || applicable === null ? null : {scored, applicable},
    latestCriticalBarriers: row.criticalBarriers ?? 0,
    createdAt: iso(row.createdAt),
  };
}

export async function readLocation(db: Database, id: string): Promise<Location> {
  const query = selectLocations(db).where('locations.id', '=', id).where('hidden', '=', 0);
  return toLocation(found(await query.executeTakeFirst()));
}

/** Lists in the order of change, so a full listing and a catch-up are one query. */
export async function listLocations(
  db: Database,
  limit: number,
  after = START,
): Promise<LocationPage> {
  const fetched = await selectLocations(db)
    .where(sql<boolean>`(change, locations.id) > (${after.rank}, ${after.id})`)
    .orderBy('change')
    .orderBy('locations.id')
    .limit(limit + 1)
    .execute();
  const rows = fetched.slice(0, limit);
  const last = rows.at(-1);
  const syncToken = positionText(last?.change ?? after.rank, last?.id ?? after.id);
  return {
    items: rows.filter(row => !row.hidden).map(toLocation),
    deletedIds: rows.filter(row => row.hidden).map(row => row.id),
    nextCursor: fetched.length > limit ? syncToken : null,
    syncToken,
  };
}

export function createLocation(
  context: Context,
  createdBy: string,
  input: NewLocation,
): Promise<{created: boolean; location: Location}> {
  return write(context, async (trx, change) => {
    const inserted = await trx
      .insertInto('locations')
      .values({...input, createdBy, createdAt: context.now(), hidden: 0, auditCount: 0, change})
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    const row = await selectLocations(trx)
      .where('locations.id', '=', input.id)
      .executeTakeFirstOrThrow();
    // A location is never edited, so its row is the record of what was first sent.
    const same = Object.entries({...input, createdBy}).every(
      ([field, value]) => row[field as keyof Row] === value,
    );
    if (!same) throw new Refusal('id_conflict');
    return {created: inserted !== undefined, location: toLocation(row)};
  });
}

export function hideLocation(context: Context, userId: string, id: string): Promise<void> {
  return write(context, async (trx, change) => {
    const {createdBy, hidden} = found(
      await trx
        .selectFrom('locations')
        .select(['createdBy', 'hidden'])
        .where('id', '=', id)
        .executeTakeFirst(),
    );
    if (createdBy !== userId) throw new Refusal(hidden ? 'not_found' : 'forbidden');
    const byOthers = await trx
      .selectFrom('audits')
      .select('id')
      .where(where => where.and({locationId: id, status: 'submitted'}))
      .where('auditorId', 'is distinct from', userId)
      .limit(1)
      .executeTakeFirst();
    if (byOthers) throw new Refusal('location_in_use');
    await trx.updateTable('locations').set({hidden: 1, change}).where('id', '=', id).execute();
  });
}

/** Brings locations up to date after each gained, or lost, `added` audits. A new audit un-hides one. */
export async function recountLocations(
  trx: Database,
  change: number,
  ids: string[],
  added: number,
): Promise<void> {
  await trx
    .updateTable('locations')
    .set({
      change,
      hidden: added > 0 ? 0 : undefined,
      auditCount: sql`"auditCount" + ${added}`,
      latestAuditId: sql`(
        select id from audits where "locationId" = locations.id and status = 'submitted'
        order by "submittedAt" desc, "stampedAt" desc, id desc limit 1)`,
    })
    .where('id', 'in', ids)
    .execute();
}
