import {
  articleSchema,
  challengeSchema,
  managedQuestionSetSchema,
  newsItemSchema,
  type Article,
  type Challenge,
  type ManagedQuestionSet,
  type NewsItem,
} from '@audit/core';
import type {z} from 'zod';
import type {Api} from '../../api';

/** What an admin manages. Each is also its path under /admin/. */
export const KINDS = ['news', 'articles', 'challenges', 'question-sets'] as const;
export type Kind = (typeof KINDS)[number];

export type Item = NewsItem | Article | Challenge | ManagedQuestionSet;

export const SCHEMAS: Record<Kind, z.ZodType<Item>> = {
  news: newsItemSchema,
  articles: articleSchema,
  challenges: challengeSchema,
  'question-sets': managedQuestionSetSchema,
};

/** In a browser the kind comes from the address, which may have been mistyped. */
export function kindOf(params: {kind?: string} | undefined): Kind {
  return KINDS.find(kind => kind === params?.kind) ?? 'news';
}

export function pathOf(kind: Kind, id: string): string {
  return `/admin/${kind}/${encodeURIComponent(id)}`;
}

export function loadItem(api: Api, kind: Kind, id: string): Promise<Item> {
  return api.request({path: pathOf(kind, id), schema: SCHEMAS[kind]});
}

export function isSet(item: Item | undefined): item is ManagedQuestionSet {
  return !!item && 'categories' in item;
}
