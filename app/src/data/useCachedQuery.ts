import {pageSchema} from '@audit/core';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {z} from 'zod';
import {isRefusal, type Api} from '@/api';
import {cachePrefix, keepCopy, liveKey, storedKey, type Copy} from './serverCopies';
import {useAccount, useServices} from './services';

interface Options {
  enabled?: boolean;
  /** How long a reply counts as fresh when a screen opens. Infinity is for what never changes. */
  staleMs?: number;
}

interface CachedQuery<Data> extends Options {
  key: string;
  /** Checks the stored copy, which an older release may have written. */
  schema: z.ZodType<Data>;
  load(api: Api): Promise<Data>;
}

export interface Cached<Data> {
  data: Data | undefined;
  /** When `data` came from the server, in milliseconds. */
  fetchedAt: number | undefined;
  /** There is nothing to show yet. */
  loading: boolean;
  refreshing: boolean;
  /** The last fetch failed. With `data`, that is an older copy: say how old. */
  error: Error | null;
  refetch(): Promise<void>;
}

const FRESH_MS = 30_000;

/** Shows the account's stored copy at once, and replaces it only with a reply that parsed as ours. */
export function useCachedQuery<Data>(query: CachedQuery<Data>): Cached<Data> {
  const {key, schema, load, enabled = true, staleMs = FRESH_MS} = query;
  const {cache, engine} = useServices();
  const account = useAccount();
  const {userId} = account;
  const client = useQueryClient();

  const stored = useQuery({
    queryKey: storedKey(userId, key),
    enabled,
    staleTime: Infinity,
    queryFn: async (): Promise<Copy<Data> | null> => {
      const value = await cache.get(cachePrefix(userId) + key);
      const newer = client.getQueryData<Copy<Data> | null>(storedKey(userId, key));
      if (newer !== undefined) return newer;
      return z.object({data: schema, fetchedAt: z.number()}).safeParse(value).data ?? null;
    },
  });

  const live = useQuery({
    queryKey: liveKey(userId, key),
    enabled,
    staleTime: staleMs === Infinity ? 'static' : staleMs,
    queryFn: async ({signal}): Promise<null> => {
      const keep = (copy: Copy<Data> | null): void => {
        // A reply that was overtaken, or that outlived its session, is not kept.
        if (!signal.aborted && engine.session?.account === account)
          keepCopy({client, cache}, userId, key, copy);
      };
      try {
        keep({data: await load(account.api), fetchedAt: Date.now()});
        return null;
      } catch (error) {
        if (isRefusal(error)) keep(null);
        throw error;
      }
    },
  });

  const {refetch} = live;
  return {
    data: stored.data?.data,
    fetchedAt: stored.data?.fetchedAt,
    loading: enabled && !stored.data && (stored.isPending || !live.isError || live.isFetching),
    refreshing: live.isFetching,
    error: live.error,
    refetch: useCallback(async () => void (await refetch()), [refetch]),
  };
}

export function useCachedGet<Data>(
  path: string,
  schema: z.ZodType<Data>,
  options?: Options,
): Cached<Data> {
  return useCachedQuery({key: path, schema, load: api => api.request({path, schema}), ...options});
}

/** Every page of a list. */
export function useCachedList<Item>(
  path: string,
  item: z.ZodType<Item>,
  options?: Options,
): Cached<Item[]> {
  return useCachedQuery({
    key: path,
    schema: z.array(item),
    load: async api => (await api.pages({path, schema: pageSchema(item)})).items,
    ...options,
  });
}

/** Fetches everything on screen again, after a change made through `useApi`. */
export function useRefreshReads(): () => Promise<void> {
  const client = useQueryClient();
  return useCallback(() => client.invalidateQueries({queryKey: ['server']}), [client]);
}
