import {experimental_createQueryPersister} from '@tanstack/query-persist-client-core';
import {hashKey, QueryClient, type Query, type QueryKey} from '@tanstack/react-query';
import type {z} from 'zod';
import {isRefusal} from '../api/ApiError';
import type {Cache} from '../device/types';
import type {Account} from '../sync/Account';
import {copySchema, fetchCopy, type Copy, type Resource} from './resource';

interface Options<Value> {
  queryKey: QueryKey;
  queryFn(): Promise<Value>;
  meta: {stores(value: Value): boolean};
  gcTime?: number;
}

/** A hook says in `meta.inView` whether its screen is in front. One that does not say counts as in view. */
function isInView({observers}: Query): boolean {
  return observers.some(({options}) => (options.meta?.inView as () => boolean)?.() ?? true);
}

export function createClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The link's state is only a hint, so a request is always tried.
      queries: {networkMode: 'always', retry: false, refetchOnWindowFocus: false},
      mutations: {networkMode: 'always'},
    },
  });
}

/** An account's queries. Each shows its stored copy while it asks the server, and stores the reply. */
export class Queries {
  readonly client = createClient();
  private readonly account: Account;
  private readonly cache: Cache;
  /** Copies that came from the cache or went to it, which need no second write. */
  private readonly written = new WeakSet<object>();
  private readonly persister: ReturnType<typeof experimental_createQueryPersister<unknown>>;

  constructor(account: Account, cache: Cache) {
    this.account = account;
    this.cache = cache;
    this.persister = experimental_createQueryPersister<unknown>({
      prefix: 'query',
      maxAge: Infinity,
      storage: {getItem: cache.get, setItem: cache.set, removeItem: cache.removeByPrefix},
      serialize: query => query,
      deserialize: stored => stored as never,
    });
    this.client.getQueryCache().subscribe(event => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      const query = event.query as Query;
      // A full cache costs only offline reading.
      if (!this.written.has(query.state.data as object)) this.store(query).catch(() => undefined);
    });
  }

  options<Data>(resource: Resource<Data>): Options<Copy<Data>> {
    const {key, schema, stored = true, resident} = resource;
    return {
      queryKey: key,
      meta: {stores: ({data}) => (typeof stored === 'function' ? stored(data) : stored)},
      ...(resident && {gcTime: Infinity}),
      queryFn: async () => {
        const held = await this.restore(key, stored ? copySchema(schema) : undefined);
        if (held && resource.isCurrent?.(held.data)) return held;
        return this.asking(key, fetchCopy(this.account, resource));
      },
    };
  }

  /** Gives a query its stored copy, if it has nothing yet. The copy counts as stale. */
  async restore<Value>(key: QueryKey, schema?: z.ZodType<Value>): Promise<Value | undefined> {
    const inMemory = (): Value | undefined => this.client.getQueryData<Value>(key);
    if (inMemory() || !schema) return inMemory();
    const {data} = schema.safeParse(await this.persister.retrieveQuery(hashKey(key)));
    if (data) this.written.add(data);
    if (data && !inMemory()) this.find(key)?.setState({data, status: 'success', dataUpdatedAt: 1});
    return inMemory() ?? data;
  }

  /** What the server refuses to show, the device stops showing too. */
  async asking<Reply>(key: QueryKey, reply: Promise<Reply>): Promise<Reply> {
    try {
      return await reply;
    } catch (error) {
      if (isRefusal(error)) await this.drop(key);
      throw error;
    }
  }

  /** The copy on the device, with no request. */
  held<Data>({key, schema}: Resource<Data>): Promise<Copy<Data> | undefined> {
    return this.restore(key, copySchema(schema));
  }

  /** Rejects if the server was needed and did not answer. */
  fetch<Data>(resource: Resource<Data>): Promise<Copy<Data>> {
    return this.client.fetchQuery(this.options(resource));
  }

  /** The server's copy, or failing that the device's. Rejects if there is neither. */
  async read<Data>(resource: Resource<Data>): Promise<Copy<Data>> {
    try {
      return await this.fetch(resource);
    } catch (error) {
      const held = await this.held(resource);
      if (!held) throw error;
      return held;
    }
  }

  /** Resolves only once a current copy is stored. */
  async keep<Data>(resource: Resource<Data>): Promise<Copy<Data>> {
    const copy = await this.fetch(resource);
    const query = this.find(resource.key);
    if (query) await this.store(query);
    return copy;
  }

  /** Applies a change that the server has confirmed, so that it shows even if the next fetch fails. */
  amend<Data>(key: QueryKey, change: (data: Data) => Data): void {
    this.client.setQueryData<Copy<Data>>(key, copy => copy && {...copy, data: change(copy.data)});
  }

  /** The copies in memory whose keys start with `key`. */
  copies<Data>(key: QueryKey): [QueryKey, Copy<Data>][] {
    const all = this.client.getQueriesData<Copy<Data>>({queryKey: key});
    return all.filter((entry): entry is [QueryKey, Copy<Data>] => entry[1] !== undefined);
  }

  /**
   * Marks the queries whose keys start with `key` as stale, and fetches those in view. The others
   * wait for the next visit to their screen. Never rejects.
   */
  async refresh(key: QueryKey = []): Promise<void> {
    const refreshOne = async (query: Query): Promise<void> => {
      if (query.state.data && query.isStatic()) return;
      // TanStack would take a first fetch for the refresh, though it began before the change.
      if (query.isActive() && !query.state.data) await query.promise?.catch(() => undefined);
      query.invalidate();
      if (query.isActive() && isInView(query)) await query.fetch(undefined, {cancelRefetch: true});
    };
    await Promise.allSettled(this.client.getQueryCache().findAll({queryKey: key}).map(refreshOne));
  }

  async drop(key: QueryKey): Promise<void> {
    this.find(key)?.setState({data: undefined, status: 'pending', dataUpdatedAt: 0});
    await this.cache.removeByPrefix(`query-${hashKey(key)}`).catch(() => undefined);
  }

  private find(key: QueryKey): Query | undefined {
    return this.client.getQueryCache().get(hashKey(key));
  }

  private async store(query: Query): Promise<void> {
    const {stores} = (query.meta ?? {}) as Partial<Options<unknown>['meta']>;
    const {data} = query.state;
    if (!data || !stores?.(data)) return;
    await this.persister.persistQuery(query);
    this.written.add(data);
  }
}
