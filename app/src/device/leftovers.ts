import RNFS, {type ReadDirItem} from 'react-native-fs';

/** An app that a file was shared with may read it some time later. */
const KEPT_FOR_MS = 60 * 60_000;

export const DOWNLOADS = 'downloads';

/** The photo picker's copies on Android, which has one folder for caches and temporary files. */
const PICKER_COPY = /^rn_image_picker_lib_temp_/;
/** iOS names a picked photo by a UUID, and both systems so name a picked document's folder. */
const UUID_NAME = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.\w+)?$/i;

function isLeftover({name}: ReadDirItem): boolean {
  return [PICKER_COPY, UUID_NAME, /\.pdf$/].some(kind => kind.test(name)) || name === DOWNLOADS;
}

function entriesOf(folder: string): Promise<ReadDirItem[]> {
  return RNFS.readDir(folder).catch(() => []);
}

export async function discard(paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => RNFS.unlink(path)));
}

/** The paths of the copies that Android's photo picker has made. */
export async function pickerCopies(): Promise<string[]> {
  const entries = await entriesOf(RNFS.CachesDirectoryPath);
  return entries.filter(({name}) => PICKER_COPY.test(name)).map(({path}) => path);
}

/** Removes old originals, which hold their position, and old reports, which hold phone numbers. */
export async function sweepLeftovers(): Promise<void> {
  for (const folder of new Set([RNFS.CachesDirectoryPath, RNFS.TemporaryDirectoryPath])) {
    const old = (await entriesOf(folder)).filter(
      entry => isLeftover(entry) && Math.abs(Date.now() - Number(entry.mtime)) > KEPT_FOR_MS,
    );
    await discard(old.map(({path}) => path));
  }
}
