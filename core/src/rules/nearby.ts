import type {LocationType} from '../schemas/fields';

export interface Point {
  lat: number;
  lng: number;
}

export const DUPLICATE_METRES = 30;

const EARTH_RADIUS_METRES = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function metresBetween(a: Point, b: Point): number {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const eastward = Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  const haversine = northward + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * eastward;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export interface Distant<Place> {
  place: Place;
  metres: number;
}

export function nearestFirst<Place extends Point>(
  places: readonly Place[],
  from: Point,
): Distant<Place>[] {
  return places
    .map(place => ({place, metres: metresBetween(from, place)}))
    .sort((a, b) => a.metres - b.metres);
}

/** Places of the same type within 30 m, nearest first. They are grounds for a warning, never a refusal. */
export function likelyDuplicates<Place extends Point & {type: LocationType}>(
  places: readonly Place[],
  candidate: Point & {type: LocationType},
): Distant<Place>[] {
  const close = places.filter(
    place => place.type === candidate.type && metresBetween(candidate, place) <= DUPLICATE_METRES,
  );
  return nearestFirst(close, candidate);
}
