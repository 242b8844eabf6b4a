import type {AnswerValue, Spot} from '../schemas/audit';
import type {Category} from '../schemas/questionSet';

/** Names one answer of an audit. With no spot it is the question's own key. */
export function answerKey(questionKey: string, spotId?: string): string {
  return spotId ? `${questionKey}@${spotId}` : questionKey;
}

export function splitAnswerKey(key: string): {questionKey: string; spotId?: string} {
  const [questionKey = key, spotId] = key.split('@');
  return spotId ? {questionKey, spotId} : {questionKey};
}

/** Looks up the answer to a question at a spot; null or undefined while it has none. */
export type ValueOf = (questionKey: string, spotId?: string) => AnswerValue | null | undefined;

export interface Answered {
  questionKey: string;
  spotId?: string;
  value: AnswerValue | null;
}

export function valuesOf(answers: readonly Answered[]): ValueOf {
  const bySpot = new Map<string | undefined, Map<string, AnswerValue | null>>();
  for (const {questionKey, spotId, value} of answers)
    bySpot.set(spotId, (bySpot.get(spotId) ?? new Map()).set(questionKey, value));
  return (questionKey, spotId) => bySpot.get(spotId)?.get(questionKey);
}

/** One category as one audit answered it. Scores, verdicts and fixes are all worked out from these. */
export interface Section {
  category: Category;
  /** Never empty: `undefined` is the one unnamed spot of a category that lists none. */
  spots: readonly (Spot | undefined)[];
  valueOf: ValueOf;
}

export function sectionOf(category: Category, valueOf: ValueOf, spots: readonly Spot[]): Section {
  const own = spots.filter(({categoryKey}) => categoryKey === category.key);
  return {category, spots: own.length > 0 ? own : [undefined], valueOf};
}

export interface AuditAnswers {
  categoryKeys: readonly string[];
  spots?: readonly Spot[];
  answers: readonly Answered[];
}

/** An audit's sections, in the order of its own question set. */
export function sectionsOf(
  set: {categories: readonly Category[]},
  {categoryKeys, spots = [], answers}: AuditAnswers,
): Section[] {
  const valueOf = valuesOf(answers);
  return set.categories
    .filter(({key}) => categoryKeys.includes(key))
    .map(category => sectionOf(category, valueOf, spots));
}

/** Where `own[index]` is among another audit's spots, or -1. An unnamed spot matches the other's first. */
export function matchSpot(own: Section['spots'], index: number, other: Section['spots']): number {
  if (!own[0] || !other[0]) return index === 0 ? 0 : -1;
  return other.findIndex(spot => spot?.id === own[index]?.id);
}
