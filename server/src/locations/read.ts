import type {Location, Verdict} from '@audit/core';
import {sql, type Nullable, type SelectQueryBuilder} from 'kysely';
import type {AuditRow, Database, LocationRow, Tables} from '../db/tables';
import {found} from '../http/errors';
import {iso} from '../time';

const LATEST_COLUMNS = [
  'submittedAt',
  'overallScore',
  'scoredCategories',
  'applicableCategories',
  'criticalBarriers',
] as const;

type Row = LocationRow & Nullable<Pick<AuditRow, (typeof LATEST_COLUMNS)[number]>>;

/** Joins each of these ids, as `sent`, to the location that it now means: itself, unless it was merged. */
export function selectKept(
  db: Database,
  ids: string[],
): SelectQueryBuilder<Tables & {sent: LocationRow}, 'sent' | 'locations', object> {
  return db
    .selectFrom('locations as sent')
    .innerJoin('locations', join =>
      join.on('locations.id', '=', sql<string>`coalesce(sent."mergedInto", sent.id)`),
    )
    .where('sent.id', 'in', ids);
}

export function selectLocations(db: Database): SelectQueryBuilder<Tables, 'locations', Row> {
  return db
    .selectFrom('locations')
    .leftJoin('audits', 'audits.id', 'locations.latestAuditId')
    .selectAll('locations')
    .select(LATEST_COLUMNS);
}

export function toLocation(row: Row): Location {
  const {id, name, type, address, lat, lng, createdBy, latestAuditId, auditCount, revision} = row;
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
    revision,
    latestAuditAt: row.submittedAt === null ? null : iso(row.submittedAt),
    latestScore: row.overallScore,
    latestCoverage: scored === null || applicable === null ? null : {scored, applicable},
    latestCriticalBarriers: row.criticalBarriers ?? 0,
    latestPartial: row.latestPartial === 1,
    verdict: row.verdict === null ? null : (JSON.parse(row.verdict) as Verdict),
    changeNumber: row.change,
    createdAt: iso(row.createdAt),
  };
}

/** The location that an id now means, even if it is deleted. */
export function findKept(db: Database, id: string): Promise<Row | undefined> {
  return selectLocations(db)
    .where('locations.id', '=', selectKept(db, [id]).select('locations.id'))
    .executeTakeFirst();
}

export async function readLocation(db: Database, id: string): Promise<Location> {
  const row = await findKept(db, id);
  return toLocation(found(row?.hidden ? undefined : row));
}
