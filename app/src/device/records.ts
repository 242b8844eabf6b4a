import {createMMKV} from 'react-native-mmkv';
import type {Records} from './types';

// Without this strategy, one damaged byte makes MMKV discard the whole file.
const store = createMMKV({id: 'records', recoveryStrategy: 'recover-on-error'});

export const records: Records = {
  get: key => store.getString(key),
  // MMKV throws when it cannot write.
  set: (key, value) => store.set(key, value),
  remove: key => void store.remove(key),
  keys: () => store.getAllKeys(),
  onExternalChange: () => () => undefined,
};
