import type {AuditSummary, Verdict} from '@audit/core';
import type {SelectQueryBuilder} from 'kysely';
import type {AuditRow, Database, LocationRow, Tables} from '../db/tables';
import {iso} from '../time';
import {previousAuditId} from './order';

const COLUMNS = [
  'locationId',
  'locationType',
  'auditorId',
  'auditorName',
  'auditorPhone',
  'arrivedAsReaudit',
  'questionSetVersion',
  'questionSetId',
  'status',
  'overallScore',
  'scoredCategories',
  'applicableCategories',
  'criticalBarriers',
  'partial',
  'points',
  'startedAt',
  'submittedAt',
  'receivedAt',
  'categoryKeys',
  'categoryScores',
] as const;

export interface SummaryRow
  extends Pick<AuditRow, 'id' | 'verdict' | (typeof COLUMNS)[number]>, Pick<LocationRow, 'hidden'> {
  locationName: string;
  previousAuditId: string | null;
}

export type SummaryQuery = SelectQueryBuilder<Tables, 'audits' | 'locations', SummaryRow>;

export function selectSummaries(db: Database): SummaryQuery {
  return db
    .selectFrom('audits')
    .innerJoin('locations', 'locations.id', 'audits.locationId')
    .select([
      ...COLUMNS,
      'audits.id',
      'audits.verdict',
      'name as locationName',
      'hidden',
      previousAuditId().as('previousAuditId'),
    ]);
}

/** A re-auditor's number is for everyone to see, but no audit that arrives later can expose one. */
export function hasPublicPhone(
  audit: Pick<SummaryRow, 'arrivedAsReaudit' | 'previousAuditId'>,
): boolean {
  return audit.arrivedAsReaudit === 1 && audit.previousAuditId !== null;
}

/** Every caller says whether its reader may see the phone. */
export function toSummary(row: SummaryRow, {withPhone}: {withPhone: boolean}): AuditSummary {
  return {
    id: row.id,
    locationId: row.locationId,
    locationName: row.locationName,
    locationType: row.locationType,
    locationDeleted: row.hidden ? true : undefined,
    questionSetVersion: row.questionSetVersion,
    questionSetId: row.questionSetId,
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
    partial: row.partial === 1,
    verdict: JSON.parse(row.verdict) as Verdict,
    points: row.points,
    startedAt: iso(row.startedAt),
    submittedAt: iso(row.submittedAt),
    receivedAt: iso(row.receivedAt),
  };
}
