import {standingOf, type Category} from '@audit/core';
import {findingsOf} from '../src/report/facts/findings';
import {surveyed, type Walk} from '../../core/test/surveyed';

/** What stands after these audits, which are a month apart and given oldest first. */
export function foundAfter(categories: readonly Category[], ...walks: Walk[]) {
  const audits = walks.map((walk, month) => ({
    ...surveyed(categories, walk),
    id: `audit ${month}`,
    auditorId: 'asha',
    submittedAt: new Date(2026, month, 15).toISOString(),
    questionSetVersion: 1,
    overallScore: 50,
  }));
  return findingsOf(
    standingOf(audits.reverse(), () => ({categories}), 'hospital'),
    () => false,
  );
}
