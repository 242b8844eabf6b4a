import {
  defaultCategoryKeys,
  deriveFollowUps,
  selectCategories,
  type Answer,
  type AnswerValue,
  type AuditSubmission,
  type LocationType,
} from '@audit/core';
import {builtInQuestionSet as set} from '@audit/core/content';
import type {Visit} from './places';

/** Where a pattern gives neither of these, it gives Yes. */
const LETTERS: Record<string, AnswerValue> = {p: 'partial', n: 'no'};

/** A complete survey in which follow-ups agree with their question, and only a finding is a critical barrier. */
export function answersFor(
  type: LocationType,
  {pattern, findings = {}}: Visit,
): Pick<AuditSubmission, 'questionSetVersion' | 'categoryKeys' | 'answers'> {
  const categoryKeys = defaultCategoryKeys(set, type);
  const given = new Map<string, AnswerValue>();
  const answers: Answer[] = [];
  for (const category of selectCategories(set, categoryKeys)) {
    for (const {key, critical} of category.questions) {
      const letter = critical ? 'y' : pattern.charAt(answers.length % pattern.length);
      const finding = findings[key];
      const derived = deriveFollowUps(category, other => given.get(other)).get(key);
      const value = finding?.value ?? derived?.value ?? LETTERS[letter] ?? 'yes';
      answers.push({...finding, questionKey: key, categoryKey: category.key, value});
      given.set(key, value);
    }
  }
  return {questionSetVersion: set.version, categoryKeys, answers};
}
