import type {Section} from '../rules/spots';
import type {Coverage} from '../schemas/audit';
import type {LocationType} from '../schemas/fields';
import type {Category} from '../schemas/questionSet';
import type {Verdict} from '../schemas/verdict';
import {coverageOf, scoreAudit, type AuditScore} from './score';
import {judge, leftOutOf, verdictOf} from './verdict';

/** Everything that is said of an audit wherever its score is shown. */
export interface Appraisal extends Pick<AuditScore, 'categoryScores' | 'overallScore'> {
  coverage: Coverage;
  criticalBarriers: number;
  /** A category that applies was left out, so the number is not about the whole location. */
  partial: boolean;
  verdict: Verdict;
}

export function appraise(
  all: readonly Category[],
  type: LocationType,
  sections: readonly Section[],
): Appraisal {
  const {categoryScores, overallScore} = scoreAudit(sections);
  const leftOut = leftOutOf(all, type, sections);
  const verdict = verdictOf(judge(sections, leftOut, overallScore));
  return {
    categoryScores,
    overallScore,
    coverage: coverageOf(all, type, categoryScores),
    criticalBarriers: verdict.barriers.length,
    partial: leftOut.length > 0,
    verdict,
  };
}
