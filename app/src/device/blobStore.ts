import {createStore, del, get, promisifyRequest, set, type UseStore} from 'idb-keyval';

const TABLE = 'blobs';
const relaxed = createStore('files', TABLE);

/** By default, a browser reports a write as done before it has reached the disk. */
const durable: UseStore = (mode, work) =>
  relaxed('readonly', ({transaction: {db}}) =>
    work(db.transaction(TABLE, mode, {durability: 'strict'}).objectStore(TABLE)),
  );

/** The browser's documents folder: blobs by path, in IndexedDB. */
export const blobStore = {
  read: (path: string): Promise<Blob | undefined> => get<Blob>(path, relaxed),
  write: (path: string, blob: Blob): Promise<void> => set(path, blob, durable),
  remove: (path: string): Promise<void> => del(path, relaxed),
  pathsUnder: (prefix: string): Promise<string[]> =>
    relaxed('readonly', async blobs => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return (await promisifyRequest(blobs.getAllKeys(range))).map(String);
    }),
};
