import type {AuditSummary, LocationType} from '@audit/core';
import {sql, type SelectQueryBuilder} from 'kysely';
import type {AuditRow, Database, Tables} from '../db/tables';
import {iso} from '../time';

const COLUMNS = [
  'locationId',
  'auditorId',
  'auditorName',
  'auditorPhone',
  'questionSetVersion',
  'status',
  'overallScore',
  'scoredCategories',
  'applicableCategories',
  'criticalBarriers',
  'points',
  'startedAt',
  'submittedAt',
  'receivedAt',
  'categoryKeys',
  'categoryScores',
] as const;

export interface SummaryRow extends Pick<AuditRow, 'id' | (typeof COLUMNS)[number]> {
  locationName: string;
  locationType: LocationType;
  previousAuditId: string | null;
}

export type SummaryQuery = SelectQueryBuilder<Tables, 'audits' | 'locations', SummaryRow>;

/** The link is looked up, not stored, so it is right whatever order audits arrive or are voided in. */
const previousAuditId = sql<string | null>`(
  select earlier.id from audits as earlier
  where audits.status = 'submitted'
    and earlier."locationId" = audits."locationId" and earlier.status = 'submitted'
    and (earlier."submittedAt", earlier."stampedAt", earlier.id)
      < (audits."submittedAt", audits."stampedAt", audits.id)
  order by earlier."submittedAt" desc, earlier."stampedAt" desc, earlier.id desc limit 1)`;

export function selectSummaries(db: Database): SummaryQuery {
  return db
    .selectFrom('audits')
    .innerJoin('locations', 'locations.id', 'audits.locationId')
    .select([
      ...COLUMNS,
      'audits.id',
      'name as locationName',
      'type as locationType',
      previousAuditId.as('previousAuditId'),
    ]);
}

/** Every caller says whether its reader may see the phone. */
export function toSummary(row: SummaryRow, {withPhone}: {withPhone: boolean}): AuditSummary {
  return {
    id: row.id,
    locationId: row.locationId,
    locationName: row.locationName,
    locationType: row.locationType,
    questionSetVersion: row.questionSetVersion,
    auditorId: row.auditorId,
    auditorName: row.auditorName,
    auditorPhone: withPhone ? row.auditorPhone : undefined,
    previousAuditId: row.previousAuditId,
    isReaudit: row.previousAuditId !== null,
    status: row.status,
    categoryKeys: JSON.parse(row.categoryKeys) as string[],
    categoryScores: JSON.parse(row.categoryScores) as AuditSummary['categoryScores'],
    overallScore: row.overallScore,
    coverage: {scored: row.scoredCategories, applicable: row.applicableCategories},
    criticalBarriers: row.criticalBarriers,
    points: row.points,
    startedAt: iso(row.startedAt),
    submittedAt: iso(row.submittedAt),
    receivedAt: iso(row.receivedAt),
  };
}
