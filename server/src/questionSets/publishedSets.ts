import type {Category} from '@audit/core';
import {LruMap} from 'toad-cache';
import {epochsBegun} from '../db/epochs';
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

async function load(db: Database, id: string, version: number): Promise<PublishedSet> {
  const row = await db
    .selectFrom('questionSets')
    .select('categories')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const categories = JSON.parse(row.categories) as Category[];
  const categoryOf = new Map(
    categories.flatMap(category => category.questions.map(({key}) => [key, category.key] as const)),
  );
  return {id, version, categories, categoryOf};
}

/**
 * A published set never changes, so each process may keep the ones in use. A restore can take one
 * away under a running server, so in each new epoch the database is asked whether it is still there.
 */
export function cachePublishedSets(own: Database): PublishedSets {
  const cache = new LruMap<{set: PublishedSet; epochs: number}>(32);

  async function find(
    db: Database,
    by: 'id' | 'draftId' | 'version',
    name: string | number,
  ): Promise<PublishedSet | undefined> {
    const [held, epochs] = [cache.get(name), epochsBegun(own)];
    if (held?.epochs === epochs) return held.set;
    const row = await db
      .selectFrom('questionSets')
      .select(['id', 'version'])
      .where(by, '=', name)
      .$if(by === 'draftId', query => query.where('predatesDraftIds', '=', 0))
      .executeTakeFirst();
    if (!row?.version) return undefined;
    const same = held?.set.id === row.id && held.set.version === row.version;
    const set = same ? held.set : await load(db, row.id, row.version);
    for (const key of [set.id, set.version]) cache.set(key, {set, epochs});
    return set;
  }

  return {
    get: (version, db = own) => find(db, 'version', version),
    byId: async (id, db = own) => (await find(db, 'id', id)) ?? find(db, 'draftId', id),
  };
}
