import {splitAnswerKey, type PhotoUpload} from '@audit/core';
import {photoIdsIn, type Draft} from './drafts/shape';
import type {AuditRecord, QueuedAudit, Receipt} from './kinds/audit/record';
import type {PhotoRecord} from './kinds/photo/record';

const known = new WeakMap<Draft | QueuedAudit, PhotoUpload[]>();

export function uploadsOf(audit: Draft | QueuedAudit): PhotoUpload[] {
  let uploads = known.get(audit);
  if (!uploads) {
    const answers =
      audit.stage === 'draft'
        ? Object.entries(audit.answers).map(([key, {photoIds}]) => ({
            ...splitAnswerKey(key),
            photoIds,
          }))
        : audit.submission.answers;
    uploads = answers.flatMap(({questionKey, spotId, photoIds = []}) =>
      photoIds.map(id => ({id, auditId: audit.id, questionKey, ...(spotId && {spotId})})),
    );
    known.set(audit, uploads);
  }
  return uploads;
}

/** The photos of a spot whose removal can still be undone are kept, but are not among the uploads. */
export function photoIdsOf(audit: AuditRecord): string[] {
  if (audit.stage === 'sent') return audit.photoIds;
  const removed = audit.stage === 'draft' ? photoIdsIn(audit.removed?.answers) : [];
  return [...uploadsOf(audit).map(({id}) => id), ...removed];
}

/** Anything that the server said before its newest receipt may have been undone by a restore. */
function isListedSince({round}: Receipt, photo: PhotoRecord): boolean {
  return photo.upload === 'listed' && photo.round === round;
}

/** The server holds the photo for the submitted audit. An early upload alone proves nothing: it may have expired. */
export function isConfirmed(audit: AuditRecord, id: string, photo: PhotoRecord): boolean {
  if (audit.stage === 'draft' || !audit.receipt || photo.upload === 'dropped') return false;
  if (audit.stage === 'sent') return true;
  return isListedSince(audit.receipt, photo) || !audit.receipt.missingPhotoIds.includes(id);
}

export function isOwed(audit: QueuedAudit, id: string, photo: PhotoRecord): boolean {
  return photo.upload !== 'dropped' && !isConfirmed(audit, id, photo);
}

export function needsUpload(audit: AuditRecord, id: string, photo: PhotoRecord): boolean {
  if (photo.refusal) return false;
  if (audit.stage === 'draft') return photo.upload === 'none';
  return audit.stage === 'queued' && !!audit.receipt && isOwed(audit, id, photo);
}

/** An analysis may have expired or been lost with its upload, so it is asked for once more after each receipt. */
export function needsAnalysis(audit: AuditRecord, id: string, photo: PhotoRecord): boolean {
  const pending = photo.analysis === 'pending';
  if (audit.stage === 'draft') return pending && photo.upload === 'early';
  if (!audit.receipt || !isConfirmed(audit, id, photo)) return false;
  return pending || !isListedSince(audit.receipt, photo);
}
