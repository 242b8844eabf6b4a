import {articleSchema, type Article} from '@audit/core';
import {useQuery} from '@tanstack/react-query';
import {useCachedList, type Cached} from './useCachedQuery';

/** The server's articles, or those that ship in the app until it has been reached once. */
export function useArticles(): Cached<Article[]> {
  const server = useCachedList('/articles', articleSchema);
  const builtIn = useQuery({
    queryKey: ['built-in articles'],
    enabled: !server.data,
    staleTime: Infinity,
    queryFn: async () => (await import('@audit/core/articles')).builtInArticles,
  });
  if (server.data) return server;
  return {...server, data: builtIn.data, loading: builtIn.isPending, error: builtIn.error};
}
