import {metresBetween, type Location, type Point} from '@audit/core';
import {z} from 'zod';
import {isRefusal} from '../../api/ApiError';
import type {Cache} from '../../device/types';
import type {Account} from '../../sync/Account';
import type {LocationIndex} from '../locations/LocationIndex';
import type {Queries} from '../Queries';
import {activeSet, setsOf} from '../questionSets';
import {Routine} from '../Routine';
import {chooseKept} from './chooseKept';
import {RECORDS, type LocationRecords} from './LocationRecords';

const KEY = 'kept records';
const MOST_OPENED = 50;
/** A shorter move hardly changes which locations are nearest. */
const MOVE_METRES = 200;
/** One record can fail on its own. This many in a row mean that the link is down. */
const FAILURES_IN_A_ROW = 2;

const ledgerSchema = z.object({
  /** The `changeNumber` of each stored record. */
  stored: z.record(z.string(), z.number()),
  opened: z.array(z.string()),
  near: z.object({lat: z.number(), lng: z.number()}).optional(),
});
type Ledger = z.infer<typeof ledgerSchema>;

interface Sources {
  account: Account;
  cache: Cache;
  queries: Queries;
  index: LocationIndex;
  records: LocationRecords;
}

/** Keeps the records that an auditor may need without a signal, and lets go of the others. */
export class Keeper {
  private readonly sources: Sources;
  private ledger: Ledger = {stored: {}, opened: []};
  private written = false;
  /** What the last complete round saw, so that a round with nothing new costs nothing. */
  private seen: unknown[] = [];
  /** These go last, so that they hold up no others. */
  private readonly failed = new Set<string>();
  private readonly loaded: Promise<void>;
  private readonly routine: Routine;

  constructor(sources: Sources) {
    this.sources = sources;
    this.loaded = sources.cache.get(KEY).then(value => {
      const {data} = ledgerSchema.safeParse(value);
      [this.ledger, this.written] = [data ?? this.ledger, !!data];
    });
    this.routine = new Routine(() => this.round(), this.loaded);
  }

  /** Never rejects: what could not be fetched or stored is tried again after the next refresh. */
  catchUp(): Promise<void> {
    return this.routine.run();
  }

  /** For a location that was opened. Resolves once its current record is stored. */
  async keep(id: string): Promise<void> {
    await this.loaded;
    await this.noticeEviction();
    const {ledger} = this;
    ledger.opened = [...new Set([id, ...ledger.opened])].slice(0, MOST_OPENED);
    // Noted before it is stored, so that a record is never left behind unlisted.
    ledger.stored[id] ??= 0;
    await this.save();
    await this.store(id, new Set());
    await this.save();
  }

  async keepNear({lat, lng}: Point): Promise<void> {
    await this.loaded;
    const {near} = this.ledger;
    if (near && metresBetween(near, {lat, lng}) < MOVE_METRES) return;
    this.ledger.near = {lat, lng};
    await this.catchUp();
  }

  private async round(): Promise<void> {
    const {account, index, queries} = this.sources;
    const {byId, check} = index.state;
    if (!check) return;
    if (await this.noticeEviction()) await queries.keep(activeSet).catch(() => undefined);
    const {stored, opened, near} = this.ledger;
    const seeing = [byId, near, stored];
    if (seeing.every((part, place) => part === this.seen[place])) return;

    const drafts = account.store.audits.all().filter(audit => audit.stage === 'draft');
    const workedAt = [
      ...drafts.map(({location}) => location.id),
      ...account.submitted.get().map(({locationId}) => locationId),
    ].map(id => index.keptId(id));
    const kept = chooseKept(byId, {userId: account.userId, workedAt, opened, near});
    const wanted = new Set(kept.map(({id}) => id));
    await this.release(Object.keys(stored).filter(id => !wanted.has(id)));

    const due = kept.filter(({id, changeNumber}) => stored[id] !== changeNumber);
    // Those that are stored and out of date go first: they may name an account that is gone.
    const rank = ({id}: Location): number => (this.failed.has(id) ? 2 : stored[id] ? 0 : 1);
    due.sort((a, b) => rank(a) - rank(b));
    for (const {id} of due) stored[id] ??= 0;
    await this.save();
    const whole = await this.storeEach(due);
    await this.save();
    if (whole) this.seen = seeing;
  }

  private async storeEach(due: readonly Location[]): Promise<boolean> {
    const sets = new Set<string>();
    let inARow = 0;
    for (const {id} of due) {
      const done = await this.store(id, sets).then(() => true, isRefusal);
      this.failed[done ? 'delete' : 'add'](id);
      inARow = done ? 0 : inARow + 1;
      if (inARow === FAILURES_IN_A_ROW) return false;
    }
    return !due.some(({id}) => this.failed.has(id));
  }

  private async store(id: string, setsStored: Set<string>): Promise<void> {
    const {queries, records} = this.sources;
    const {data} = await queries.keep(records.resource(id));
    for (const set of setsOf(data.audits)) {
      if (!setsStored.has(set.key.join())) await queries.keep(set);
      setsStored.add(set.key.join());
    }
    this.ledger.stored[id] = data.location.changeNumber;
  }

  private async release(ids: string[]): Promise<void> {
    for (const id of ids) {
      await this.sources.queries.drop([...RECORDS, id]);
      Reflect.deleteProperty(this.ledger.stored, id);
    }
  }

  /** The cache makes way as a whole, so if the ledger is gone, so are the records. */
  private async noticeEviction(): Promise<boolean> {
    const evicted = this.written && !(await this.sources.cache.get(KEY));
    if (evicted) [this.ledger.stored, this.written] = [{}, false];
    return evicted;
  }

  private async save(): Promise<void> {
    await this.sources.cache.set(KEY, this.ledger);
    this.written = true;
  }
}
