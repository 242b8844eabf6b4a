import {setImmediate} from 'node:timers/promises';
import type {Database} from './tables';
import {write, type Writer} from './write';

const MAX_BATCH = 64;

interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Gathers the calls that are waiting when the write lock is won, so that they share one
 * transaction and one flush to disk. `store` answers each item in order; an Error refuses it alone.
 * No call is answered before the commit.
 */
export function groupCommit<Item, Result>(
  writer: Writer,
  store: (trx: Database, change: number, items: Item[]) => Promise<(Result | Error)[]>,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let draining = false;

  async function commitBatch(): Promise<void> {
    let batch: Waiting<Item, Result>[] = [];
    try {
      const results = await write(writer, (trx, change) => {
        batch = queue.splice(0, MAX_BATCH);
        return store(
          trx,
          change,
          batch.map(({item}) => item),
        );
      });
      results.forEach((result, index) =>
        result instanceof Error ? batch[index]?.reject(result) : batch[index]?.resolve(result),
      );
    } catch (error) {
      // With no batch taken, the database could not be reached, which fails everyone waiting.
      for (const {reject} of batch.length > 0 ? batch : queue.splice(0)) reject(error);
    }
  }

  async function drain(): Promise<void> {
    draining = true;
    while (queue.length > 0) {
      // Lets requests join for as long as each turn of the event loop brings more.
      for (let seen = 0; seen < queue.length && queue.length < MAX_BATCH; await setImmediate()) {
        seen = queue.length;
      }
      await commitBatch();
    }
    draining = false;
  }

  return item =>
    new Promise((resolve, reject) => {
      queue.push({item, resolve, reject});
      if (!draining) void drain();
    });
}
