import type {Location} from '@audit/core';
import {useQuery} from '@tanstack/react-query';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {LocationIndex, type IndexState} from './LocationIndex';
import {newestReceipt, overlay, uncounted} from './overlay';
import type {Account} from '@/sync/Account';
import {useDeviceAudits, type AuditRow} from './useAudits';
import {useOutbox} from '@/features/outbox/useOutbox';
import {useUnsentLocations} from './useUnsentLocations';
import type {Cached} from './useCachedQuery';
import {cachePrefix, liveKey} from './serverCopies';
import {useAccount, useServices} from './services';

const indexes = new WeakMap<Account, LocationIndex>();

/** Read at the moment of a request, which may come before the render that follows a receipt. */
export function receiptsUpTo(account: Account): number {
  return newestReceipt(account.submitted.get().flatMap(audit => audit.receipt ?? []));
}

/** Keeps the index up to date for as long as it is mounted. */
export function useLocationIndex(): Omit<Cached<never>, 'data'> & {state: IndexState} {
  const account = useAccount();
  const {cache, engine} = useServices();
  const index =
    indexes.get(account) ?? new LocationIndex(cache, `${cachePrefix(account.userId)}locations/`);
  indexes.set(account, index);
  const state = useSyncExternalStore(index.changed.subscribe, () => index.state);

  const {isFetching, error, refetch} = useQuery({
    queryKey: liveKey(account.userId, '/locations'),
    queryFn: async (): Promise<null> => {
      const sent = account.locations.get().flatMap(({receipt}) => receipt?.id ?? []);
      const stored = await index.refresh(account.api.request, receiptsUpTo(account));
      if (stored && engine.session?.account === account) account.releaseLocations(sent);
      return null;
    },
  });
  return {
    state,
    error,
    fetchedAt: state.check?.at,
    loading: !state.opened || (!state.check && !error),
    refreshing: isFetching,
    refetch: useCallback(async () => void (await refetch({cancelRefetch: false})), [refetch]),
  };
}

/** This device's audits, newest first, without those that the server refused. */
export function useStandingAudits(): AuditRow[] {
  const audits = useDeviceAudits();
  const refused = useOutbox()
    .items.flatMap(({id, state}) => (state === 'attention' ? id : []))
    .join();
  return useMemo(
    () => audits.filter(({id, receivedAt}) => receivedAt !== null || !refused.includes(id)),
    [audits, refused],
  );
}

/** Every known location, with this device's unsent locations and audits already counted. */
export function useLocations(): Cached<Location[]> {
  const {state, ...read} = useLocationIndex();
  const own = useUnsentLocations();
  const audits = useStandingAudits();
  const counted = state.check?.receiptsUpTo ?? 0;
  const all = useMemo(
    () => overlay(state.byId, own, uncounted(audits, counted)),
    [state.byId, own, audits, counted],
  );
  const known = state.opened && (all.length > 0 || state.check !== null);
  return {...read, data: known ? all : undefined, loading: read.loading && !known};
}
