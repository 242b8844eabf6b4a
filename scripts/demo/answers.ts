import {
  defaultCategoryKeys,
  followUpAnswers,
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
  const implied = new Map<string, AnswerValue>();
  const answers: Answer[] = [];
  for (const category of selectCategories(set, categoryKeys)) {
    for (const {key, critical} of category.questions) {
      const letter = critical ? 'y' : pattern.charAt(answers.length % pattern.length);
      const finding = findings[key];
      const value = finding?.value ?? implied.get(key) ?? LETTERS[letter] ?? 'yes';
      answers.push({...finding, questionKey: key, categoryKey: category.key, value});
      for (const [next, answer] of followUpAnswers(category, key, value)) implied.set(next, answer);
    }
  }
  return {questionSetVersion: set.version, categoryKeys, answers};
}
