import type {Location, NewLocation} from '@audit/core';
import {useMemo} from 'react';
import {useAccount, useDerived} from './services';

export interface DeviceLocation extends Location {
  /** False until the server's receipt. */
  sent: boolean;
}

/** Locations made on this device. A sent one stays until it is released, so that it never drops out of view. */
export function useUnsentLocations(): DeviceLocation[] {
  const {locations, clock, userId} = useAccount();
  const records = useDerived(locations);
  return useMemo(
    () =>
      records.map(({location, queued, receipt}) => ({
        ...location,
        createdBy: userId,
        latestAuditId: null,
        latestAuditAt: null,
        latestScore: null,
        latestCoverage: null,
        latestCriticalBarriers: 0,
        auditCount: 0,
        createdAt: new Date(clock.timeOf(queued)).toISOString(),
        ...receipt,
        sent: !!receipt,
      })),
    [records, clock, userId],
  );
}

interface LocationActions {
  /** Stores and queues the location. Throws a `WorkError` if it could not be stored. */
  createLocation(fields: Omit<NewLocation, 'id'>): NewLocation;
  /** Needs the server. Rejects with an `ApiError`, or a `WorkError` while a draft or unsent audit uses it. */
  deleteLocation(id: string): Promise<void>;
  /** Call with the ids that the stored list of locations now holds, or knows to be deleted. */
  releaseLocations(ids: readonly string[]): void;
}

export function useLocationActions(): LocationActions {
  const account = useAccount();
  return useMemo(
    () => ({
      createLocation: fields => account.createLocation(fields),
      deleteLocation: id => account.deleteLocation(id),
      releaseLocations: ids => account.releaseLocations(ids),
    }),
    [account],
  );
}
