import {createMMKV} from 'react-native-mmkv';
import type {Cache} from './types';

// After damage, fetching again is safer than reading what could be salvaged.
const store = createMMKV({id: 'cache', recoveryStrategy: 'discard-on-error'});

export const cache: Cache = {
  async get(key) {
    const text = store.getString(key);
    return text === undefined ? undefined : (JSON.parse(text) as unknown);
  },
  async set(key, value) {
    store.set(key, JSON.stringify(value));
  },
  async removeByPrefix(prefix) {
    for (const key of store.getAllKeys()) {
      if (key.startsWith(prefix)) store.remove(key);
    }
  },
};

export async function dropCache(): Promise<void> {
  store.clearAll();
  // Only this shrinks the file.
  store.trim();
}
