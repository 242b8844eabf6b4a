import type {AnswerValue} from '../schemas/audit';
import type {Category, Question} from '../schemas/questionSet';

export interface Derived {
  value: 'no' | 'na';
  /** The nearest question above it that the auditor answered. */
  because: Question;
}

/**
 * The follow-ups of one spot that are not asked, and what they count as. Under a No each takes its
 * `whenNo`, and under Not applicable none applies. What was entered on them is ignored.
 */
export function deriveFollowUps(
  category: Category,
  entered: (questionKey: string) => AnswerValue | null | undefined,
): Map<string, Derived> {
  const derived = new Map<string, Derived>();
  const closed = new Map<string, Derived>();
  // A follow-up comes after the question it depends on, so one pass reaches every level.
  for (const question of category.questions) {
    const {key, dependsOn} = question;
    const parent = dependsOn && closed.get(dependsOn.questionKey);
    if (parent) {
      const value = parent.value === 'no' ? dependsOn.whenNo : 'na';
      derived.set(key, {value, because: parent.because});
    }
    const value = derived.get(key)?.value ?? entered(key);
    if (value === 'no' || value === 'na')
      closed.set(key, {value, because: parent?.because ?? question});
  }
  return derived;
}

/** A No, with every follow-up below it; or any other question, alone. */
export interface Family {
  head: Question;
  followUps: Question[];
}

/** One spot's questions, grouped so that a missing thing counts once. */
export function familiesOf(
  category: Category,
  valueOf: (questionKey: string) => AnswerValue | null | undefined,
): Family[] {
  const families: Family[] = [];
  const missing = new Map<string, Family>();
  for (const question of category.questions) {
    const above = question.dependsOn && missing.get(question.dependsOn.questionKey);
    const family = above ?? {head: question, followUps: []};
    if (above) above.followUps.push(question);
    else families.push(family);
    if (above || valueOf(question.key) === 'no') missing.set(question.key, family);
  }
  return families;
}
