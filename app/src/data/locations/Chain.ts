import {locationPageSchema, locationSchema, type Location} from '@audit/core';
import {z} from 'zod';
import type {Cache} from '../../device/types';
import {momentSchema, type Moment} from '../resource';
import {breathe} from '../Routine';

/** One release wrote the whole page, so its first location shows the shape of all. */
const changesSchema = locationPageSchema
  .pick({deletedIds: true, merged: true, syncToken: true})
  .extend({
    items: z.custom<Location[]>(
      items => Array.isArray(items) && (!items[0] || locationSchema.safeParse(items[0]).success),
    ),
  });
export type Changes = z.infer<typeof changesSchema>;

export const START = '';
export const PAGE_SIZE = 1000;
/** More stored pages than this, beyond those that the locations fill, are merged. */
export const MOST_PAGES = 100;
/** Marks a token that the device made up, to link the parts of a merged copy. */
const PART = '~part';

const keyAfter = (token: string): string => `after/${token}/`;

/**
 * The stored locations. Each page of changes is stored under the token that asked for it and names
 * the next, so a refresh writes only what changed, and a lost or damaged page merely ends the
 * chain early: the next refresh asks again from there.
 */
export class Chain {
  private readonly cache: Cache;
  private keys: string[] = [];
  private whole = true;
  private sealed = false;

  constructor(cache: Cache) {
    this.cache = cache;
  }

  /** Resolves to the token to ask from, and the moment of the last refresh if all of it was read. */
  async open(apply: (page: Changes) => void): Promise<{token: string; check: Moment | null}> {
    let token = START;
    while (!this.keys.includes(keyAfter(token))) {
      const page = changesSchema.safeParse(await this.cache.get(keyAfter(token))).data;
      if (!page) break;
      this.keys.push(keyAfter(token));
      apply(page);
      token = page.syncToken;
      if (page.items.length === PAGE_SIZE) await breathe();
    }
    const seal = momentSchema.extend({token: z.literal(token)});
    const check = seal.safeParse(await this.cache.get('check')).data ?? null;
    this.sealed = !!check;
    return {token: token.includes(PART) ? START : token, check};
  }

  async append(since: string, page: Changes): Promise<void> {
    if (since === START) {
      await this.cache.removeByPrefix('');
      [this.keys, this.whole, this.sealed] = [[], true, false];
    }
    this.keys.push(keyAfter(since));
    if (!(await this.write(keyAfter(since), page))) this.whole = false;
  }

  /** Ends a refresh. If the chain is long, or was evicted to make room, it is written afresh from `all`. */
  async seal(check: Moment, token: string, size: number, all: () => Changes): Promise<boolean> {
    // The cache makes way as a whole, so one value shows whether it has. The seal is the smallest.
    const witness = this.sealed ? 'check' : this.keys[0];
    if (witness && !(await this.cache.get(witness))) this.whole = false;
    if (!this.whole || this.keys.length > MOST_PAGES + size / PAGE_SIZE) await this.rewrite(all());
    this.sealed = this.whole && (await this.write('check', {...check, token}));
    return this.sealed;
  }

  /** The first page is written last, so that a failure leaves the old chain as it was. */
  private async rewrite({items, merged, syncToken}: Changes): Promise<void> {
    const count = Math.max(1, Math.ceil(items.length / PAGE_SIZE));
    const tokenOf = (part: number): string =>
      part === 0 ? START : part === count ? syncToken : `${syncToken}${PART}${part}`;
    const written: string[] = [];
    for (let part = count - 1; part >= 0; part--) {
      const page = {
        items: items.slice(part * PAGE_SIZE, (part + 1) * PAGE_SIZE),
        deletedIds: [],
        merged: part === 0 ? merged : [],
        syncToken: tokenOf(part + 1),
      };
      const key = keyAfter(tokenOf(part));
      if (!(await this.write(key, page))) return this.remove(written, this.keys);
      written.push(key);
      if (part > 0) await breathe();
    }
    await this.remove(this.keys, written);
    [this.keys, this.whole] = [written, true];
  }

  private async remove(keys: string[], except: string[]): Promise<void> {
    for (const key of keys) if (!except.includes(key)) await this.cache.removeByPrefix(key);
  }

  private write(key: string, value: unknown): Promise<boolean> {
    return this.cache.set(key, value).then(
      () => true,
      () => false,
    );
  }
}
