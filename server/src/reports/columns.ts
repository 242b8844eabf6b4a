import {NEEDS} from '@audit/core';
import type {Column} from './csv';
import type {ReportRow} from './queries';
import {dateWriter} from './selection';
import {verdictText} from './words';

type LocationColumn = Column<ReportRow>;

/** The columns of the CSV, and the properties of the GeoJSON. New ones go last. */
export function locationColumns(
  categoryKeys: string[],
  timeZone: string,
  writePhone: (phone: string) => string,
): LocationColumn[] {
  const writeDate = dateWriter(timeZone);
  return [
    ['id', row => row.id],
    ['name', row => row.name],
    ['type', row => row.type],
    ['address', row => row.address],
    ['lat', row => row.lat],
    ['lng', row => row.lng],
    ['audit_count', row => row.auditCount],
    ['latest_audit_date', row => row.auditedAt && writeDate(row.auditedAt)],
    ['question_set_version', row => row.questionSetVersion],
    ['latest_score', row => row.score],
    ['categories_scored', row => row.scoredCategories],
    ['categories_applicable', row => row.applicableCategories],
    ['critical_barriers', row => row.criticalBarriers],
    ['reauditor_name', row => row.reaudit?.name],
    ['reauditor_phone', ({reaudit}) => reaudit?.phone && writePhone(reaudit.phone)],
    ['previous_audit_date', ({reaudit}) => reaudit && writeDate(reaudit.previousAt)],
    ['previous_score', row => row.reaudit?.previousScore],
    ...categoryKeys.map((key): LocationColumn => [`score_${key}`, row => row.categoryScores[key]]),
    ['latest_partial', row => row.verdict && (row.latestPartial ? 'yes' : 'no')],
    ['verdict', row => row.verdict?.status],
    ['verdict_words', ({verdict}) => verdict && verdictText(verdict)],
    ['standing_barriers', row => row.verdict?.barriers.length],
    ['standing_barrier_keys', row => row.verdict?.barriers.map(one => one.questionKey).join(' ')],
    ['step_free_entrance', ({verdict}) => (verdict?.stepFree ? 'yes' : null)],
    ...NEEDS.flatMap((need): LocationColumn[] => [
      [`${need}_status`, row => row.verdict?.needs[need]?.status],
      [`${need}_score`, row => row.verdict?.needs[need]?.score],
    ]),
  ];
}
