import type {PhotoUpload} from '@audit/core';
import type {AuditRecord, Draft, PhotoRecord, QueuedAudit} from './format';

const known = new WeakMap<Draft | QueuedAudit, PhotoUpload[]>();

export function uploadsOf(audit: Draft | QueuedAudit): PhotoUpload[] {
  let uploads = known.get(audit);
  if (!uploads) {
    const answers =
      audit.stage === 'draft'
        ? Object.entries(audit.answers).map(([questionKey, {photoIds}]) => ({
            questionKey,
            photoIds,
          }))
        : audit.submission.answers;
    uploads = answers.flatMap(({questionKey, photoIds = []}) =>
      photoIds.map(id => ({id, auditId: audit.id, questionKey})),
    );
    known.set(audit, uploads);
  }
  return uploads;
}

export function photoIdsOf(audit: AuditRecord): string[] {
  return audit.stage === 'sent' ? audit.photoIds : uploadsOf(audit).map(({id}) => id);
}

/** The server holds the photo for the submitted audit. An early upload alone proves nothing: it may have expired. */
export function isConfirmed({receipt}: QueuedAudit, id: string, photo: PhotoRecord): boolean {
  return !!receipt && (photo.upload === 'listed' || !receipt.missingPhotoIds.includes(id));
}

export function isOwed(audit: QueuedAudit, id: string, photo: PhotoRecord): boolean {
  return photo.upload !== 'dropped' && !isConfirmed(audit, id, photo);
}
