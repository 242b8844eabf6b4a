import {useQuery} from '@tanstack/react-query';
import type {Api} from '@/api';
import type {Read} from '@/components/Loaded';
import {useApi} from '@/data/services';

/** Reads from the server once, and never from a stored copy: saving an old copy would undo newer edits. */
export function useFreshRead<Data>(
  key: unknown[],
  load: (api: Api) => Promise<Data>,
  enabled = true,
): Read<Data> {
  const api = useApi();
  const {data, isFetching, error, refetch} = useQuery({
    queryKey: ['admin', ...key],
    queryFn: () => load(api),
    enabled,
    gcTime: 0,
    staleTime: Infinity,
  });
  return {data, loading: isFetching, error, refetch};
}
