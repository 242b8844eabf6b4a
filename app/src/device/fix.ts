import type {PositionResult} from './types';

/** Without a network, a first satellite fix often takes this long. */
export const FIX_TIMEOUT_MS = 30_000;

/** Nobody walks far in this time. */
export const OLDEST_FIX_MS = 5000;

/** The error codes of the W3C Geolocation API, which the phone's library follows. */
export const PERMISSION_DENIED = 1;
export const POSITION_UNAVAILABLE = 2;

interface Coordinates {
  latitude: number;
  longitude: number;
  accuracy: number;
}

/** Stamped with the device's clock, since a fix's own time may come from the satellites. */
export function freshFix({latitude, longitude, accuracy}: Coordinates, ageMs = 0): PositionResult {
  return {
    outcome: 'fix',
    lat: latitude,
    lng: longitude,
    accuracyMetres: accuracy,
    takenAt: Date.now() - ageMs,
  };
}
