import type {Location} from '@audit/core';
import {useMemo} from 'react';
import {ApiError} from '@/api';
import type {Cached} from './useCachedQuery';
import {useLocations} from './useLocations';

export function useLocation(id: string): Cached<Location> {
  const {data: all, ...read} = useLocations();
  const data = useMemo(() => all?.find(location => location.id === id), [all, id]);
  if (data) return {...read, data};
  return {
    ...read,
    data,
    loading: read.loading || read.refreshing,
    error: read.error ?? new ApiError('refused', {code: 'not_found'}),
  };
}
