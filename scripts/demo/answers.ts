import {randomUUID} from 'node:crypto';
import {
  defaultCategoryKeys,
  deriveFollowUps,
  selectCategories,
  type Answer,
  type AnswerValue,
  type AuditSubmission,
  type Category,
  type LocationType,
  type QuestionSet,
  type Spot,
} from '@audit/core';
import type {Visit} from './places';

/** Where a pattern gives neither of these, it gives Yes. */
const LETTERS: Record<string, AnswerValue> = {p: 'partial', n: 'no'};

export function spotsNamed(names: Record<string, string[]> = {}): Spot[] {
  return Object.entries(names).flatMap(([categoryKey, list]) =>
    list.map(name => ({id: randomUUID(), categoryKey, name})),
  );
}

function answersAt(
  category: Category,
  spot: Spot | undefined,
  visit: Visit,
  offset: number,
): Answer[] {
  const {pattern, findings = {}} = visit;
  const given = category.questions.map(({key, critical}, index): Answer => {
    const letter = critical ? 'y' : pattern.charAt((offset + index) % pattern.length);
    const finding = findings[spot ? `${key}@${spot.name}` : key];
    return {
      questionKey: key,
      categoryKey: category.key,
      spotId: spot?.id,
      value: LETTERS[letter] ?? 'yes',
      ...finding,
    };
  });
  const derived = deriveFollowUps(
    category,
    key => given.find(one => one.questionKey === key)?.value,
  );
  return given.map(answer => ({
    ...answer,
    value: derived.get(answer.questionKey)?.value ?? answer.value,
  }));
}

/** A complete survey in which follow-ups agree with their question, and only a finding is a critical barrier. */
export function answersFor(
  set: QuestionSet,
  type: LocationType,
  spots: Spot[],
  visit: Visit,
): Pick<AuditSubmission, 'questionSetVersion' | 'categoryKeys' | 'spots' | 'answers'> {
  const categoryKeys = defaultCategoryKeys(set, type);
  const answers: Answer[] = [];
  for (const category of selectCategories(set, categoryKeys)) {
    const own = spots.filter(({categoryKey}) => categoryKey === category.key);
    for (const spot of own.length > 0 ? own : [undefined])
      answers.push(...answersAt(category, spot, visit, answers.length));
  }
  return {questionSetVersion: set.version, categoryKeys, spots, answers};
}
