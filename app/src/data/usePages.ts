import {pageSchema, type Page} from '@audit/core';
import {useInfiniteQuery, type InfiniteData} from '@tanstack/react-query';
import {useMemo} from 'react';
import {z} from 'zod';
import {useInView} from '@/hooks/useScreenFocus';
import {copySchema, fetchCopy, type Copy, type Variant} from './resource';
import {useReads} from './services';
import {useProgress, type Fetched, type ReadOptions} from './useResource';

interface Paged<Item> extends Variant {
  path: string;
  item: z.ZodType<Item>;
}

export interface Pages<Data> extends Fetched<Data> {
  /** Null on the last page. */
  loadMore: (() => void) | null;
  loadingMore: boolean;
}

/** The pages opened so far as one copy, of the moment of the first. */
export function usePagesCopy<Item>(
  {path, query, item, stored = true}: Paged<Item>,
  {enabled = true, staleMs = 0}: ReadOptions = {},
): Pages<Copy<Page<Item>>> {
  const {queries, account} = useReads();
  const queryKey = [path, 'pages', query ?? {}];
  const pages = useInfiniteQuery({
    queryKey,
    enabled,
    staleTime: staleMs,
    meta: {stores: () => stored, inView: useInView()},
    initialPageParam: null as string | null,
    getNextPageParam: ({data}: Copy<Page<Item>>) => data.nextCursor,
    queryFn: async ({pageParam}) => {
      const schema = pageSchema(item);
      const kept: z.ZodType<InfiniteData<Copy<Page<Item>>>> = z.object({
        pages: z.array(copySchema(schema)).min(1),
        pageParams: z.array(z.unknown()),
      });
      if (stored) await queries.restore(queryKey, kept);
      const call = {path, query: {...query, cursor: pageParam ?? undefined}, schema};
      return queries.asking(queryKey, fetchCopy(account, {load: api => api.request(call)}));
    },
  });
  const opened = pages.data?.pages;
  const data = useMemo(() => {
    if (!opened?.[0]) return undefined;
    const items = opened.flatMap(page => page.data.items);
    return {...opened[0], data: {items, nextCursor: opened.at(-1)?.data.nextCursor ?? null}};
  }, [opened]);
  const {hasNextPage, isFetchingNextPage: loadingMore, fetchNextPage} = pages;
  return {
    ...useProgress(pages, !!data),
    data,
    fetchedAt: data?.fetchedAt,
    loadMore: hasNextPage ? () => void (loadingMore || fetchNextPage()) : null,
    loadingMore,
  };
}

/** A long list, a page at a time. */
export function usePages<Item>(list: Paged<Item>, options?: ReadOptions): Pages<Item[]> {
  const pages = usePagesCopy(list, options);
  return {...pages, data: pages.data?.data.items};
}
