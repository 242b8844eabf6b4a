import {setImmediate} from 'node:timers/promises';

interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Gathers calls that arrive together, or while a batch is running, so that they share one
 * transaction and one flush to disk. `run` answers each item in order; an Error refuses it alone.
 */
export function batched<Item, Result>(
  maxSize: number,
  run: (items: Item[]) => Promise<(Result | Error)[]>,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let draining = false;

  async function drain(): Promise<void> {
    draining = true;
    while (queue.length > 0) {
      await setImmediate();
      const batch = queue.splice(0, maxSize);
      try {
        const results = await run(batch.map(({item}) => item));
        results.forEach((result, index) =>
          result instanceof Error ? batch[index]?.reject(result) : batch[index]?.resolve(result),
        );
      } catch (error) {
        for (const {reject} of batch) reject(error);
      }
    }
    draining = false;
  }

  return item =>
    new Promise((resolve, reject) => {
      queue.push({item, resolve, reject});
      if (!draining) void drain();
    });
}
