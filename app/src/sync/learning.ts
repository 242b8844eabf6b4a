import type {AuditSummary, NewLocation} from '@audit/core';
import {dropPhoto, locationIdsInUse} from './housekeeping';
import {receiptSchema} from './kinds/audit/record';
import {release} from './kinds/audit/sentCopy';
import {fateKind} from './kinds/fate';
import type {Post} from './kinds/Kind';
import {photoIdsOf} from './photoProgress';
import {storedLocation} from './stored/parts';
import type {Workspace} from './Workspace';

// What the device learns was voided, deleted or taken down, it must never send again.

/** `summary` is needed for an audit whose own receipt was lost. */
export async function learnVoided(
  workspace: Workspace,
  id: string,
  summary?: AuditSummary,
): Promise<void> {
  const {audits} = workspace.store;
  const audit = audits.read(id);
  if (!audit || audit.stage === 'draft' || audit.receipt?.status === 'void') return;
  const earlier =
    audit.receipt ??
    (summary &&
      audit.stage === 'queued' &&
      !audit.refusal &&
      receiptSchema.parse({...summary, missingPhotoIds: photoIdsOf(audit)}));
  if (!earlier) return;
  try {
    audits.put(id, {...audit, receipt: {...earlier, status: 'void', points: 0}});
  } catch {
    // With no room to remember the void, there must be nothing left to revive.
    await release(workspace, audit);
  }
}

export async function learnRemoved(workspace: Workspace, photoId: string): Promise<void> {
  const audits = workspace.store.audits.all();
  if (audits.some(audit => audit.stage !== 'draft' && photoIdsOf(audit).includes(photoId)))
    await dropPhoto(workspace, photoId);
}

function learnFate({store}: Workspace, id: string, used: Set<string>, into?: NewLocation): void {
  const fates = store.of(fateKind);
  const fate = {into: into && storedLocation.parse(into)};
  const followers = fates.ids().filter(other => fates.peek(other)?.into?.id === id);
  for (const one of used.has(id) ? [id, ...followers] : followers) fates.note(one, fate);
  if (store.locations.peek(id)) store.locations.remove(id);
}

export function learnDeleted(workspace: Workspace, ids: readonly string[]): void {
  const used = locationIdsInUse(workspace.store);
  const fates = workspace.store.of(fateKind);
  for (const id of ids) if (!fates.peek(id)?.into) learnFate(workspace, id, used);
}

export interface LocationNews {
  /** As the server now has them. */
  items?: readonly NewLocation[];
  deletedIds?: readonly string[];
  merged?: readonly {id: string; into: NewLocation}[];
  /** The server was restored, and tells everything afresh. */
  reset?: boolean;
}

/** Drafts move to the location that was kept. A frozen audit cannot, but the server files it there. */
export function learnLocations(workspace: Workspace, news: LocationNews): void {
  const {store} = workspace;
  const {items = [], deletedIds = [], merged = []} = news;
  const fates = store.of(fateKind);
  for (const item of items) {
    if (fates.peek(item.id)?.into) fates.remove(item.id);
    const record = store.locations.peek(item.id);
    const location = record?.receipt && storedLocation.parse(item);
    if (location && JSON.stringify(location) !== JSON.stringify(record.location))
      store.locations.note(item.id, {...record, location});
  }

  const used = locationIdsInUse(store);
  for (const {id, into} of merged) {
    learnFate(workspace, id, used, into);
    if (!used.has(id)) continue;
    for (const auditId of store.audits.ids()) {
      const audit = store.audits.read(auditId);
      if (audit?.stage === 'draft' && audit.location.id === id)
        store.audits.note(auditId, {...audit, location: storedLocation.parse(into)});
    }
  }
  learnDeleted(workspace, deletedIds);
}

/** How the rest of the app passes on what it reads from the server. */
export interface Learner {
  locations(news: LocationNews): void;
  audits(summaries: readonly AuditSummary[]): void;
  photoRemoved(id: string): void;
}

export function learnerFor(post: Post, hurry: () => void): Learner {
  // A file that could not be removed is swept at a later launch.
  const ignore = (): undefined => undefined;
  const awaitsReceipt = ({id}: AuditSummary): boolean => {
    const audit = post.store.audits.peek(id);
    return audit?.stage === 'queued' && !audit.receipt && !audit.refusal;
  };
  return {
    locations(news) {
      learnLocations(post, news);
      if (news.reset) post.doubted.emit();
    },
    audits(summaries) {
      for (const summary of summaries)
        if (summary.status === 'void' && post.store.audits.peek(summary.id))
          learnVoided(post, summary.id, summary).catch(ignore);
      if (summaries.some(awaitsReceipt)) hurry();
    },
    photoRemoved: id => void learnRemoved(post, id).catch(ignore),
  };
}
