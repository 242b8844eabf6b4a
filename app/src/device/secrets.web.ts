import type {Secrets} from './types';

const PREFIX = 'secret:';

/** A browser has no keychain. Local storage is private to this origin, and all its tabs share it. */
export const secrets: Secrets = {
  get: async key => localStorage.getItem(PREFIX + key) ?? undefined,
  set: async (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: async key => localStorage.removeItem(PREFIX + key),
};
