import {locationPageSchema, type Location} from '@audit/core';
import type {Request} from '../../api';
import type {Cache} from '../../device/types';
import {Signal} from '../../sync/Signal';
import {folderOf} from '../folder';
import type {Moment} from '../resource';
import {Routine} from '../Routine';
import {Chain, PAGE_SIZE, START, type Changes} from './Chain';
import {dropFirstRelease, openFirstRelease} from './firstRelease';

export type IndexChange = Omit<Changes, 'syncToken'> & {reset?: boolean};

interface Held {
  /** The least recently changed comes first. */
  byId: ReadonlyMap<string, Location>;
  mergedInto: ReadonlyMap<string, string>;
}

export interface IndexState extends Held {
  /** The last refresh that reached the end. */
  check: Moment | null;
  /** False until the stored copy has been read. */
  opened: boolean;
  refreshing: boolean;
  error: Error | null;
}

/** A copy of the index that is being changed. Screens keep the old one until it is published. */
class Edit {
  readonly byId: Map<string, Location>;
  readonly mergedInto: Map<string, string>;

  constructor(from?: Held) {
    this.byId = new Map(from?.byId);
    this.mergedInto = new Map(from?.mergedInto);
  }

  readonly apply = ({items, deletedIds, merged}: IndexChange): void => {
    for (const id of deletedIds) this.byId.delete(id);
    for (const {id, intoId} of merged) this.mergedInto.set(id, intoId);
    for (const location of items) {
      this.byId.delete(location.id);
      this.byId.set(location.id, location);
    }
  };
}

/** The device's copy of every location, kept current by asking only for what has changed. */
export class LocationIndex {
  readonly changed = new Signal();
  /** What the server has reported, once `state` shows it. */
  readonly learned = new Signal<IndexChange>();
  readonly opened: Promise<void>;
  state: IndexState = {
    byId: new Map(),
    mergedInto: new Map(),
    check: null,
    opened: false,
    refreshing: false,
    error: null,
  };
  private readonly cache: Cache;
  private readonly chain: Chain;
  private readonly request: Request;
  private readonly now: () => Moment;
  private token = START;
  /** Shown until a download from the start ends, which then drops those that it did not list. */
  private unconfirmed = new Set<string>();
  private tidied = false;
  private readonly routine: Routine;

  constructor(cache: Cache, request: Request, now: () => Moment) {
    this.cache = cache;
    this.chain = new Chain(folderOf(cache, 'index/'));
    this.request = request;
    this.now = now;
    this.opened = this.open();
    this.routine = new Routine(async () => {
      this.publish({refreshing: true});
      const error = await this.catchUp().then(
        () => null,
        (failure: Error) => failure,
      );
      this.publish({refreshing: false, error});
    }, this.opened);
  }

  /** The id that a location goes by now, which differs once it has been merged. */
  keptId(id: string): string {
    const {byId, mergedInto} = this.state;
    let kept = id;
    for (let hops = mergedInto.size; hops > 0 && !byId.has(kept) && mergedInto.has(kept); hops--)
      kept = mergedInto.get(kept) ?? kept;
    return kept;
  }

  /** Resolves after a refresh that began after this call. A failure shows in `state`. */
  refresh(): Promise<void> {
    return this.routine.run();
  }

  /** Shows a change that the server has confirmed, even if the next refresh fails. */
  amend(change: Partial<IndexChange>): void {
    const whole = {items: [], deletedIds: [], merged: [], ...change};
    const edit = new Edit(this.state);
    edit.apply(whole);
    this.show(edit, [whole]);
  }

  private async open(): Promise<void> {
    const edit = new Edit();
    await openFirstRelease(this.cache, edit.apply);
    this.unconfirmed = new Set(edit.byId.keys());
    const {token, check} = await this.chain.open(page => this.take(edit, page));
    this.token = token;
    if (token === START) this.unconfirmed = new Set(edit.byId.keys());
    this.show(edit, [], {check, opened: true});
  }

  private async catchUp(): Promise<void> {
    const check = this.now();
    const pages: IndexChange[] = [];
    let edit: Edit | undefined;
    try {
      for (let more = true; more;) {
        const {nextCursor, reset, ...page} = await this.request({
          path: '/locations',
          query: {limit: PAGE_SIZE, since: this.token || undefined},
          schema: locationPageSchema,
        });
        more = nextCursor !== null;
        if (!reset && page.items.length + page.deletedIds.length === 0) break;
        edit = reset ? new Edit() : (edit ?? new Edit(this.state));
        this.take(edit, page);
        pages.push({...page, reset});
        await this.chain.append(reset ? START : this.token, page);
        this.token = page.syncToken;
      }
    } catch (error) {
      if (edit) this.show(edit, pages);
      throw error;
    }
    for (const id of this.unconfirmed) (edit ??= new Edit(this.state)).byId.delete(id);
    this.unconfirmed.clear();
    this.show(edit ?? this.state, pages, {check});
    await this.seal(check);
  }

  private take(edit: Edit, page: IndexChange): void {
    edit.apply(page);
    for (const {id} of page.items) this.unconfirmed.delete(id);
  }

  private async seal(check: Moment): Promise<void> {
    const {byId, mergedInto} = this.state;
    const stored = await this.chain.seal(check, this.token, byId.size, () => ({
      items: [...byId.values()],
      deletedIds: [],
      merged: [...mergedInto].map(([id, intoId]) => ({id, intoId})),
      syncToken: this.token,
    }));
    if (stored && !this.tidied) await dropFirstRelease(this.cache);
    this.tidied ||= stored;
  }

  private show({byId, mergedInto}: Held, changes: IndexChange[], more?: Partial<IndexState>): void {
    this.publish({byId, mergedInto, ...more});
    for (const change of changes) this.learned.emit(change);
  }

  private publish(change: Partial<IndexState>): void {
    this.state = {...this.state, ...change};
    this.changed.emit();
  }
}
