import {createMMKV} from 'react-native-mmkv';
import {keychain} from '../../test/native/keychain';
import {cache, dropCache} from './cache';
import {records} from './records';
import {secrets} from './secrets';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

function opened(id: string) {
  const {calls, results} = jest.mocked(createMMKV).mock;
  const index = calls.findIndex(([options]) => options?.id === id);
  return {options: calls[index]?.[0], store: results[index]?.value};
}

describe('records', () => {
  test('a record is stored, listed and removed', () => {
    records.set('draft/1', 'റാമ്പ്');
    expect([records.get('draft/1'), records.keys()]).toEqual(['റാമ്പ്', ['draft/1']]);
    records.remove('draft/1');
    expect([records.get('draft/1'), records.keys()]).toEqual([undefined, []]);
  });

  test('a write that MMKV refuses reaches the caller', () => {
    jest.spyOn(opened('records').store, 'set').mockImplementationOnce(() => {
      throw new Error('Failed to set value for key "draft/1"!');
    });
    expect(() => records.set('draft/1', 'x')).toThrow('Failed to set value');
  });

  test('a damaged file is recovered, not discarded', () => {
    expect(opened('records').options?.recoveryStrategy).toBe('recover-on-error');
  });
});

describe('cache', () => {
  test('removing a prefix spares other keys and every record', async () => {
    records.set('a/draft', 'kept');
    await cache.set('a/locations', [1]);
    await cache.set('b/locations', [{name: 'Clinic'}]);
    await cache.removeByPrefix('a/');
    expect(await cache.get('a/locations')).toBeUndefined();
    expect(await cache.get('b/locations')).toEqual([{name: 'Clinic'}]);
    expect(records.get('a/draft')).toBe('kept');
  });

  test('dropping it frees the space before the call returns, and spares every record', async () => {
    records.set('a/draft', 'kept');
    await cache.set('a/locations', [1]);
    void dropCache();
    expect([opened('cache').store.getAllKeys(), records.get('a/draft')]).toEqual([[], 'kept']);
  });

  test('a refused write rejects instead of throwing', async () => {
    jest.spyOn(opened('cache').store, 'set').mockImplementationOnce(() => {
      throw new Error('Failed to set value');
    });
    await expect(cache.set('key', 1)).rejects.toThrow('Failed to set value');
  });
});

describe('secrets', () => {
  test('each key has its own keychain entry', async () => {
    await secrets.set('a', 'first');
    await secrets.set('b', 'second');
    await secrets.remove('a');
    expect([await secrets.get('a'), await secrets.get('b')]).toEqual([undefined, 'second']);
  });

  test('an entry stays on this phone and asks for no fingerprint', async () => {
    await secrets.set('a', 'token');
    expect(keychain.setGenericPasswordForOptions.mock.lastCall?.[0]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('a write that the keychain answers with false rejects', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);
    await expect(secrets.set('a', 'token')).rejects.toThrow('did not store');
  });

  const failure = (code: string) => Object.assign(new Error(code), {code});

  test('a locked keychain is not mistaken for a sign-out', async () => {
    const locked = failure('E_AUTH_INTERACTION_NOT_ALLOWED');
    keychain.getGenericPasswordForOptions.mockRejectedValueOnce(locked);
    await expect(secrets.get('a')).rejects.toBe(locked);
  });

  test.each(['E_INTERNAL_ERROR', 'E_AUTH_INVALIDATED', 'E_STORAGE_ACCESS_ERROR'])(
    'an entry that fails with %s reads as missing, and the next sign-in replaces it',
    async code => {
      keychain.getGenericPasswordForOptions.mockRejectedValueOnce(failure(code));
      expect(await secrets.get('a')).toBeUndefined();

      keychain.setGenericPasswordForOptions.mockRejectedValueOnce(failure(code));
      keychain.getGenericPasswordForOptions.mockRejectedValueOnce(failure(code));
      await secrets.set('a', code);
      expect(await secrets.get('a')).toBe(code);
    },
  );
});
