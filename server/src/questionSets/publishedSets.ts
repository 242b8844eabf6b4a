import type {Category} from '@audit/core';
import {LruMap} from 'toad-cache';
import type {Database} from '../db/tables';

export interface PublishedSet {
  id: string;
  version: number;
  categories: Category[];
  /** The key of each question's category. */
  categoryOf: Map<string, string>;
}

export interface PublishedSets {
  get(version: number): Promise<PublishedSet | undefined>;
}

/** The active set is the one published last. */
export async function activeVersion(db: Database): Promise<number> {
  const {version} = await db
    .selectFrom('questionSets')
    .select(({fn}) => fn.max('version').$notNull().as('version'))
    .executeTakeFirstOrThrow();
  return version;
}

/** A published set never changes, so each process may keep the ones in use. */
export function cachePublishedSets(db: Database): PublishedSets {
  const cache = new LruMap<PublishedSet>(16);

  async function load(version: number): Promise<PublishedSet | undefined> {
    const row = await db
      .selectFrom('questionSets')
      .select(['id', 'categories'])
      .where('version', '=', version)
      .executeTakeFirst();
    if (!row) return undefined;
    const categories = JSON.parse(row.categories) as Category[];
    const categoryOf = new Map(
      categories.flatMap(category =>
        category.questions.map(({key}) => [key, category.key] as const),
      ),
    );
    const set = {id: row.id, version, categories, categoryOf};
    cache.set(version, set);
    return set;
  }

  return {get: async version => cache.get(version) ?? load(version)};
}
