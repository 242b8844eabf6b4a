import type {QuestionSet} from '@audit/core';
import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {BUILT_IN_VERSION, type SetRef} from '@/sync/drafts/QuestionSets';
import {activeSet, questionSet, setFinder, setsOf, type SetOf} from './questionSets';
import {briefly} from './Routine';
import {useAccount, useReads} from './services';
import {useEvery, useResource, type Fetched} from './useResource';

interface LoadedSet extends Pick<Fetched<never>, 'loading' | 'error' | 'refetch'> {
  set: QuestionSet | undefined;
}

/** Pass the id wherever there is one: a restored server can give a number to another set. */
export function useQuestionSet(version: number | undefined, id?: string): LoadedSet {
  const ref = version === undefined ? undefined : {questionSetVersion: version, questionSetId: id};
  const {sets} = useAccount();
  const inMemory = ref && sets.peek(ref);
  const {data, ...reading} = useEvery(ref && !inMemory ? [questionSet(ref)] : []);
  return {...reading, set: inMemory ?? data?.[0]};
}

/** The question set of each of these audits, once all are on the device. */
export function useSetsOf(audits: readonly SetRef[]): Fetched<SetOf> {
  const {data: sets, ...reading} = useEvery(setsOf(audits));
  return {...reading, data: useMemo(() => sets && setFinder(sets), [sets])};
}

/**
 * The newest set this device has seen. Old versions are always accepted, so the one that ships in
 * the app stands in, but only if none is stored and the server has had a moment to answer.
 */
export function useActiveQuestionSet(): LoadedSet {
  const {queries} = useReads();
  const {data: set, refetch} = useResource(activeSet);
  const {data: waited} = useQuery({
    queryKey: ['wait for the active set'],
    enabled: !set,
    staleTime: 'static',
    gcTime: 0,
    queryFn: async () => {
      if (!(await queries.held(activeSet))) await briefly(queries.fetch(activeSet));
      return true;
    },
  });
  // The query's own result may reach this hook a moment after the wait has ended.
  const standsIn = waited && !set && !queries.client.getQueryData(activeSet.key);
  const builtIn = useQuestionSet(standsIn ? BUILT_IN_VERSION : undefined);
  return standsIn ? builtIn : {set, loading: !set, error: null, refetch};
}
