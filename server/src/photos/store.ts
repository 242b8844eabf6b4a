import {mkdir, readFile, rm, stat, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {Settings} from '../settings';
import {bucketStore} from './bucket';
import type {PhotoStore} from './PhotoStore';

export type {PhotoStore};

export function thumbnailPath(storagePath: string): string {
  return storagePath.replace(/\.jpg$/, '.thumb.jpg');
}

export function filesOf(storagePath: string): string[] {
  return [storagePath, thumbnailPath(storagePath)];
}

export async function holdsFiles(store: PhotoStore, storagePath: string): Promise<boolean> {
  return (await Promise.all(filesOf(storagePath).map(path => store.has(path)))).every(Boolean);
}

export async function removeFiles(store: PhotoStore, storagePath: string): Promise<void> {
  await Promise.all(filesOf(storagePath).map(path => store.remove(path)));
}

export function ifAbsent(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** An empty file, which a copy onto a full disk leaves, counts as none. */
export function folderStore(folder: string): PhotoStore {
  return {
    async put(path, jpeg) {
      const file = join(folder, path);
      await mkdir(dirname(file), {recursive: true, mode: 0o700});
      await writeFile(file, jpeg, {flush: true});
    },
    async get(path) {
      const jpeg = await readFile(join(folder, path)).catch(ifAbsent);
      return jpeg?.length ? jpeg : undefined;
    },
    has: async path => Boolean((await stat(join(folder, path)).catch(ifAbsent))?.size),
    remove: path => rm(join(folder, path), {force: true}),
  };
}

export function photoStoreFor(settings: Settings): PhotoStore {
  return bucketStore(settings) ?? folderStore(settings.DATA_DIR);
}
