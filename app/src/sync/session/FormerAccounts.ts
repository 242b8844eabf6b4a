import {tokensKey} from '../../api/tokens';
import type {Account} from '../Account';
import {byStamp} from '../Clock';
import {setFolder} from '../drafts/QuestionSets';
import {frozenOf, receiptOf, type AuditRecord, type Frozen} from '../kinds/audit/record';
import type {Platform} from '../platform';
import {Derived} from '../Signal';
import {Store} from '../Store';
import {inheritWork} from '../transfer/inherit';
import {stampOf} from '../transfer/work';
import type {Owners} from './owners';

/** What this device still holds of an account that the server no longer has. */
export interface FormerWork {
  userId: string;
  /** Drafts, and audits and locations that never arrived. */
  unsent: number;
  /** Copies of sent audits, which the server may have lost with the account. */
  sent: number;
}

/** Without them, the server signs an audit with the profile of whoever sends it. */
function unsigned<Audit extends Frozen>(audit: Audit): Audit {
  const {submission} = audit;
  const auditorPhone = submission.auditorPhone === null ? null : undefined;
  return {...audit, submission: {...submission, auditorName: undefined, auditorPhone}};
}

function isWorthKeeping(audit: AuditRecord): boolean {
  return audit.stage === 'draft' || (!!frozenOf(audit) && receiptOf(audit)?.status !== 'void');
}

function countWork(store: Store): Omit<FormerWork, 'userId'> {
  const audits = store.audits.all();
  const sent = audits.filter(({stage}) => stage === 'sent').length;
  const locations = store.locations.all().filter(({receipt}) => !receipt).length;
  return {unsent: audits.length - sent + locations + store.unreadable().length, sent};
}

function holdsWork(store: Store): boolean {
  const {unsent, sent} = countWork(store);
  return unsent + sent > 0;
}

/** Keeps the work of accounts that are gone, and nothing else of them, until it is claimed or cleared. */
export class FormerAccounts {
  readonly work = new Derived(() =>
    this.owners
      .idsWhere(({gone}) => !!gone)
      .map(userId => ({userId, ...this.withStore(userId, countWork)}))
      .filter(({unsent, sent}) => unsent + sent > 0),
  );
  private readonly platform: Platform;
  private readonly owners: Owners;

  constructor(platform: Platform, owners: Owners) {
    this.platform = platform;
    this.owners = owners;
  }

  /** Finishes what a kill interrupted. A failure waits for the next launch. */
  resume(): void {
    for (const userId of this.owners.idsWhere(({gone}) => !!gone))
      this.retire(userId).catch(() => undefined);
  }

  /** The account must be closed. This can be repeated. */
  async retire(userId: string): Promise<void> {
    this.owners.change(userId, {gone: true});
    const keep = this.withStore(userId, store => {
      if (this.wasGivenUp(userId, store)) return false;
      this.removeSignatures(store);
      return holdsWork(store);
    });
    if (!keep) return this.clear(userId);
    this.work.invalidate();
    await this.platform.secrets.remove(tokensKey(userId));
  }

  /** Removes all of the account from the device. Its owner's record goes last, so that a kill is made good. */
  async clear(userId: string): Promise<void> {
    const {records, files, secrets} = this.platform;
    const {prefix, photoFolder} = this.withStore(userId, store => store);
    for (const key of records.keys()) if (key.startsWith(prefix)) records.remove(key);
    this.work.invalidate();
    await secrets.remove(tokensKey(userId));
    for (const folder of [photoFolder, setFolder(userId)])
      for (const path of await files.list(folder)) await files.remove(path);
    this.owners.remove(userId);
  }

  /** Only an account with the same email, on the same server, is offered a gone one's work. */
  isHeir(heirId: string, userId: string): boolean {
    const heir = this.owners.get(heirId);
    return !!heir && this.owners.namesakes(heir).includes(userId);
  }

  /** Needs the server, to learn what it still holds. A failure loses nothing. */
  async claim(heir: Account): Promise<void> {
    for (const {userId} of this.work.get()) {
      if (!this.isHeir(heir.userId, userId)) continue;
      await inheritWork(heir, userId).finally(this.work.invalidate);
      await this.clear(userId);
    }
  }

  hasWork(userId: string): boolean {
    return this.withStore(userId, holdsWork);
  }

  /** Whoever asks for a deletion agrees to lose the work done until then, and no later work. */
  private wasGivenUp(userId: string, {audits, locations}: Store): boolean {
    const asked = this.owners.get(userId)?.deletionAsked;
    const stamps = [...audits.all().map(stampOf), ...locations.all().map(({queued}) => queued)];
    return !!asked && stamps.every(stamp => byStamp(stamp, asked) <= 0);
  }

  private removeSignatures({audits}: Store): void {
    for (const audit of audits.all()) {
      if (!isWorthKeeping(audit)) audits.remove(audit.id);
      else if (audit.stage === 'queued') audits.note(audit.id, unsigned(audit));
      else if (audit.stage === 'sent' && audit.copy)
        audits.note(audit.id, {...audit, copy: unsigned(audit.copy)});
    }
  }

  private withStore<Result>(userId: string, task: (store: Store) => Result): Result {
    const store = new Store(this.platform.records, userId);
    try {
      return task(store);
    } finally {
      store.close();
    }
  }
}
