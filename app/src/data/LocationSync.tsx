import {useLocationIndex} from './useLocations';

/** Keeps every location on the device from sign-in on, so the map works offline before its first visit. */
export function LocationSync(): null {
  useLocationIndex();
  return null;
}
