import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Secrets} from './types';

async function store(key: string, value: string): Promise<void> {
  const stored = await setGenericPassword(key, value, {
    service: key,
    // Readable while a send finishes behind a locked screen, and never restored to another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!stored) throw new Error('The keychain did not store the value');
}

export const secrets: Secrets = {
  async get(key) {
    const entry = await getGenericPassword({service: key}).catch((error: {code?: string}) => {
      // Only a locked iPhone opens later by itself. Any other failure, such as a key that Android's
      // keystore has lost, reads as no entry, so that sign-in is offered.
      if (error.code === ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED) throw error;
      return undefined;
    });
    return entry ? entry.password : undefined;
  },
  async set(key, value) {
    await store(key, value).catch(async (error: unknown) => {
      // A key that cannot decrypt may not encrypt either. Removing its entry makes way for a new key.
      if (await secrets.get(key)) throw error;
      await secrets.remove(key);
      await store(key, value);
    });
  },
  async remove(key) {
    await resetGenericPassword({service: key});
  },
};
