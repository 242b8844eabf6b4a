import {searchKey, type Location} from '@audit/core';

/** "St. Mary's" is typed without its marks, and "M. G." as "MG". */
function withoutMarks(key: string): string {
  return key.replace(/[\p{P}\p{S}]/gu, '').replace(/\b([a-z]) (?=[a-z]\b)/g, '$1');
}

/** Worked out once for each location, since a search runs at every keystroke. */
const keys = new WeakMap<Location, string>();

function keyOf(location: Location): string {
  let key = keys.get(location);
  if (key === undefined)
    keys.set(location, (key = withoutMarks(searchKey(`${location.name} ${location.address}`))));
  return key;
}

/** Every word typed must be in the name or the address. */
export function findLocations(all: readonly Location[], typed: string): readonly Location[] {
  const words = searchKey(typed)
    .replace(/['‘’`´]/g, '')
    .split(/[ \p{P}\p{S}]/u)
    .filter(Boolean);
  if (words.length === 0) return all;
  return all.filter(location => words.every(word => keyOf(location).includes(word)));
}
