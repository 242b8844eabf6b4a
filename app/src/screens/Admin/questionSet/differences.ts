import type {Category, LocalizedText} from '@audit/core';
import {same} from '../saving/same';

export interface SetDifference {
  how: 'added' | 'removed' | 'edited';
  category: LocalizedText;
  /** Absent where the difference is in the category itself. */
  question?: LocalizedText;
}

/** Pairs the items of two lists by key: the later list's first, then those that it lacks. */
function paired<Item extends {key: string}>(
  before: Item[],
  after: Item[],
): {item: Item; old?: Item; how?: 'added' | 'removed'}[] {
  const earlier = new Map(before.map(item => [item.key, item]));
  const later = new Set(after.map(({key}) => key));
  return [
    ...after.map(item => {
      const old = earlier.get(item.key);
      return old ? {item, old} : {item, how: 'added' as const};
    }),
    ...before.filter(({key}) => !later.has(key)).map(item => ({item, how: 'removed' as const})),
  ];
}

/** What changed from one set to another, by category and question. Their order is not compared. */
export function differencesBetween(before: Category[], after: Category[]): SetDifference[] {
  return paired(before, after).flatMap(({item, old, how: own}): SetDifference[] => {
    const how: SetDifference['how'] = own ?? 'edited';
    const category = item.title;
    if (!old) return [{how, category}];
    const itself = same({...old, questions: []}, {...item, questions: []}) ? [] : [{how, category}];
    const questions = paired(old.questions, item.questions)
      .filter(pair => !same(pair.old, pair.item))
      .map(pair => ({how: pair.how ?? how, category, question: pair.item.text}));
    return [...itself, ...questions];
  });
}
