import type {PhotoUpload} from '@audit/core';
import type {AuditRecord, PhotoRecord, QueuedAudit} from './format';
import type {Draft} from './drafts/shape';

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

export function needsUpload(audit: AuditRecord, id: string, photo: PhotoRecord): boolean {
  if (photo.refusal) return false;
  if (audit.stage === 'draft') return photo.upload === 'none';
  return audit.stage === 'queued' && !!audit.receipt && isOwed(audit, id, photo);
}

/** The analysis of an early upload may have expired with it, so it is asked for once more after Submit. */
export function needsAnalysis(audit: AuditRecord, id: string, photo: PhotoRecord): boolean {
  const [pending, early] = [photo.analysis === 'pending', photo.upload === 'early'];
  if (audit.stage === 'draft') return pending && early;
  return (pending || early) && (audit.stage === 'sent' || isConfirmed(audit, id, photo));
}
