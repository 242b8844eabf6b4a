import {challengeSchema, type Challenge} from '@audit/core';
import {isRefusal} from '@/api';
import {useAction, type Action} from '@/hooks/useAction';
import {challenges} from './content';
import {useReads} from './services';
import {useResource, type Fetched} from './useResource';

export function useChallenges(): Fetched<Challenge[]> {
  return useResource(challenges);
}

/** Needs the server, whose clock decides which audits count. */
export function useJoin(id: string, onJoined: () => void): Action<[]> {
  const {account, queries} = useReads();
  return useAction(async () => {
    const path = `/challenges/${id}/join`;
    const joined = await account.api
      .request({method: 'POST', path, body: {}, schema: challengeSchema})
      .catch((error: unknown) => {
        // It has ended or been deleted, which the list should show.
        if (isRefusal(error)) void queries.refresh(challenges.key);
        throw error;
      });
    queries.amend<Challenge[]>(challenges.key, all =>
      all.map(one => (one.id === id ? joined : one)),
    );
    void queries.refresh(challenges.key);
    onJoined();
  });
}
