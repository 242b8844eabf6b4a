import type {Answer} from '../schemas/audit';
import type {LocationType} from '../schemas/fields';
import type {Category, QuestionSet} from '../schemas/questionSet';
import {needsFixing} from '../scoring/fixes';
import {answerKey, type Section} from './spots';

export function defaultCategoryKeys(set: QuestionSet, type: LocationType): string[] {
  return set.categories
    .filter(category => category.appliesTo.includes(type))
    .map(category => category.key);
}

/** The chosen categories, in the set's order. */
export function selectCategories(set: QuestionSet, keys: readonly string[]): Category[] {
  return set.categories.filter(category => keys.includes(category.key));
}

/** The `answerKey` of every answer that is missing, in the order of asking. */
export function unansweredKeys(sections: readonly Section[]): string[] {
  const keys: string[] = [];
  for (const {category, spots, valueOf} of sections)
    for (const spot of spots)
      for (const {key} of category.questions)
        if (!valueOf(key, spot?.id)) keys.push(answerKey(key, spot?.id));
  return keys;
}

/** A draft's answer as it is submitted: no empty fields, and a suggestion only where something needs fixing. */
export function submittedAnswer({
  note,
  suggestion,
  photoIds,
  measurement,
  ...answer
}: Answer): Answer {
  return {
    ...answer,
    ...(note?.trim() && {note}),
    ...(suggestion?.trim() && needsFixing(answer.value) && {suggestion}),
    ...(photoIds?.length && {photoIds}),
    ...(measurement !== undefined && answer.value !== 'na' && {measurement}),
  };
}
