import {
  articleSchema,
  challengeSchema,
  newsItemSchema,
  questionSetSummarySchema,
} from '@audit/core';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {usePages, type Pages} from '@/data/usePages';
import {useFormat} from '@/i18n/useFormat';
import {useLocalize} from '@/i18n/useLanguage';
import type {Kind} from './kinds';
import {setTitle} from './questionSet/setTitle';

export interface Entry {
  id: string;
  title: string;
  detail: string;
}

const PATHS: Record<Kind, string> = {
  news: '/content/news',
  articles: '/articles',
  challenges: '/challenges',
  'question-sets': '/admin/question-sets',
};

const itemSchema = z.union([
  newsItemSchema,
  articleSchema,
  challengeSchema,
  questionSetSummarySchema,
]);

export const ROWS_AT_A_TIME = 50;

/** The rows of a kind's list. */
export function useEntries(kind: Kind): Pages<Entry[]> {
  const {t} = useTranslation('admin');
  const localize = useLocalize();
  const {date} = useFormat();
  const list = usePages({
    path: PATHS[kind],
    query: {limit: 2 * ROWS_AT_A_TIME},
    item: itemSchema,
    stored: false,
  });

  const detailOf = (item: z.infer<typeof itemSchema>): string => {
    if ('publishedAt' in item) return date(item.publishedAt);
    if ('startsAt' in item) return `${date(item.startsAt)} – ${date(item.endsAt)}`;
    const updated = t('updated', {date: date(item.updatedAt)});
    return 'status' in item
      ? `${t('set.questions', {count: item.questionCount})} · ${updated}`
      : updated;
  };
  const data = list.data?.map(item => ({
    id: item.id,
    title: 'status' in item ? setTitle(t, item) : localize(item.title),
    detail: detailOf(item),
  }));
  return {...list, data};
}
