import type {QuestionSet} from '@audit/core';
import type {Account} from '../Account';
import {setRefOf} from '../drafts/QuestionSets';
import {photoLock} from '../housekeeping';
import type {AuditRecord, QueuedAudit} from '../kinds/audit/record';
import type {StoredLocation} from '../kinds/location';
import type {Draft} from '../drafts/shape';
import {photoIdsOf} from '../photoProgress';
import type {Stamp} from '../stamp';
import {WorkError} from '../WorkError';

export type Unsent = Draft | QueuedAudit;

/** Work on its way from one store to another, with nothing that a server has said about it. */
export interface Work {
  locations: StoredLocation[];
  /** `set` is absent for the built-in questions. */
  audits: {audit: Unsent; set?: QuestionSet | undefined}[];
  photo(id: string): Promise<Uint8Array | null>;
}

export interface Taken {
  drafts: number;
  audits: number;
  locations: number;
  /** Drafts and audits that this device has already. Its own version stands. */
  alreadyHere: number;
}

export function stampOf(audit: AuditRecord): Stamp {
  return audit.stage === 'draft' ? audit.edited : audit.queued;
}

/** Leaves out what was said to this device, or is true only of it. */
export function forTravel(audit: Unsent): Unsent {
  return audit.stage === 'draft'
    ? {...audit, cameraKey: null, intake: undefined, removed: undefined, replaces: undefined}
    : {...audit, receipt: undefined, refusal: undefined};
}

/** Gives each photo the id that `rename` returns, or leaves it out. */
export function renamePhotos(audit: Unsent, rename: (id: string) => string | []): Unsent {
  const renamed = <Answer extends {photoIds?: string[] | undefined}>(answer: Answer): Answer =>
    answer.photoIds ? {...answer, photoIds: answer.photoIds.flatMap(id => rename(id))} : answer;
  if (audit.stage === 'queued') {
    const {submission} = audit;
    return {...audit, submission: {...submission, answers: submission.answers.map(renamed)}};
  }
  const answers = Object.entries(audit.answers).map(([key, one]) => [key, renamed(one)] as const);
  return {...audit, answers: Object.fromEntries(answers)};
}

/** Adds the work that the account lacks: all of it, or with a `WorkError` none. */
export function takeWork(account: Account, work: Work): Promise<Taken> {
  const {store, platform, sets} = account;
  return platform.exclusive(photoLock(store), async () => {
    store.reload();
    const locations = work.locations.filter(({location}) => !store.locations.peek(location.id));
    const arrivals = work.audits.filter(({audit}) => !store.audits.peek(audit.id));
    const audits = arrivals.map(({audit}) => audit);
    const written: string[] = [];

    try {
      for (const id of audits.flatMap(photoIdsOf)) {
        const bytes = await work.photo(id);
        if (!bytes || (await platform.files.uploadPart(store.photoPath(id)))) continue;
        written.push(store.photoPath(id));
        await platform.files.write(store.photoPath(id), bytes);
      }
      const uses = arrivals.flatMap(({audit, set}) => (set ? {set, ref: setRefOf(audit)} : []));
      await sets.keepAll(uses, () => putRecords(account, locations, audits));
    } catch (cause) {
      for (const path of written) await platform.files.remove(path);
      throw cause instanceof WorkError ? cause : new WorkError('storage_full', cause);
    }

    account.outbox.admit();
    const drafts = audits.filter(({stage}) => stage === 'draft').length;
    return {
      drafts,
      audits: audits.length - drafts,
      locations: locations.length,
      alreadyHere: work.audits.length - audits.length,
    };
  });
}

/** Without a pause, so that nothing is sent before all is stored. */
function putRecords({store}: Account, locations: StoredLocation[], audits: Unsent[]): void {
  const undo: (() => void)[] = [];
  try {
    for (const record of locations) {
      store.locations.put(record.location.id, record);
      undo.push(() => store.locations.remove(record.location.id));
    }
    for (const audit of audits) {
      store.audits.put(audit.id, audit);
      undo.push(() => store.audits.remove(audit.id));
    }
  } catch (error) {
    for (const step of undo.reverse()) step();
    throw error;
  }
}
