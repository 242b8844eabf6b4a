import {fromByteArray, toByteArray} from 'base64-js';
import RNFS from 'react-native-fs';
import type {Files} from './types';

/** Bytes cross to and from the native side as base64, so a large file goes in pieces. */
export const PIECE_BYTES = 3 * 1024 * 1024;

function absolute(path: string): string {
  return `${RNFS.DocumentDirectoryPath}/${path}`;
}

async function fileUri(path: string): Promise<string | null> {
  return (await RNFS.exists(absolute(path))) ? encodeURI(`file://${absolute(path)}`) : null;
}

async function remove(path: string): Promise<void> {
  try {
    await RNFS.unlink(absolute(path));
  } catch (error) {
    if (await RNFS.exists(absolute(path))) throw error;
  }
}

/** Writes beside `path` and then renames, so that a kill or a full disk never leaves half a file there. */
async function create(path: string, write: (target: string) => Promise<void>): Promise<void> {
  const target = absolute(path);
  const partial = `${path}.part`;
  await RNFS.mkdir(target.slice(0, target.lastIndexOf('/')));
  try {
    // On iOS, neither a copy nor a move replaces a file.
    await remove(partial);
    await write(absolute(partial));
    await remove(path);
    await RNFS.moveFile(absolute(partial), target);
  } catch (error) {
    await remove(partial);
    throw error;
  }
}

export function writeBase64(path: string, contents: string): Promise<void> {
  return create(path, target => RNFS.writeFile(target, contents, 'base64'));
}

export const files: Files = {
  async uploadPart(path) {
    const uri = await fileUri(path);
    if (uri === null) return null;
    const {size} = await RNFS.stat(absolute(path));
    return {uri, name: 'photo.jpg', type: 'image/jpeg', size};
  },
  displayUri: fileUri,
  async read(path) {
    if (!(await RNFS.exists(absolute(path)))) return null;
    return toByteArray(await RNFS.readFile(absolute(path), 'base64'));
  },
  write: (path, bytes) => writeBase64(path, fromByteArray(bytes)),
  copy: (from, to) => create(to, target => RNFS.copyFile(absolute(from), target)),
  remove,
  async list(folder) {
    if (!(await RNFS.exists(absolute(folder)))) return [];
    const entries = await RNFS.readDir(absolute(folder));
    return entries.filter(entry => entry.isFile()).map(entry => `${folder}/${entry.name}`);
  },
};
