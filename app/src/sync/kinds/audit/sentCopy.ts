import {SENT_COPY_DAYS} from '@audit/core';
import {byStamp} from '../../Clock';
import {isOwed, needsAnalysis, photoIdsOf} from '../../photoProgress';
import type {Workspace} from '../../Workspace';
import {frozenOf, receiptOf, type AuditRecord, type QueuedAudit, type SentAudit} from './record';

const DAY = 24 * 3_600_000;
const KEPT_MS = SENT_COPY_DAYS * DAY;
/** A photo earns its points only when a device asks for its analysis, so the bare record waits for that. */
const AWAITS_ANALYSIS_MS = 365 * DAY;

/** Marks an audit as sent, once the server has confirmed all of it. Its answers and files stay. */
export function settle({store}: Workspace, id: string): void {
  const audit = store.audits.read(id);
  if (audit?.stage !== 'queued' || !audit.receipt) return;
  const photoIds = photoIdsOf(audit);
  if (photoIds.some(photoId => isOwed(audit, photoId, store.photo(photoId)))) return;
  const {queued, receipt, location, previousAuditId, submission, score} = audit;
  const copy = {location, previousAuditId, submission, score};
  store.audits.note(id, {stage: 'sent', id, queued, receipt, photoIds, copy});
}

/** The records go at once, and need no room to do so. The files follow. */
export async function release(
  {store, platform}: Workspace,
  audit: QueuedAudit | SentAudit,
): Promise<void> {
  const photoIds = photoIdsOf(audit);
  store.audits.remove(audit.id);
  for (const id of photoIds) store.photos.remove(id);
  for (const id of photoIds) await platform.files.remove(store.photoPath(id));
}

function awaitsAnalysis({store}: Workspace, audit: SentAudit): boolean {
  return audit.photoIds.some(id => needsAnalysis(audit, id, store.photo(id)));
}

/** Keeps only what is needed to ask for analyses. Removing the record first makes room for that. */
async function strip({store, platform}: Workspace, audit: SentAudit): Promise<void> {
  store.audits.remove(audit.id);
  store.audits.note(audit.id, {...audit, copy: undefined});
  for (const id of audit.photoIds) await platform.files.remove(store.photoPath(id));
}

/** Called only when the server has just confirmed what it holds, with the time on its own clock. */
export async function releaseOld(workspace: Workspace, now: number): Promise<void> {
  const {store} = workspace;
  for (const {location, receipt} of store.locations.all())
    if (receipt && now - Date.parse(receipt.createdAt) > KEPT_MS)
      store.locations.remove(location.id);

  const ageOf = (audit: AuditRecord): number =>
    audit.stage === 'sent' ? now - Date.parse(audit.receipt.receivedAt) : 0;
  for (const {id} of store.audits.all().filter(audit => ageOf(audit) > KEPT_MS)) {
    const audit = store.audits.read(id);
    if (audit?.stage !== 'sent' || ageOf(audit) <= KEPT_MS) continue;
    if (!awaitsAnalysis(workspace, audit) || ageOf(audit) > AWAITS_ANALYSIS_MS)
      await release(workspace, audit);
    else if (audit.copy) await strip(workspace, audit);
  }
}

/** Gives up the oldest sent copy. Undefined if there is none to give. */
export function releaseForRoom(workspace: Workspace): Promise<void> | undefined {
  const {audits} = workspace.store;
  const {writing} = audits;
  const stage = audits.peek(writing ?? '')?.stage;
  // A sent copy is itself being rewritten: the server may have lost it, and its fellows.
  if (stage === 'sent') return undefined;
  const sent = audits.all().filter(audit => audit.stage === 'sent');
  sent.sort((a, b) => byStamp(a.queued, b.queued));
  // Another tab may have just put one back in the queue.
  const isSent = ({id}: SentAudit): boolean => audits.read(id)?.stage === 'sent';

  const oldest = sent.find(one => (one.copy || !awaitsAnalysis(workspace, one)) && isSent(one));
  if (oldest) return (awaitsAnalysis(workspace, oldest) ? strip : release)(workspace, oldest);
  // The points still to come make way only for a draft.
  const bare = writing && stage !== 'queued' ? sent.find(isSent) : undefined;
  return bare && release(workspace, bare);
}

/**
 * Puts an audit back in the queue: all of it, or only `lostPhotoIds` if the server still has the
 * answers. `seen` is the record as it was when the server was asked; a newer receipt beats that news.
 */
export async function sendAuditAgain(
  workspace: Workspace,
  seen: AuditRecord,
  lostPhotoIds?: readonly string[],
): Promise<void> {
  const {store, platform} = workspace;
  const audit = store.audits.read(seen.id);
  if (!audit || audit.stage === 'draft' || !audit.receipt) return;
  const {id, queued, receipt} = audit;
  if (receipt.round !== receiptOf(seen)?.round) return;
  const frozen = frozenOf(audit);
  if (!frozen || receipt.status === 'void') return release(workspace, audit);

  const {location, previousAuditId, submission, score} = frozen;
  const again: QueuedAudit = {
    ...{stage: 'queued', id, queued, location, previousAuditId, submission, score},
    correctedTime: receipt.submittedAt,
  };
  if (!lostPhotoIds) return store.audits.note(id, again);
  const missingPhotoIds = photoIdsOf(audit).filter(
    photoId =>
      lostPhotoIds.includes(photoId) ||
      (audit.stage === 'queued' && isOwed(audit, photoId, store.photo(photoId))),
  );
  const round = platform.newId();
  store.audits.note(id, {...again, receipt: {...receipt, missingPhotoIds, round}});
}
