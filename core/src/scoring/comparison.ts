import type {AnswerValue} from '../schemas/audit';
import type {Category, Question} from '../schemas/questionSet';
import {scoreAudit, tallyAnswer, type AuditScore, type ValueOf} from './score';

export interface AnswerChange {
  question: Question;
  before: AnswerValue;
  after: AnswerValue;
}

export interface Comparison {
  improved: AnswerChange[];
  worsened: AnswerChange[];
  /** The categories that both audits scored. */
  categories: {category: Category; before: number; after: number}[];
}

/**
 * Matches by key, so the audits may use different versions of the question set. The earlier
 * scores are taken as they were stored, never worked out again. Not applicable compares with nothing.
 */
export function compareAudits(
  earlier: {valueOf: ValueOf; categoryScores: AuditScore['categoryScores']},
  selected: readonly Category[],
  valueOf: ValueOf,
): Comparison {
  const comparison: Comparison = {improved: [], worsened: [], categories: []};
  for (const {category, score} of scoreAudit(selected, valueOf).categories) {
    const earlierScore = earlier.categoryScores[category.key];
    if (typeof earlierScore === 'number' && score !== null) {
      comparison.categories.push({category, before: earlierScore, after: score});
    }
    for (const question of category.questions) {
      const before = earlier.valueOf(question.key);
      const after = valueOf(question.key);
      if (!before || !after || before === after || before === 'na' || after === 'na') continue;
      const better = tallyAnswer(1, after).earned > tallyAnswer(1, before).earned;
      comparison[better ? 'improved' : 'worsened'].push({question, before, after});
    }
  }
  return comparison;
}
