import {locationSchema, type Location, type LocationEdit, type NewLocation} from '@audit/core';
import {useMemo} from 'react';
import type {Reads} from './Reads';
import {useAccount, useDerived, useReads} from './services';

/** All but the first need the server, and reject with an `ApiError`. */
interface LocationActions {
  /** Stores and queues the location. Throws a `WorkError` if it could not be stored. */
  createLocation(fields: Omit<NewLocation, 'id'>): NewLocation;
  editLocation(id: string, change: LocationEdit): Promise<Location>;
  /** Resolves to the location that was kept. */
  mergeLocation(id: string, intoId: string): Promise<Location>;
  /** Rejects with a `WorkError` while a draft or an unsent audit uses it. */
  deleteLocation(id: string): Promise<void>;
}

function actionsOf(reads: Reads): LocationActions {
  const {account, index} = reads;
  // A refusal too is a reason to refresh: it means that the location is not as it was shown.
  const refreshing = <Result>(task: Promise<Result>): Promise<Result> =>
    task.finally(() => void reads.refreshAfterSending());
  const send = (method: 'PATCH' | 'POST', path: string, body: unknown): Promise<Location> =>
    refreshing(account.api.request({method, path, body, schema: locationSchema}));

  return {
    createLocation: fields => account.createLocation(fields),
    async editLocation(id, change) {
      const edited = await send('PATCH', `/locations/${id}`, change);
      index.amend({items: [edited]});
      return edited;
    },
    async mergeLocation(id, intoId) {
      const kept = await send('POST', `/admin/locations/${id}/merge`, {intoId});
      index.amend({items: [kept], deletedIds: [id], merged: [{id, intoId: kept.id}]});
      return kept;
    },
    async deleteLocation(id) {
      await refreshing(account.deleteLocation(id));
      index.amend({deletedIds: [id]});
    },
  };
}

export function useLocationActions(): LocationActions {
  const reads = useReads();
  return useMemo(() => actionsOf(reads), [reads]);
}

/** True for a location that was made on this device, until the server has it. */
export function useUnsent(locationId: string): boolean {
  const own = useDerived(useAccount().locations);
  return own.some(({id, server}) => id === locationId && server !== 'has');
}
