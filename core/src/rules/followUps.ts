import type {AnswerValue} from '../schemas/audit';
import type {Category} from '../schemas/questionSet';

/**
 * The answers on offer for a question's follow-ups, and theirs in turn.
 * After No, each takes its `whenNo`. After Not applicable, none applies. Otherwise nothing is offered.
 */
export function followUpAnswers(
  category: Category,
  questionKey: string,
  value: AnswerValue | null | undefined,
): Map<string, 'no' | 'na'> {
  const offered = new Map<string, 'no' | 'na'>();
  if (value !== 'no' && value !== 'na') return offered;

  // A follow-up comes after the question it depends on, so one pass reaches every level.
  for (const {key, dependsOn} of category.questions) {
    if (!dependsOn) continue;
    const parent =
      dependsOn.questionKey === questionKey ? value : offered.get(dependsOn.questionKey);
    if (parent) offered.set(key, parent === 'no' ? dependsOn.whenNo : 'na');
  }
  return offered;
}
