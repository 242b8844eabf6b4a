import type {Cache} from '../device/types';

/** The part of a cache whose keys start with `prefix`. It takes no writes once `isOpen` is false. */
export function folderOf(cache: Cache, prefix: string, isOpen = (): boolean => true): Cache {
  return {
    get: key => cache.get(prefix + key).catch(() => undefined),
    set: async (key, value) => (isOpen() ? cache.set(prefix + key, value) : undefined),
    removeByPrefix: start => cache.removeByPrefix(prefix + start).catch(() => undefined),
  };
}
