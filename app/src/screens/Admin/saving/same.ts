import {hashKey} from '@tanstack/react-query';

/** Equal as JSON, in any order of keys. */
export function same(a: unknown, b: unknown): boolean {
  return hashKey([a]) === hashKey([b]);
}
