import type {Category} from '@audit/core';
import {useTranslation} from 'react-i18next';
import {useLocalize} from '@/i18n/useLanguage';
import type {Difference} from '../saving/ConflictSheet';
import {differencesBetween} from './differences';

const categoriesOf = (set: unknown): Category[] =>
  (set as {categories: Category[]} | undefined)?.categories ?? [];

export function useSetDifferences(): (sets: {before: unknown; after: unknown}) => Difference[] {
  const {t} = useTranslation('admin');
  const localize = useLocalize();
  return ({before, after}) =>
    differencesBetween(categoriesOf(before), categoriesOf(after)).map(
      ({how, category, question}) => ({
        title: question ? `${t(`conflict.${how}`)} · ${localize(category)}` : t(`conflict.${how}`),
        detail: localize(question ?? category) || t('set.untitled'),
      }),
    );
}
