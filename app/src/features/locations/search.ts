import {searchKey, type Location, type LocationType} from '@audit/core';

/** Worked out once for each location, since a search runs at every keystroke. */
const keys = new WeakMap<Location, string>();

function keyOf(location: Location): string {
  let key = keys.get(location);
  if (key === undefined)
    keys.set(location, (key = searchKey(`${location.name} ${location.address}`)));
  return key;
}

/** Every word typed must be in the name or the address. No types means all types. */
export function findLocations(
  all: readonly Location[],
  typed: string,
  types: readonly LocationType[],
): Location[] {
  const words = searchKey(typed).split(/[ ,]/).filter(Boolean);
  return all.filter(
    location =>
      (types.length === 0 || types.includes(location.type)) &&
      words.every(word => keyOf(location).includes(word)),
  );
}
