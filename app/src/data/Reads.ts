import type {Audit, Location, LocationRecord} from '@audit/core';
import {ApiError} from '../api/ApiError';
import type {Cache} from '../device/types';
import type {Account} from '../sync/Account';
import type {Engine} from '../sync/Engine';
import {AUDITS, MY_AUDITS, withoutName} from './audits';
import {articles, challenges} from './content';
import {folderOf} from './folder';
import {LocationIndex, type IndexChange} from './locations/LocationIndex';
import {LocationList} from './locations/LocationList';
import {Queries} from './Queries';
import {activeSet} from './questionSets';
import {Keeper} from './records/Keeper';
import {LocationRecords, RECORDS} from './records/LocationRecords';
import {momentOf} from './resource';
import {breathe, Routine} from './Routine';
import {totals} from './totals';

/** What `readsOf` needs of the app's services. */
export interface ReadServices {
  engine: Engine;
  cache: Cache;
}

/** What a receipt, a void or an analysed photo can change, besides the locations. */
const AFTER_SENDING = [totals.key, [MY_AUDITS], AUDITS, challenges.key];
const PREPARE_EVERY_MS = 3_600_000;

/** Everything that one account reads from the server. It needs no React. */
export class Reads {
  readonly account: Account;
  readonly queries: Queries;
  readonly index: LocationIndex;
  readonly list: LocationList;
  readonly records: LocationRecords;
  readonly keeper: Keeper;
  private readonly engine: Engine;
  private readonly cache: Cache;
  private readonly refining: Routine;
  private preparedAt = -Infinity;

  constructor({engine, cache: whole}: ReadServices, account: Account) {
    this.engine = engine;
    const {userId, api} = (this.account = account);
    // A reply that outlives its session is not stored.
    const isOpen = (): boolean => engine.session?.account === account;
    const cache = (this.cache = folderOf(whole, `account/${userId}/`, isOpen));
    const queries = (this.queries = new Queries(account, cache));
    const index = (this.index = new LocationIndex(cache, api.request, () => momentOf(account)));
    const list = (this.list = new LocationList(account, index));
    const records = (this.records = new LocationRecords({userId, queries, index, list}));
    this.keeper = new Keeper({account, cache, queries, index, records});
    index.learned.subscribe(change => this.follow(change));
    this.refining = new Routine(async () => {
      await breathe();
      await list.refine(records.verdictAt);
    }, index.opened);
    account.submitted.subscribe(() => void this.refining.run());
    void this.refining.run();
  }

  /** Resolves once the list is current. The records follow behind it. Never rejects. */
  async refreshLocations(): Promise<void> {
    await this.index.refresh();
    if (!this.index.state.error) void this.keeper.catchUp().then(() => this.refining.run());
  }

  async refreshAfterSending(): Promise<void> {
    await Promise.all([
      this.refreshLocations(),
      ...AFTER_SENDING.map(key => this.queries.refresh(key)),
    ]);
  }

  /** The profile, the locations and all that is in view. Never rejects. */
  async refreshAll(): Promise<void> {
    await Promise.all([this.queries.refresh(), this.prepare()]);
  }

  /** Fetches what is needed without a signal, though no screen shows it yet. Never rejects. */
  async prepare(): Promise<void> {
    const {engine, queries} = this;
    // The questions and articles are large, and a phone comes to the foreground after every photo.
    const due = Math.abs(Date.now() - this.preparedAt) > PREPARE_EVERY_MS;
    const large = async (): Promise<void> => {
      await Promise.all([queries.fetch(activeSet), queries.fetch(articles)]);
      this.preparedAt = Date.now();
    };
    await Promise.allSettled([
      engine.refreshUser(),
      this.refreshLocations(),
      queries.fetch(totals),
      due && large(),
    ]);
  }

  /** At sign-out. */
  async discard(): Promise<void> {
    this.queries.client.clear();
    await this.cache.removeByPrefix('');
  }

  /** Passes on what the list has learned, to the outbox and to the copies that it outdates. */
  private follow({items, deletedIds, merged, reset = false}: IndexChange): void {
    const {account, queries, index, records} = this;
    account.learn.locations({
      items,
      reset,
      deletedIds,
      merged: merged.flatMap(({id}) => {
        const into = index.state.byId.get(index.keptId(id));
        return into ? {id, into} : [];
      }),
    });
    if (reset) void queries.refresh();
    for (const [key, copy] of queries.copies<LocationRecord>(RECORDS))
      if (records.isBehind(copy)) void queries.refresh(key);

    const changed = new Set([...deletedIds, ...items.map(({id}) => id)]);
    for (const [key, {data}] of queries.copies<Audit>(AUDITS)) {
      if (!changed.has(data.locationId)) continue;
      queries.amend<Audit>(key, audit => withoutName(audit, account.userId));
      void queries.refresh(key);
    }
  }
}

const opened = new WeakMap<Account, Reads>();

/** By default, those of the signed-in account. */
export function readsOf(services: ReadServices, account = services.engine.session?.account): Reads {
  if (!account) throw new ApiError('signed_out');
  const reads = opened.get(account) ?? new Reads(services, account);
  opened.set(account, reads);
  return reads;
}

/** Every location, after asking the server for changes. With no answer, those that the device has. */
export async function refreshLocations(services: ReadServices): Promise<Location[]> {
  const reads = readsOf(services);
  await reads.refreshLocations();
  return reads.list.listed.get().all();
}
