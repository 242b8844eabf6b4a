import {LOCATION_TYPES} from '@audit/core';
import {useFormContext} from 'react-hook-form';
import type {Place} from './place';
import {categoryValues, questionValues} from './setForm';

interface Rearrange {
  /** Changes a copy of one of the form's lists, which then takes its place. */
  change<Result>(list: string, how: (items: unknown[]) => Result): Result;
  addCategory(): Place;
  addQuestion(category: number): Place;
}

export function useRearrange(): Rearrange {
  const {getValues, setValue} = useFormContext();
  const change: Rearrange['change'] = (list, how) => {
    const items = [...(getValues(list) as unknown[])];
    const result = how(items);
    setValue(list, items, {shouldDirty: true});
    return result;
  };
  const append = (list: string, item: unknown): number =>
    change(list, items => items.push(item)) - 1;
  return {
    change,
    addCategory: () => ({
      category: append('categories', categoryValues({appliesTo: [...LOCATION_TYPES]})),
    }),
    addQuestion: category => ({
      category,
      question: append(`categories.${category}.questions`, questionValues()),
    }),
  };
}
