import {disk, fileSystem} from '../../test/native/fileSystem';
import {sweepLeftovers} from './leftovers';

const UUID = '3F2504E0-4F89-41D3-9A0C-0305E82C3301';

async function leave(paths: string[]): Promise<void> {
  for (const path of paths) {
    await fileSystem.mkdir(path.slice(0, path.lastIndexOf('/')));
    await fileSystem.writeFile(path, 'x');
  }
}

test('old originals, documents and reports go; new ones and the files of other libraries stay', async () => {
  jest.useFakeTimers();
  const foreign = ['/My Caches/image_manager_disk_cache/a', `/Documents/photos/${UUID}.jpg`];
  await leave([
    ...foreign,
    `/My Caches/rn_image_picker_lib_temp_${UUID}.jpg`,
    '/My Caches/Clinic-audit8127.pdf',
    `/My Caches/${UUID}/picked-document`,
    '/My Caches/downloads/work.zip',
    `/tmp/${UUID}.heic`,
    '/tmp/Clinic-audit.pdf',
  ]);
  jest.advanceTimersByTime(2 * 3_600_000);
  await leave(['/tmp/School-audit.pdf']);
  await sweepLeftovers();
  expect([...disk.contents.keys()]).toEqual([...foreign, '/tmp/School-audit.pdf']);
});
