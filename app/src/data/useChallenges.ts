import {challengeSchema, type Challenge} from '@audit/core';
import {useApi} from './services';
import {useCachedList, useRefreshReads, type Cached} from './useCachedQuery';
import {useAction, type Action} from '@/hooks/useAction';

/** The last to end comes first. */
export function useChallenges(): Cached<Challenge[]> {
  return useCachedList('/challenges', challengeSchema);
}

/** Needs the server, whose clock decides which audits count. */
export function useJoin(id: string, onJoined: () => void): Action<[]> {
  const api = useApi();
  const refresh = useRefreshReads();
  return useAction(async () => {
    const path = `/challenges/${id}/join`;
    await api.request({method: 'POST', path, body: {}, schema: challengeSchema});
    await refresh();
    onJoined();
  });
}
