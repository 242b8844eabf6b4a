import type {Records} from './types';

const PREFIX = 'record:';

export const records: Records = {
  ownQuota: true,
  get: key => localStorage.getItem(PREFIX + key) ?? undefined,
  set: (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: key => localStorage.removeItem(PREFIX + key),
  keys: () =>
    Object.keys(localStorage)
      .filter(name => name.startsWith(PREFIX))
      .map(name => name.slice(PREFIX.length)),
  onExternalChange(listener) {
    const relay = ({key}: StorageEvent): void => {
      if (key?.startsWith(PREFIX)) listener(key.slice(PREFIX.length));
    };
    window.addEventListener('storage', relay);
    return () => window.removeEventListener('storage', relay);
  },
};
