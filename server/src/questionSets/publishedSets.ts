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
  /** Inside a transaction, pass it as `db`: SQLite has one connection. */
  get(version: number, db?: Database): Promise<PublishedSet | undefined>;
  /**
   * A restore from a backup can free a version number for another set, but never an id.
   * The id that a set had as a copy finds it too.
   */
  byId(id: string, db?: Database): Promise<PublishedSet | undefined>;
}

/** The active set is the one published last, unless that was only offered. */
export async function activeVersion(db: Database): Promise<number> {
  const {version} = await db
    .selectFrom('questionSets')
    .select(({fn}) => fn.max('version').$notNull().as('version'))
    .where('offered', '=', 0)
    .executeTakeFirstOrThrow();
  return version;
}

/** A published set never changes, so each process may keep the ones in use. */
export function cachePublishedSets(own: Database): PublishedSets {
  const cache = new LruMap<PublishedSet>(32);

  async function load(
    db: Database,
    by: 'id' | 'draftId' | 'version',
    name: string | number,
  ): Promise<PublishedSet | undefined> {
    const row = await db
      .selectFrom('questionSets')
      .select(['id', 'version', 'categories'])
      .where(by, '=', name)
      .$if(by === 'draftId', query => query.where('predatesDraftIds', '=', 0))
      .executeTakeFirst();
    if (!row?.version) return undefined;
    const categories = JSON.parse(row.categories) as Category[];
    const categoryOf = new Map(
      categories.flatMap(category =>
        category.questions.map(({key}) => [key, category.key] as const),
      ),
    );
    const set = {id: row.id, version: row.version, categories, categoryOf};
    cache.set(set.id, set);
    cache.set(set.version, set);
    return set;
  }

  return {
    get: async (version, db = own) => cache.get(version) ?? load(db, 'version', version),
    byId: async (id, db = own) =>
      cache.get(id) ?? (await load(db, 'id', id)) ?? load(db, 'draftId', id),
  };
}
