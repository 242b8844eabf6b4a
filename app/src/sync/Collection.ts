import type {Records} from '../device/types';
import {Signal} from './Signal';
import type {Shape} from './stored/shape';
import {WorkError} from './WorkError';

export interface Change<Value> {
  id: string;
  before: Value | undefined;
  after: Value | undefined;
}

export interface Unreadable {
  key: string;
  text: string;
}

/** The stored records of one kind, with a parsed copy in memory. */
export class Collection<Value> {
  readonly changed = new Signal<Change<Value>>();
  private readonly texts = new Map<string, string>();
  private readonly values = new Map<string, Value>();
  private readonly records: Records;
  private readonly prefix: string;
  private readonly shape: Shape<Value>;
  private closed = false;
  /** The record whose write is under way. A full store makes room in the middle of a write. */
  writing: string | undefined;

  constructor(records: Records, prefix: string, shape: Shape<Value>) {
    this.records = records;
    this.prefix = prefix;
    this.shape = shape;
  }

  /** Takes note of a key, if it is one of this collection's. */
  notice(key: string): void {
    if (key.startsWith(this.prefix)) this.read(key.slice(this.prefix.length));
  }

  peek(id: string): Value | undefined {
    return this.values.get(id);
  }

  all(): Value[] {
    return [...this.values.values()];
  }

  ids(): string[] {
    return [...this.values.keys()];
  }

  /** Asks the store itself, since another tab may have written a moment ago. Every write starts here. */
  read(id: string): Value | undefined {
    const text = this.records.get(this.prefix + id);
    if (text !== this.texts.get(id)) this.remember(id, text, this.shape.decode(text));
    return this.values.get(id);
  }

  /** Throws a `WorkError` if the value was not stored. */
  put(id: string, value: Value): void {
    if (this.closed) throw new WorkError('gone');
    const damaged = this.values.has(id) ? undefined : this.texts.get(id);
    if (damaged !== undefined)
      this.store(this.freeIdBeside(id), `unreadable:${damaged}`, undefined);
    this.store(id, this.shape.encode(value), value);
  }

  /**
   * For what the server said, which can be asked again. If storage refuses it, it holds in memory,
   * so that a full device can still finish sending and win its space back.
   */
  note(id: string, value: Value): void {
    try {
      this.put(id, value);
    } catch (error) {
      const text = this.texts.get(id);
      if (this.closed || (text !== undefined && !this.values.has(id))) throw error;
      this.remember(id, text, value);
    }
  }

  /** Throws once closed, as `put` does, so that nobody goes on to remove the record's files. */
  remove(id: string): void {
    if (this.closed) throw new WorkError('gone');
    this.records.remove(this.prefix + id);
    this.remember(id, undefined, undefined);
  }

  unreadable(): Unreadable[] {
    return [...this.texts]
      .filter(([id]) => !this.values.has(id))
      .map(([id, text]) => ({key: this.prefix + id, text}));
  }

  /** A reply that arrives after sign-out or deletion must not write. */
  close(): void {
    this.closed = true;
  }

  private freeIdBeside(id: string): string {
    let beside = `${id}~`;
    while (this.texts.has(beside)) beside += '~';
    return beside;
  }

  private store(id: string, text: string, value: Value | undefined): void {
    const outer = this.writing;
    try {
      this.writing = id;
      this.records.set(this.prefix + id, text);
    } catch (cause) {
      throw new WorkError('storage_full', cause);
    } finally {
      this.writing = outer;
    }
    this.remember(id, text, value);
  }

  private remember(id: string, text: string | undefined, after: Value | undefined): void {
    const before = this.values.get(id);
    if (text === undefined) this.texts.delete(id);
    else this.texts.set(id, text);
    if (after === undefined) this.values.delete(id);
    else this.values.set(id, after);
    this.changed.emit({id, before, after});
  }
}
