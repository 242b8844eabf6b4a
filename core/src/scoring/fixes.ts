import {NEEDS, type Category, type Need, type Question} from '../schemas/questionSet';
import {divideRounded, hundredths, scoreAudit, tallyAnswer, type ValueOf} from './score';

export interface Fix {
  category: Category;
  question: Question;
  value: 'no' | 'partial';
  /** A critical question answered No. */
  critical: boolean;
  /** What the overall score would rise by if this answer alone became Yes. */
  gain: number;
  /** The gain before any rounding, in proportion only. It orders fixes of equal gain. */
  pull: number;
}

export function needsFixing(value: ReturnType<ValueOf>): value is Fix['value'] {
  return value === 'no' || value === 'partial';
}

/** The No and Partial answers: critical barriers first, then by the points each would win. */
export function rankFixes(selected: readonly Category[], valueOf: ValueOf): Fix[] {
  const {categories, weightedSum, weightSum, overallScore} = scoreAudit(selected, valueOf);
  const fixes: Fix[] = [];
  for (const {category, earned, possible, score} of categories) {
    for (const question of category.questions) {
      const value = valueOf(question.key);
      if (!needsFixing(value)) continue;
      const missing = question.weight - tallyAnswer(question.weight, value).earned;
      const rise = (divideRounded((earned + missing) * 100, possible) ?? 0) - (score ?? 0);
      const fixedOverall = divideRounded(weightedSum + hundredths(category) * rise, weightSum);
      fixes.push({
        category,
        question,
        value,
        critical: value === 'no' && question.critical === true,
        gain: (fixedOverall ?? 0) - (overallScore ?? 0),
        pull: (category.weight * missing) / possible,
      });
    }
  }
  return fixes.sort(
    (a, b) => Number(b.critical) - Number(a.critical) || b.gain - a.gain || b.pull - a.pull,
  );
}

export function fixesByNeed(fixes: readonly Fix[]): {need: Need; fixes: Fix[]}[] {
  return NEEDS.map(need => ({
    need,
    fixes: fixes.filter(fix => fix.question.needs?.includes(need)),
  }));
}
