import Share from 'react-native-share';
import {disk, fileSystem} from '../../test/native/fileSystem';
import {offerDownload} from './download';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const bytes = Uint8Array.from({length: 3_500_001}, (_, n) => (n * 7) % 256);
const report = {name: 'report.pdf', type: 'application/pdf', bytes: bytes.buffer};

beforeEach(() => {
  disk.wipe();
  jest.restoreAllMocks();
  jest.mocked(Share.open).mockClear();
});

test('a large file reaches the share sheet whole, from the cache folder', async () => {
  await offerDownload(report);
  expect(disk.contents.get('/My Caches/downloads/report.pdf')).toBe(
    Buffer.from(bytes).toString('base64'),
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///My%20Caches/downloads/report.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('earlier files, which hold phone numbers, are cleared by the next', async () => {
  const unlink = jest.spyOn(fileSystem, 'unlink').mockResolvedValue();
  await offerDownload(report);
  expect(unlink).not.toHaveBeenCalled();
  await offerDownload(report);
  expect(unlink).toHaveBeenCalledWith('/My Caches/downloads');
});

test('a file that could not be written is reported, and not shared', async () => {
  jest.spyOn(fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
  await expect(offerDownload(report)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});
