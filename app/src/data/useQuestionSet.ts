import {questionSetSchema, type QuestionSet} from '@audit/core';
import {useQuery} from '@tanstack/react-query';
import {getQuestionSet} from '@/api/calls';
import {BUILT_IN_VERSION} from '@/sync/drafts/QuestionSets';
import {ACTIVE_SET_KEY} from './serverCopies';
import {useAccount} from './services';
import {useCachedQuery} from './useCachedQuery';

interface LoadedSet {
  set: QuestionSet | undefined;
  loading: boolean;
  error: Error | null;
  refetch(): void;
}

/** A published set never changes, so any copy will do: the app's own, a draft's, or a cached one. */
export function useQuestionSet(version: number | undefined): LoadedSet {
  const {sets, userId} = useAccount();
  const onDevice = useQuery({
    queryKey: ['set', userId, version],
    enabled: version !== undefined,
    staleTime: Infinity,
    structuralSharing: false,
    initialData: () => (version === undefined ? undefined : sets.peek(version)),
    queryFn: async () => (version === undefined ? null : ((await sets.onDevice(version)) ?? null)),
  });
  const fetched = useCachedQuery({
    key: `/question-sets/${version}`,
    schema: questionSetSchema,
    load: api => api.request(getQuestionSet(version ?? BUILT_IN_VERSION)),
    enabled: onDevice.data === null,
    staleMs: Infinity,
  });
  const set = onDevice.data ?? fetched.data;
  return {
    set,
    loading: !set && (onDevice.isFetching || fetched.loading),
    error: set ? null : (onDevice.error ?? fetched.error),
    refetch: () => void (onDevice.isError ? onDevice.refetch() : fetched.refetch()),
  };
}

/**
 * The newest set this device has seen. It never waits for the server, since old versions are
 * always accepted: until a first reply, it is the one that ships in the app.
 */
export function useActiveQuestionSet(): LoadedSet {
  const active = useCachedQuery({
    key: ACTIVE_SET_KEY,
    schema: questionSetSchema,
    load: api => api.request(getQuestionSet('active')),
    staleMs: 0,
  });
  const builtIn = useQuestionSet(active.data ? undefined : BUILT_IN_VERSION);
  return active.data ? {...builtIn, set: active.data, loading: false, error: null} : builtIn;
}
