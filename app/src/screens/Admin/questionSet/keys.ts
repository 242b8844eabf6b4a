import {inheritedBy} from './setValues';

/** How a question starts, and the words between those that name its subject. */
const FILLERS = new Set(
  'a an and are at be by can do does for has have in is it of on or that the there this to with'.split(
    ' ',
  ),
);

interface Keyed {
  key: string;
  questions?: Keyed[];
}

export function keysIn(items: Keyed[]): string[] {
  return items.flatMap(({key, questions = []}) => [key.trim(), ...keysIn(questions)]);
}

/**
 * A key made of the English words, such as `prayer_room.doorway_wide_enough`. Audits are compared
 * by key, so it is never one in `taken`, nor one of version 1's.
 */
export function keyFor(english: string, taken: string[], categoryKey = ''): string {
  const plain = english
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
  const words = (plain.match(/[a-z0-9]+/g) ?? []).filter(word => !FILLERS.has(word));
  const own = words.slice(0, 4).join('_').slice(0, 36) || 'item';
  const stem = categoryKey ? `${categoryKey.slice(0, 36)}.${own}` : own;
  const isFree = (key: string): boolean =>
    !taken.includes(key) && !inheritedBy(key).effort && !(key in Object.prototype);
  let key = stem;
  for (let number = 2; !isFree(key); number++) key = `${stem}_${number}`;
  return key;
}
