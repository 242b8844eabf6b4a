import type {Location, Verdict} from '@audit/core';
import type {OwnAudit} from '../../sync';
import type {Account} from '../../sync/Account';
import {Derived} from '../../sync/Signal';
import {overlay} from '../overlay';
import {locationLayer} from './layer';
import type {LocationIndex} from './LocationIndex';

export interface Listed {
  find(id: string): Location | undefined;
  /** As the server listed it, or as it was made here: without this device's audits. */
  bare(id: string): Location | undefined;
  /** The most recently changed comes first. */
  all(): Location[];
  /** This device's audits, newest first, by the location that they are now at. */
  own: ReadonlyMap<string, OwnAudit[]>;
  /** The locations that this device's work changes. */
  touched: ReadonlyMap<string, Location>;
}

/** Every known location, with this device's unsent locations and audits counted. */
export class LocationList {
  readonly listed = new Derived(() => this.list());
  private readonly account: Account;
  private readonly index: LocationIndex;
  /** What stands by a stored record. Each holds only for the row that it was worked out for. */
  private readonly exact = new Map<string, {row: string; verdict: Verdict}>();

  constructor(account: Account, index: LocationIndex) {
    this.account = account;
    this.index = index;
    account.submitted.subscribe(this.listed.invalidate);
    account.locations.subscribe(this.listed.invalidate);
    let seen = index.state;
    index.changed.subscribe(() => {
      const before = seen;
      seen = index.state;
      if (before.byId !== seen.byId || before.check?.receiptsUpTo !== seen.check?.receiptsUpTo)
        this.listed.invalidate();
    });
  }

  /** Replaces each cautious verdict that `verdictAt` can give exactly. */
  async refine(verdictAt: (id: string) => Promise<Verdict | undefined>): Promise<void> {
    const {touched, own} = this.listed.get();
    let found = false;
    for (const location of touched.values()) {
      const [row, alone] = [rowOf(location), location.auditCount < 2];
      if (alone || !own.has(location.id) || this.exact.get(location.id)?.row === row) continue;
      const verdict = await verdictAt(location.id);
      if (verdict) this.exact.set(location.id, {row, verdict});
      found ||= !!verdict;
    }
    if (found) this.listed.invalidate();
  }

  private list(): Listed {
    const {index, account} = this;
    const {byId, check} = index.state;
    const receiptsUpTo = check?.receiptsUpTo ?? 0;
    const made = new Map<string, Location>();
    for (const {server, ...location} of account.locations.get()) {
      const {id, createdAt} = location;
      const unlisted = server !== 'has' || Date.parse(createdAt) > receiptsUpTo;
      if (unlisted && !byId.has(index.keptId(id))) made.set(id, location);
    }
    const bare = (id: string): Location | undefined => byId.get(index.keptId(id)) ?? made.get(id);

    const own = new Map<string, OwnAudit[]>();
    for (const audit of account.submitted.get()) {
      const id = index.keptId(audit.locationId);
      const here = own.get(id);
      if (here) here.push(audit);
      else own.set(id, [audit]);
    }

    const touched = new Map(made);
    for (const [id, audits] of [...own].reverse()) {
      const data = bare(id);
      const location = data && overlay({data, receiptsUpTo}, locationLayer, audits);
      if (!location || location === data) continue;
      const exact = this.exact.get(id);
      touched.delete(id);
      touched.set(
        id,
        exact?.row === rowOf(location) ? {...location, verdict: exact.verdict} : location,
      );
    }

    let all: Location[] | undefined;
    const untouched = (): Location[] => [...byId.values()].filter(({id}) => !touched.has(id));
    return {
      bare,
      own,
      touched,
      find: id => touched.get(index.keptId(id)) ?? bare(id),
      all: () => (all ??= [...untouched(), ...touched.values()].reverse()),
    };
  }
}

function rowOf({changeNumber, latestAuditId, auditCount}: Location): string {
  return `${changeNumber} ${latestAuditId} ${auditCount}`;
}
