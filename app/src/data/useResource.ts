import {useQueries, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useInView, useOnReturn} from '@/hooks/useScreenFocus';
import type {Copy, Resource} from './resource';
import {useReads} from './services';

export interface Fetched<Data> {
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

export interface ReadOptions {
  enabled?: boolean;
  /** How long a reply counts as fresh. By default, each visit to a screen asks again. */
  staleMs?: number;
}

type Progress = Pick<
  UseQueryResult,
  'isFetching' | 'isPending' | 'isEnabled' | 'isStale' | 'error'
> & {refetch(options: {cancelRefetch: boolean}): Promise<unknown>};

/** A query's progress. It is fetched again, if stale, whenever its screen comes back into view. */
export function useProgress(
  query: Progress,
  shows: boolean,
): Omit<Fetched<never>, 'data' | 'fetchedAt'> {
  const {isFetching, isPending, isEnabled, error, refetch: fetchAgain} = query;
  const refetch = useCallback(
    async () => void (await fetchAgain({cancelRefetch: false})),
    [fetchAgain],
  );
  useOnReturn(() => {
    if (isEnabled && (query.isStale || error)) void refetch();
  });
  return {
    loading: isEnabled && !shows && (isFetching || (isPending && !error)),
    refreshing: isFetching,
    error,
    refetch,
  };
}

/** With the moment that the copy was asked for, which `overlay` needs. */
export function useCopy<Data>(
  resource: Resource<Data>,
  {enabled = true, staleMs = 0}: ReadOptions = {},
): Fetched<Copy<Data>> {
  const {queries} = useReads();
  const options = queries.options(resource);
  const meta = {...options.meta, inView: useInView()};
  const query = useQuery({...options, meta, enabled, staleTime: staleMs});
  const {data} = query;
  return {...useProgress(query, !!data), data, fetchedAt: data?.fetchedAt};
}

/** Shows the account's stored copy at once, and replaces it only with a reply that parsed as ours. */
export function useResource<Data>(resource: Resource<Data>, options?: ReadOptions): Fetched<Data> {
  const reading = useCopy(resource, options);
  return {...reading, data: reading.data?.data};
}

function together<Data>(queries: UseQueryResult<Copy<Data>>[]): Fetched<Data[]> {
  const data = queries.flatMap(query => query.data ?? []).map(copy => copy.data);
  const lacking = queries.filter(query => !query.data);
  const loading = lacking.some(({isFetching, error}) => isFetching || !error);
  return {
    data: lacking.length === 0 ? data : undefined,
    fetchedAt: undefined,
    loading,
    refreshing: loading,
    error: lacking.find(({error}) => error)?.error ?? null,
    refetch: async () => void (await Promise.all(lacking.map(({refetch}) => refetch()))),
  };
}

/** Several resources that are fetched once. There is no data until all of them are there. */
export function useEvery<Data>(resources: readonly Resource<Data>[]): Fetched<Data[]> {
  const {queries} = useReads();
  return useQueries({
    queries: resources.map(resource => ({
      ...queries.options(resource),
      staleTime: 'static' as const,
    })),
    combine: together<Data>,
  });
}

/** Fetches everything on screen again: for a pull, or after a change made through `useApi`. Never rejects. */
export function useRefreshReads(): () => Promise<void> {
  const reads = useReads();
  return useCallback(() => reads.refreshAll(), [reads]);
}
