import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {disk} from '../../test/native/fileSystem';
import {pickDocument} from './documents';

const BYTES = Buffer.from(Uint8Array.from({length: 3_500_001}, (_, n) => (n * 7) % 251));
const LOCAL_URI = 'file:///My%20Caches/1/picked-document';

beforeEach(() => {
  jest.restoreAllMocks();
  disk.contents.set('/My Caches/1/picked-document', BYTES.toString('base64'));
  jest
    .mocked(pick)
    .mockResolvedValue([{uri: 'content://1', name: 'work.zip', type: null, size: null}] as never);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{status: 'success', sourceUri: 'content://1', localUri: LOCAL_URI}]);
});

test.each(['android', 'ios'] as const)('on %s a large file is read whole', async os => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(os === 'ios' ? BYTES : ''));
  const picked = await pickDocument({types: ['zip']});
  expect(picked).toMatchObject({name: 'work.zip', size: BYTES.length, upload: {uri: LOCAL_URI}});
  expect(BYTES.equals((await picked?.bytes()) ?? Buffer.of())).toBe(true);
});

test('closing the picker is not a failure', async () => {
  jest.mocked(pick).mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  expect(await pickDocument({types: ['zip']})).toBeNull();
});

test('a copy that failed is one, though the library resolves', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([{status: 'error', sourceUri: 'content://1', copyError: 'ENOSPC'}]);
  await expect(pickDocument({types: ['zip']})).rejects.toThrow('ENOSPC');
});
