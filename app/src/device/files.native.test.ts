import {disk, fileSystem} from '../../test/native/fileSystem';
import {files, writeBase64} from './files';

beforeEach(() => {
  disk.wipe();
  jest.restoreAllMocks();
  fileSystem.DocumentDirectoryPath = '/Documents';
});

test('a missing file or folder is an answer, not an error', async () => {
  expect(await files.uploadPart('photos/a.jpg')).toBeNull();
  expect(await files.displayUri('photos/a.jpg')).toBeNull();
  expect(await files.list('photos')).toEqual([]);
  await expect(files.remove('photos/a.jpg')).resolves.toBeUndefined();
});

test('a path follows the documents folder when an update moves it', async () => {
  disk.contents.set('/New Home/photos/a.jpg', 'AAAA');
  fileSystem.DocumentDirectoryPath = '/New Home';
  expect(await files.uploadPart('photos/a.jpg')).toMatchObject({
    uri: 'file:///New%20Home/photos/a.jpg',
    type: 'image/jpeg',
  });
});

test('a copy makes its folder, and replaces an earlier file', async () => {
  await writeBase64('photos/a.jpg', 'AAAA');
  await files.copy('photos/a.jpg', 'other/deep/b.jpg');
  await writeBase64('photos/a.jpg', 'BBBB');
  await files.copy('photos/a.jpg', 'other/deep/b.jpg');
  expect(Object.fromEntries(disk.contents)).toEqual({
    '/Documents/photos/a.jpg': 'BBBB',
    '/Documents/other/deep/b.jpg': 'BBBB',
  });
});

test('copying a missing file rejects', async () => {
  await expect(files.copy('photos/gone.jpg', 'photos/b.jpg')).rejects.toThrow('ENOENT');
});

test('a list holds only the files directly inside', async () => {
  await writeBase64('photos/a.jpg', 'AAAA');
  await writeBase64('photos/deep/b.jpg', 'BBBB');
  expect(await files.list('photos')).toEqual(['photos/a.jpg']);
});

test('a disk that fills mid-write keeps the earlier file and no half of the new one', async () => {
  await writeBase64('photos/a.jpg', 'AAAA');
  jest.spyOn(fileSystem, 'writeFile').mockImplementationOnce(async path => {
    disk.contents.set(path, 'BB');
    throw new Error('ENOSPC');
  });
  await expect(writeBase64('photos/a.jpg', 'BBBB')).rejects.toThrow('ENOSPC');
  expect([...disk.contents]).toEqual([['/Documents/photos/a.jpg', 'AAAA']]);
});

test('a file that cannot be removed is reported', async () => {
  await writeBase64('photos/a.jpg', 'AAAA');
  jest.spyOn(fileSystem, 'unlink').mockRejectedValueOnce(new Error('EACCES'));
  await expect(files.remove('photos/a.jpg')).rejects.toThrow('EACCES');
});
