import {likelyDuplicates, type Distant, type Location} from '@audit/core';
import {refreshLocations} from '@/data/Reads';
import {useOnline, useServices} from '@/data/services';
import {useLocations} from '@/data/useLocations';
import type {LocationFields} from '@/features/locations/form/locationForm';

/** A poor link must not hold Save up. */
const PATIENCE_MS = 800;

/** Looks among the newest locations that can be had in a moment, since a teammate may just have added this one. */
export function useDuplicateCheck(): (fields: LocationFields) => Promise<Distant<Location>[]> {
  const services = useServices();
  const online = useOnline();
  const known = useLocations().data ?? [];
  return async fields => {
    const late = new Promise<readonly Location[]>(resolve =>
      setTimeout(resolve, PATIENCE_MS, known),
    );
    return likelyDuplicates(
      online ? await Promise.race([refreshLocations(services), late]) : known,
      fields,
    );
  };
}
