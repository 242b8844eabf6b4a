import type {z} from 'zod';
import {getting, type Resource} from './resource';
import {useResource, type Reading, type ReadOptions} from './useResource';

export {useRefreshReads} from './useResource';

export function useCachedQuery<Data>(
  query: Omit<Resource<Data>, 'key'> & ReadOptions & {key: string},
): Reading<Data> {
  return useResource({...query, key: [query.key]}, query);
}

export function useCachedGet<Data>(
  path: string,
  schema: z.ZodType<Data>,
  options?: ReadOptions,
): Reading<Data> {
  return useResource(getting(path, schema), options);
}
