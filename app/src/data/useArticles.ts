import type {Article} from '@audit/core';
import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {articles} from './content';
import type {Copy} from './resource';
import {useReads} from './services';
import {useResource, type Fetched, type ReadOptions} from './useResource';

/** The server's articles, or those that ship in the app until it has been reached once. */
export function useArticles(options?: ReadOptions): Fetched<Article[]> {
  const server = useResource(articles, options);
  const builtIn = useQuery({
    queryKey: ['built-in articles'],
    enabled: !server.data,
    staleTime: 'static',
    queryFn: async () => (await import('@audit/core/articles')).builtInArticles,
  });
  if (server.data) return server;
  return {...server, data: builtIn.data, loading: builtIn.isPending, error: builtIn.error};
}

const idsOf = ({data}: Copy<Article[]>): string[] => data.map(({id}) => id);

/** False for an article that is known to be deleted. It makes no request of its own. */
export function useHasArticle(): (id: string) => boolean {
  const {queries} = useReads();
  const ids = useQuery({...queries.options(articles), enabled: false, select: idsOf}).data;
  return useCallback(id => !ids || ids.includes(id), [ids]);
}
