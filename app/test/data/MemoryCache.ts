import type {Cache} from '../../src/device/types';

/** Holds JSON text, as a phone's cache does. */
export class MemoryCache implements Cache {
  readonly stored = new Map<string, string>();
  full = false;
  /** The length of each value written. */
  writes: number[] = [];

  get = async (key: string) => JSON.parse(this.stored.get(key) ?? 'null') ?? undefined;

  set = async (key: string, value: unknown) => {
    if (this.full) throw new Error('Full');
    const text = JSON.stringify(value);
    this.stored.set(key, text);
    this.writes.push(text.length);
  };

  removeByPrefix = async (prefix: string) => {
    for (const key of this.stored.keys()) if (key.startsWith(prefix)) this.stored.delete(key);
  };

  text() {
    return [...this.stored.values()].join();
  }
}
