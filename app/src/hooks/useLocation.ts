import {locationSchema, type Location} from '@audit/core';
import {useCachedGet, useUnsentLocations, type Cached} from './data';

export function useLocation(id: string): Cached<Location> {
  const own = useUnsentLocations().find(location => location.id === id);
  const server = useCachedGet(`/locations/${id}`, locationSchema, {enabled: !own});
  return own ? {...server, data: own} : server;
}
