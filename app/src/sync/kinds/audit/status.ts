import {isConfirmed, isOwed, photoIdsOf} from '../../photoProgress';
import type {OutboxItem, Progress} from '../../status';
import type {Store} from '../../Store';
import type {Refusal} from '../../stored/parts';
import type {Workspace} from '../../Workspace';
import type {QueuedAudit, SentAudit} from './record';

/** Why the server will not take the answers: it refused them, or their location. */
export function refusalOf(store: Store, audit: QueuedAudit | SentAudit): Refusal | undefined {
  if (audit.stage === 'sent' || audit.receipt) return undefined;
  return audit.refusal ?? store.locations.peek(audit.location.id)?.refusal;
}

/** The one place that says how far an audit has come. Every screen words what this returns. */
export function auditStatus(
  {store, clock}: Workspace,
  progress: Progress,
  audit: QueuedAudit | SentAudit,
): OutboxItem {
  const {id, receipt} = audit;
  const photoIds = photoIdsOf(audit).filter(photoId => store.photo(photoId).upload !== 'dropped');
  const sent = photoIds.filter(photoId => isConfirmed(audit, photoId, store.photo(photoId)));
  const item = {
    kind: 'audit' as const,
    id,
    name: audit.stage === 'sent' ? audit.receipt.locationName : audit.location.name,
    queuedAt: clock.timeOf(audit.queued),
    received: !!receipt,
    again: audit.stage === 'queued' && !!audit.correctedTime,
    photos: {sent: sent.length, total: photoIds.length},
    photoProblems: [],
    refusal: refusalOf(store, audit) ?? null,
    waitReason: null,
  };
  if (audit.stage === 'sent') return {...item, state: 'sent'};
  if (item.refusal) return {...item, state: 'attention'};

  const owed = receipt ? photoIds.filter(one => isOwed(audit, one, store.photo(one))) : [];
  if (receipt && owed.length === 0) return {...item, again: false, state: 'sent'};
  const photoProblems = owed.flatMap(photoId => {
    const {refusal} = store.photo(photoId);
    return refusal ? {...refusal, photoId} : [];
  });
  if (progress.isRunning('records', id) || owed.some(one => progress.isRunning('photos', one)))
    return {...item, photoProblems, state: 'sending'};
  if (photoProblems.length > 0) return {...item, photoProblems, state: 'attention'};

  const [nextPhoto] = owed;
  if (nextPhoto)
    return {...item, state: 'waiting', waitReason: progress.waitReason('photos', nextPhoto)};
  const location = receipt ? undefined : store.locations.peek(audit.location.id);
  const ahead = location && !location.receipt ? audit.location.id : undefined;
  const reason = progress.waitReason('records', ahead ?? id);
  return {...item, state: 'waiting', waitReason: ahead && reason === 'turn' ? 'location' : reason};
}
