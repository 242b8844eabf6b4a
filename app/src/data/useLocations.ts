import type {Location} from '@audit/core';
import {useCallback, useEffect, useSyncExternalStore} from 'react';
import {ApiError} from '@/api';
import {useOnReturn} from '@/hooks/useScreenFocus';
import type {IndexState} from './locations/LocationIndex';
import {useDerived, useReads} from './services';
import type {Fetched} from './useResource';

/** The state of the list of locations, which is brought up to date at each visit to the screen. */
export function useLocationIndex(): Omit<Fetched<never>, 'data'> & {state: IndexState} {
  const reads = useReads();
  const {index} = reads;
  const state = useSyncExternalStore(index.changed.subscribe, () => index.state);
  const refetch = useCallback(() => reads.refreshLocations(), [reads]);
  const visit = useCallback(() => void (index.state.refreshing || refetch()), [index, refetch]);
  useEffect(visit, [visit]);
  useOnReturn(visit);
  const {opened, check, refreshing, error} = state;
  const loading = !opened || (!check && (refreshing || !error));
  return {state, error, fetchedAt: check?.fetchedAt, loading, refreshing, refetch};
}

/** Every known location, with this device's unsent locations and audits already counted. */
export function useLocations(): Fetched<Location[]> {
  const {state, ...reading} = useLocationIndex();
  const all = useDerived(useReads().list.listed).all();
  const known = state.opened && (all.length > 0 || state.check !== null);
  return {...reading, data: known ? all : undefined, loading: reading.loading && !known};
}

/** An id that was merged gives the location that was kept. */
export function useLocation(id: string): Fetched<Location> {
  const {state, ...reading} = useLocationIndex();
  const data = useDerived(useReads().list.listed).find(id);
  if (data) return {...reading, data, loading: false};
  return {
    ...reading,
    data,
    loading: reading.loading || reading.refreshing,
    error: reading.error ?? new ApiError('refused', {code: 'not_found'}),
  };
}
