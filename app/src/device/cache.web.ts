import {clear, createStore, get, promisifyRequest, set} from 'idb-keyval';
import type {Cache} from './types';

const store = createStore('cache', 'values');

export const cache: Cache = {
  get: key => get<unknown>(key, store),
  set: (key, value) => set(key, value, store),
  removeByPrefix: prefix =>
    store('readwrite', values => {
      values.delete(IDBKeyRange.bound(prefix, `${prefix}\uffff`));
      return promisifyRequest(values.transaction);
    }),
};

export function dropCache(): Promise<void> {
  return clear(store);
}
