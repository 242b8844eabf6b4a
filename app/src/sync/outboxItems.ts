import {ApiError, type FailureKind} from '../api/ApiError';
import type {Unreadable} from './Collection';
import type {LocationRecord, QueuedAudit, Refusal, SentAudit} from './format';
import type {Outbox} from './Outbox';
import {isConfirmed, isOwed, uploadsOf} from './photoProgress';
import type {Workspace} from './Sender';

export type ItemState = 'waiting' | 'sending' | 'sent' | 'attention';

/** Why an item is waiting. `turn` means that nothing is wrong. */
export type WaitReason = Exclude<FailureKind, 'refused'> | 'storage' | 'location' | 'turn';

export interface PhotoProblem extends Refusal {
  photoId: string;
  questionKey: string;
}

export interface OutboxItem {
  kind: 'location' | 'audit';
  id: string;
  name: string;
  state: ItemState;
  /** Milliseconds, by the device's clock as it is set now. */
  queuedAt: number;
  waitReason: WaitReason | null;
  /** The server's reason, when it refused this item or this audit's location. */
  refusal: Refusal | null;
  /** The server has the item itself, though some of its photos may still be here. */
  received: boolean;
  photos: {sent: number; total: number};
  photoProblems: PhotoProblem[];
}

export interface OutboxState {
  /** Unsent items oldest first, then sent ones newest first. */
  items: OutboxItem[];
  unsentCount: number;
  attentionCount: number;
  oldestUnsentAt: number | null;
  sending: boolean;
  unreadable: Unreadable[];
}

const SENT_SHOWN = 20;
const PLAIN = {waitReason: null, refusal: null, photos: {sent: 0, total: 0}, photoProblems: []};

function waitReasonOf({api}: Workspace, error: unknown): WaitReason {
  if (api.needsSignIn) return 'signed_out';
  if (error === undefined) return 'turn';
  if (!(error instanceof ApiError)) return 'storage';
  return error.kind === 'refused' || error.kind === 'signed_out' ? 'turn' : error.kind;
}

function locationItem(workspace: Workspace, outbox: Outbox, record: LocationRecord): OutboxItem {
  const {id, name} = record.location;
  const item = {
    ...PLAIN,
    kind: 'location' as const,
    id,
    name,
    queuedAt: workspace.clock.timeOf(record.queued),
    received: !!record.receipt,
  };
  if (record.receipt) return {...item, state: 'sent'};
  if (record.refusal) return {...item, state: 'attention', refusal: record.refusal};
  if (outbox.records.isRunning(id)) return {...item, state: 'sending'};
  const waitReason = waitReasonOf(workspace, outbox.records.lastError(id));
  return {...item, state: 'waiting', waitReason};
}

function queuedItem(workspace: Workspace, outbox: Outbox, audit: QueuedAudit): OutboxItem {
  const {store, clock} = workspace;
  const {id, receipt} = audit;
  const uploads = uploadsOf(audit).filter(({id}) => store.photo(id).upload !== 'dropped');
  const owed = uploads.filter(({id}) => isOwed(audit, id, store.photo(id)));
  const photoProblems = (receipt ? owed : []).flatMap(({id: photoId, questionKey}) => {
    const {refusal} = store.photo(photoId);
    return refusal ? [{...refusal, photoId, questionKey}] : [];
  });
  const sent = uploads.filter(({id}) => isConfirmed(audit, id, store.photo(id))).length;
  const item = {
    ...PLAIN,
    kind: 'audit' as const,
    id,
    name: audit.location.name,
    queuedAt: clock.timeOf(audit.queued),
    received: !!receipt,
    photos: {sent, total: uploads.length},
    photoProblems,
  };

  const location = receipt ? undefined : store.locations.peek(audit.location.id);
  const refusal = audit.refusal ?? location?.refusal;
  if (refusal) return {...item, state: 'attention', refusal};
  if (outbox.records.isRunning(id) || owed.some(({id}) => outbox.photos.isRunning(id)))
    return {...item, state: 'sending'};
  if (photoProblems.length > 0) return {...item, state: 'attention'};

  const [nextPhoto] = receipt ? owed : [];
  const error = nextPhoto ? outbox.photos.lastError(nextPhoto.id) : outbox.records.lastError(id);
  const reason = waitReasonOf(workspace, error);
  const behindLocation = reason === 'turn' && location && !location.receipt;
  return {...item, state: 'waiting', waitReason: behindLocation ? 'location' : reason};
}

function sentItem({clock}: Workspace, {id, receipt, queued, photoIds}: SentAudit): OutboxItem {
  return {
    ...PLAIN,
    kind: 'audit',
    id,
    name: receipt.locationName,
    state: 'sent',
    queuedAt: clock.timeOf(queued),
    received: true,
    photos: {sent: photoIds.length, total: photoIds.length},
  };
}

export function describeOutbox(workspace: Workspace, outbox: Outbox): OutboxState {
  const {store} = workspace;
  const items = store.locations.all().map(record => locationItem(workspace, outbox, record));
  for (const audit of store.audits.all()) {
    if (audit.stage === 'queued') items.push(queuedItem(workspace, outbox, audit));
    if (audit.stage === 'sent') items.push(sentItem(workspace, audit));
  }
  items.sort((a, b) => a.queuedAt - b.queuedAt);
  const unsent = items.filter(({state}) => state !== 'sent');
  const sent = items.filter(({state}) => state === 'sent');
  return {
    items: [...unsent, ...sent.slice(-SENT_SHOWN).reverse()],
    unsentCount: unsent.length,
    attentionCount: unsent.filter(({state}) => state === 'attention').length,
    oldestUnsentAt: unsent[0]?.queuedAt ?? null,
    sending: unsent.some(({state}) => state === 'sending'),
    unreadable: store.unreadable(),
  };
}
