import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Secrets} from './types';

export const secrets: Secrets = {
  async get(key) {
    const entry = await getGenericPassword({service: key});
    return entry ? entry.password : undefined;
  },
  async set(key, value) {
    const stored = await setGenericPassword(key, value, {
      service: key,
      // Readable while a send finishes behind a locked screen, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain did not store the value');
  },
  async remove(key) {
    await resetGenericPassword({service: key});
  },
};
