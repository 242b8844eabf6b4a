import type {AnswerValue, Coverage} from '../schemas/audit';
import type {LocationType} from '../schemas/fields';
import type {Category} from '../schemas/questionSet';

/** Looks up the answer to a question; null or undefined while it has none. */
export type ValueOf = (questionKey: string) => AnswerValue | null | undefined;

export function valuesOf(
  answers: readonly {questionKey: string; value: AnswerValue | null}[],
): ValueOf {
  const values = new Map(answers.map(answer => [answer.questionKey, answer.value]));
  return key => values.get(key);
}

/** Whole and half points only, which floating point holds exactly. */
export interface Tally {
  earned: number;
  possible: number;
}

const SHARE = {yes: 1, partial: 0.5, no: 0} as const;

export function tallyAnswer(weight: number, value: ReturnType<ValueOf>): Tally {
  return !value || value === 'na'
    ? {earned: 0, possible: 0}
    : {earned: weight * SHARE[value], possible: weight};
}

/** Rounds halves up, without the error of dividing first: 11.5 ÷ 20 × 100 gives 57.499…. */
export function divideRounded(dividend: number, divisor: number): number | null {
  return divisor === 0 ? null : Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export interface CategoryResult extends Tally {
  category: Category;
  score: number | null;
  unanswered: number;
  criticalBarriers: number;
}

export function scoreCategory(category: Category, valueOf: ValueOf): CategoryResult {
  const totals = {earned: 0, possible: 0, unanswered: 0, criticalBarriers: 0};
  for (const question of category.questions) {
    const value = valueOf(question.key);
    const {earned, possible} = tallyAnswer(question.weight, value);
    totals.earned += earned;
    totals.possible += possible;
    if (!value) totals.unanswered += 1;
    if (value === 'no' && question.critical) totals.criticalBarriers += 1;
  }
  return {category, ...totals, score: divideRounded(totals.earned * 100, totals.possible)};
}

/** A category weight has at most two decimals, so in hundredths it is an integer. */
export function hundredths(category: Category): number {
  return Math.round(category.weight * 100);
}

export interface AuditScore {
  categories: CategoryResult[];
  categoryScores: Record<string, number | null>;
  /** The two sums whose quotient is the overall score, with weights in hundredths. */
  weightedSum: number;
  weightSum: number;
  overallScore: number | null;
  criticalBarriers: number;
}

/** Scores the selected categories. Unanswered questions are left out, so a draft can be scored too. */
export function scoreAudit(selected: readonly Category[], valueOf: ValueOf): AuditScore {
  const categories = selected.map(category => scoreCategory(category, valueOf));
  const categoryScores: AuditScore['categoryScores'] = {};
  let weightedSum = 0;
  let weightSum = 0;
  let criticalBarriers = 0;
  for (const result of categories) {
    categoryScores[result.category.key] = result.score;
    criticalBarriers += result.criticalBarriers;
    if (result.score === null) continue;
    weightedSum += hundredths(result.category) * result.score;
    weightSum += hundredths(result.category);
  }
  return {
    categories,
    categoryScores,
    weightedSum,
    weightSum,
    criticalBarriers,
    overallScore: divideRounded(weightedSum, weightSum),
  };
}

/** A category applies when the set says so for this type of location, or when the auditor added it. */
export function coverageOf(
  all: readonly Category[],
  type: LocationType,
  categoryScores: AuditScore['categoryScores'],
): Coverage {
  const applicable = all.filter(
    category => category.appliesTo.includes(type) || category.key in categoryScores,
  );
  return {
    scored: applicable.filter(category => typeof categoryScores[category.key] === 'number').length,
    applicable: applicable.length,
  };
}

export type ScoreBand = 'red' | 'amber' | 'green' | 'grey';

export function bandOf(score: number | null): ScoreBand {
  if (score === null) return 'grey';
  if (score < 50) return 'red';
  return score < 80 ? 'amber' : 'green';
}
