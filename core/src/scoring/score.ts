import type {Section, ValueOf} from '../rules/spots';
import type {Coverage} from '../schemas/audit';
import type {LocationType} from '../schemas/fields';
import type {Category} from '../schemas/questionSet';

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
}

/** Pools the answers of all the category's spots. */
export function scoreCategory({category, spots, valueOf}: Section): CategoryResult {
  let [earned, possible, unanswered] = [0, 0, 0];
  for (const spot of spots)
    for (const {key, weight} of category.questions) {
      const value = valueOf(key, spot?.id);
      const tally = tallyAnswer(weight, value);
      earned += tally.earned;
      possible += tally.possible;
      if (!value) unanswered += 1;
    }
  return {category, earned, possible, unanswered, score: divideRounded(earned * 100, possible)};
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
}

/** Scores the selected categories. Unanswered questions are left out, so a draft can be scored too. */
export function scoreAudit(sections: readonly Section[]): AuditScore {
  const categories = sections.map(scoreCategory);
  const categoryScores: AuditScore['categoryScores'] = {};
  let weightedSum = 0;
  let weightSum = 0;
  for (const result of categories) {
    categoryScores[result.category.key] = result.score;
    if (result.score === null) continue;
    weightedSum += hundredths(result.category) * result.score;
    weightSum += hundredths(result.category);
  }
  return {
    categories,
    categoryScores,
    weightedSum,
    weightSum,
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
