import {locationPageSchema, locationSchema, type Location, type LocationPage} from '@audit/core';
import {z} from 'zod';
import type {Request} from '../api';
import type {Cache} from '../device/types';
import {Signal} from '../sync/Signal';

type Changes = Omit<LocationPage, 'nextCursor'>;

const checkSchema = z.object({
  /** By the device's clock. */
  at: z.number(),
  /** By the server's clock: every audit that this device had a receipt for up to then is counted. */
  receiptsUpTo: z.number(),
});

export interface IndexState {
  /** The least recently changed comes first. */
  byId: ReadonlyMap<string, Location>;
  /** The last refresh that reached the end. */
  check: z.infer<typeof checkSchema> | null;
  /** False until the stored copy has been read. */
  opened: boolean;
}

/** One release wrote the whole page, so its first location shows the shape of all. */
const storedSchema = locationPageSchema.omit({nextCursor: true}).extend({
  items: z.custom<Location[]>(
    items => Array.isArray(items) && (!items[0] || locationSchema.safeParse(items[0]).success),
  ),
});

const PAGE_SIZE = 2000;
/** More stored pages than this are merged into one. */
export const MOST_PAGES = 100;
const START = '';

/**
 * The device's copy of every location. Each page of changes is stored under the token that asked
 * for it and names the next, so a refresh writes only what changed, and a lost or damaged page
 * merely ends the chain early: the next refresh asks again from there.
 */
export class LocationIndex {
  readonly changed = new Signal();
  state: IndexState = {byId: new Map(), check: null, opened: false};
  private readonly cache: Cache;
  private readonly prefix: string;
  private token = START;
  private pages = 0;
  private chainWhole = true;
  private work: Promise<unknown>;

  constructor(cache: Cache, prefix: string) {
    this.cache = cache;
    this.prefix = prefix;
    this.work = this.open();
  }

  /** Resolves to whether everything is now stored too. A full cache costs only offline reading. */
  refresh(request: Request, receiptsUpTo: number): Promise<boolean> {
    const result = this.work.then(() => this.catchUp(request, receiptsUpTo));
    this.work = result.catch(() => undefined);
    return result;
  }

  private async open(): Promise<void> {
    const byId = new Map<string, Location>();
    for (const followed = new Set<string>(); !followed.has(this.token);) {
      followed.add(this.token);
      const page = await this.read(`after/${this.token}`, storedSchema);
      if (page) this.apply(byId, page);
    }
    const check = await this.read('check', checkSchema.extend({token: z.literal(this.token)}));
    this.publish({byId, check: check ?? null, opened: true});
  }

  private async catchUp(request: Request, receiptsUpTo: number): Promise<boolean> {
    let byId: Map<string, Location> | undefined;
    try {
      for (let more = true; more;) {
        const since = this.token;
        const {nextCursor, ...page} = await request({
          path: '/locations',
          query: {limit: PAGE_SIZE, since: since || undefined},
          schema: locationPageSchema,
        });
        more = nextCursor !== null;
        if (page.items.length + page.deletedIds.length === 0) break;
        this.apply((byId ??= new Map(this.state.byId)), page);
        await this.write(`after/${since}`, page);
      }
    } catch (error) {
      if (byId) this.publish({byId});
      throw error;
    }
    const check = {at: Date.now(), receiptsUpTo};
    this.publish({check, ...(byId && {byId})});
    if (this.pages > MOST_PAGES || !this.chainWhole) await this.compact();
    await this.write('check', {...check, token: this.token});
    return this.chainWhole;
  }

  private apply(byId: Map<string, Location>, {items, deletedIds, syncToken}: Changes): void {
    for (const id of deletedIds) byId.delete(id);
    for (const location of items) {
      byId.delete(location.id);
      byId.set(location.id, location);
    }
    this.token = syncToken;
    this.pages += 1;
  }

  /** The merged page is written first, so that a failure leaves the old chain whole. */
  private async compact(): Promise<void> {
    if (this.token === START) return;
    const all = {items: [...this.state.byId.values()], deletedIds: [], syncToken: this.token};
    this.chainWhole = true;
    await this.write(`after/${START}`, all);
    if (!this.chainWhole) return;
    this.pages = 1;
    await this.cache.removeByPrefix(`${this.prefix}after/`).catch(() => undefined);
  }

  private async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return schema.safeParse(await this.cache.get(this.keyOf(key)).catch(() => undefined)).data;
  }

  private async write(key: string, value: unknown): Promise<void> {
    await this.cache.set(this.keyOf(key), value).catch(() => (this.chainWhole = false));
  }

  /** The first page lies outside `after/`, which compacting clears. */
  private keyOf(key: string): string {
    return this.prefix + (key === `after/${START}` ? 'first' : key);
  }

  private publish(change: Partial<IndexState>): void {
    this.state = {...this.state, ...change};
    this.changed.emit();
  }
}
