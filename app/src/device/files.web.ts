import {blobStore} from './blobStore';
import type {Files} from './types';

/** An object URL holds its blob until it is revoked, so each path gets only one. */
const objectUrls = new Map<string, string>();

export const files: Files = {
  uploadPart: async path => (await blobStore.read(path)) ?? null,
  async displayUri(path) {
    const blob = await blobStore.read(path);
    if (!blob) return null;
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, url);
    return url;
  },
  async read(path) {
    const blob = await blobStore.read(path);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  write: (path, bytes) => blobStore.write(path, new Blob([bytes as Uint8Array<ArrayBuffer>])),
  async copy(from, to) {
    const blob = await blobStore.read(from);
    if (!blob) throw new Error(`There is no file at ${from}`);
    await blobStore.write(to, blob);
  },
  async remove(path) {
    await blobStore.remove(path);
    const url = objectUrls.get(path);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(path);
  },
  async list(folder) {
    const prefix = `${folder}/`;
    const paths = await blobStore.pathsUnder(prefix);
    return paths.filter(path => !path.includes('/', prefix.length));
  },
};
