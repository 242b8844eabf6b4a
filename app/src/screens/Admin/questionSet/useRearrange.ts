import {LOCATION_TYPES} from '@audit/core';
import {useFormContext} from 'react-hook-form';
import {listOf, type Place} from './place';
import {categoryValues, questionValues, type QuestionValues} from './setValues';

interface Rearrange {
  addCategory(): Place;
  addQuestion(category: number): Place;
  move(place: Place, step: number): void;
  remove(place: Place): void;
  /** The positions of the questions that follow up on this key. */
  followUpsOf(category: number, key: string): number[];
  /** Points them at another key, or with an empty one makes them questions of their own. */
  relink(category: number, from: string, to: string): void;
}

export function useRearrange(): Rearrange {
  const {getValues, setValue} = useFormContext();
  /** Changes a copy of one of the form's lists, which then takes its place. */
  function change<Result>(list: string, how: (items: unknown[]) => Result): Result {
    const items = [...(getValues(list) as unknown[])];
    const result = how(items);
    setValue(list, items, {shouldDirty: true});
    return result;
  }
  const append = (list: string, item: unknown): number =>
    change(list, items => items.push(item)) - 1;
  const questionsOf = (category: number): string => `categories.${category}.questions`;
  const followUpsOf: Rearrange['followUpsOf'] = (category, key) =>
    (getValues(questionsOf(category)) as QuestionValues[]).flatMap(({dependsOn}, index) =>
      key && dependsOn.questionKey === key ? index : [],
    );

  return {
    followUpsOf,
    addCategory: () => ({
      category: append('categories', categoryValues({appliesTo: [...LOCATION_TYPES]})),
    }),
    addQuestion: category => ({
      category,
      question: append(questionsOf(category), questionValues()),
    }),
    move(place, step) {
      const {list, index} = listOf(place);
      change(list, items => items.splice(index + step, 0, ...items.splice(index, 1)));
    },
    remove(place) {
      const {list, index} = listOf(place);
      change(list, items => items.splice(index, 1));
    },
    relink(category, from, to) {
      for (const index of followUpsOf(category, from))
        setValue(`${questionsOf(category)}.${index}.dependsOn.questionKey`, to, {
          shouldDirty: true,
        });
    },
  };
}
