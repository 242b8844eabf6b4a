import {setImmediate} from 'node:timers/promises';

/** Reads a page at a time, in order of id, so that a slow download holds no connection and no lock. */
export async function* pagesOf<Row extends {id: string}>(
  read: (afterId: string | undefined) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  for (let page = await read(undefined); page.length > 0; page = await read(page.at(-1)?.id)) {
    yield page;
    // SQLite answers without leaving the event loop, where other requests are waiting.
    await setImmediate();
  }
}
