import type {QuestionSet} from '@audit/core';
import {useMemo} from 'react';
import {BUILT_IN_VERSION, type SetRef} from '@/sync/drafts/QuestionSets';
import {activeSet, questionSet, setFinder, setsOf, type SetOf} from './questionSets';
import {useAccount} from './services';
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
 * The newest set this device has seen. It never waits for the server, since old versions are
 * always accepted: until a first reply, it is the one that ships in the app.
 */
export function useActiveQuestionSet(): LoadedSet {
  const {data: set, refetch} = useResource(activeSet);
  const builtIn = useQuestionSet(set ? undefined : BUILT_IN_VERSION);
  return set ? {set, loading: false, error: null, refetch} : builtIn;
}
