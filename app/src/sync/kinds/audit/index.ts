import {ERRORS, type AuditReceipt} from '@audit/core';
import {strToU8} from 'fflate';
import {ApiError} from '../../../api/ApiError';
import {getQuestionSet, postAudit} from '../../../api/calls';
import {dropPhoto} from '../../housekeeping';
import type {Attempt, Job} from '../../Lane';
import {isOwed, uploadsOf} from '../../photoProgress';
import type {Refusal} from '../../stored/parts';
import {deliver, type Delivery} from '../deliver';
import {fateKind} from '../fate';
import type {Kind, Post} from '../Kind';
import {sendLocationAgain} from '../location';
import {
  auditShape,
  queuedAudits,
  receiptSchema,
  type AuditRecord,
  type QueuedAudit,
} from './record';
import {settle} from './sentCopy';
import {auditStatus} from './status';

function refusalOf(code: 'location_deleted' | 'unknown_question_set'): Refusal {
  return {code, message: ERRORS[code].message};
}

/** Format 1 named a set by its number alone, which a restored server may have given to another. */
async function namesAnotherSet(post: Post, audit: QueuedAudit, attempt: Attempt): Promise<boolean> {
  const {questionSetId, questionSetVersion} = audit.submission;
  if (questionSetId || questionSetVersion === 1) return false;
  const own = await post.sets.onDevice(audit.submission);
  const {receipt} = await deliver(post, getQuestionSet(questionSetVersion), attempt);
  return !!own && !!receipt && own.id !== receipt.id;
}

async function offer(post: Post, audit: QueuedAudit, at: Attempt): Promise<Delivery<AuditReceipt>> {
  const {submission, queued, correctedTime, location} = audit;
  if (await namesAnotherSet(post, audit, at)) return {refusal: refusalOf('unknown_question_set')};
  const call = postAudit(submission, () => post.clock.nowFor(queued), correctedTime);
  const outcome = await deliver(post, call, at, () => strToU8(JSON.stringify(submission)).length);
  if (outcome.refusal?.code !== 'unknown_location') return outcome;

  // The server was restored from before this location. Its creator's device may never come back.
  post.doubted.emit();
  const fate = post.store.of(fateKind).read(location.id);
  if (fate && !fate.into) return {refusal: refusalOf('location_deleted')};
  sendLocationAgain(post, location);
  throw new ApiError('not_now');
}

async function send(post: Post, id: string, attempt: Attempt): Promise<void> {
  const {store, platform} = post;
  const audit = store.audits.read(id);
  if (audit?.stage !== 'queued' || audit.receipt || audit.refusal) return;
  const {receipt, refusal} = await offer(post, audit, attempt);
  for (const photoId of receipt?.removedPhotoIds ?? []) await dropPhoto(post, photoId);
  const now = store.audits.read(id);
  if (now?.stage !== 'queued' || now.receipt) return;
  if (!receipt) return store.audits.note(id, {...now, refusal});
  const {answers, spots = []} = audit.submission;
  store.audits.note(id, {
    ...now,
    receipt: receiptSchema.parse({...receipt, round: platform.newId()}),
  });
  post.received.emit({...receipt, answers, spots});
}

function* jobs(post: Post): Iterable<Job> {
  const {store} = post;
  for (const audit of queuedAudits(store.audits.all())) {
    const {id, receipt, refusal} = audit;
    const location = store.locations.peek(audit.location.id);
    if (!receipt && !refusal && (!location || location.receipt))
      yield {id, run: attempt => send(post, id, attempt)};
    if (receipt && !uploadsOf(audit).some(({id}) => isOwed(audit, id, store.photo(id))))
      yield {id, run: () => Promise.resolve(finish(post, audit))};
  }
}

function finish(post: Post, audit: QueuedAudit): void {
  settle(post, audit.id);
  if (uploadsOf(audit).length > 0) post.received.emit(undefined);
}

/** An audit waits for its location, if that was made on this device. */
export const auditKind: Kind<AuditRecord> = {
  prefix: 'audit/',
  shape: auditShape,
  open: post => ({
    jobs: {records: () => jobs(post)},
    items: progress =>
      post.store.audits
        .all()
        .flatMap(audit => (audit.stage === 'draft' ? [] : auditStatus(post, progress, audit))),
  }),
};
