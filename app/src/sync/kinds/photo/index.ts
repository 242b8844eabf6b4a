import type {PhotoUpload} from '@audit/core';
import {ApiError} from '../../../api/ApiError';
import {getSettings, postAnalysis, postPhoto} from '../../../api/calls';
import {dropPhoto} from '../../housekeeping';
import type {Attempt, Job} from '../../Lane';
import {needsAnalysis, needsUpload, photoIdsOf, uploadsOf} from '../../photoProgress';
import {queuedAudits, receiptOf} from '../audit/record';
import {sendAuditAgain} from '../audit/sentCopy';
import {deliver} from '../deliver';
import type {Kind, Post} from '../Kind';
import {FILE_MISSING, NEW_PHOTO, photoShape, type PhotoRecord} from './record';

async function upload(post: Post, photo: PhotoUpload, attempt: Attempt): Promise<void> {
  const {store, platform} = post;
  const {id, auditId} = photo;
  const audit = store.audits.read(auditId);
  if (!audit || !needsUpload(audit, id, store.photos.read(id) ?? NEW_PHOTO)) return;
  const file = await platform.files.uploadPart(store.photoPath(id));
  if (!file) return store.changePhoto(id, {refusal: FILE_MISSING});
  const {receipt, refusal} = await deliver(post, postPhoto(photo, file), attempt, () => file.size);
  if (refusal?.code === 'photo_removed') return dropPhoto(post, id);
  if (store.photos.read(id)?.upload === 'dropped') return;
  if (!receipt) return store.changePhoto(id, {refusal});

  // An upload that expired took its analysis with it, so the server's word replaces ours.
  store.changePhoto(id, {
    upload: receipt.listed ? 'listed' : 'early',
    round: receiptOf(audit)?.round,
    analysis: receipt.analysisStatus === 'done' ? 'done' : 'pending',
    detections: receipt.detections,
  });
  if (audit.stage === 'queued' && !receipt.listed) {
    await sendAuditAgain(post, audit);
    post.doubted.emit();
    throw new ApiError('not_now');
  }
}

async function analyse(post: Post, id: string, auditId: string, attempt: Attempt): Promise<void> {
  const {store, api, analysis} = post;
  const audit = store.audits.read(auditId);
  if (!audit || !needsAnalysis(audit, id, store.photos.read(id) ?? NEW_PHOTO)) return;
  const {receipt, refusal} = await deliver(post, postAnalysis(id), attempt).catch(
    async (error: unknown) => {
      if (error instanceof ApiError && error.code === 'analysis_unavailable')
        analysis.state = (await api.request(getSettings)).analysis;
      throw error;
    },
  );
  analysis.state = 'ready';
  if (store.photos.read(id)?.upload === 'dropped') return;
  const submitted = audit.stage !== 'draft';
  if (!submitted && refusal?.code === 'not_found') {
    // The early upload has expired.
    store.changePhoto(id, {upload: 'none'});
    throw new ApiError('not_now');
  }
  store.changePhoto(id, {
    analysis: receipt ? 'done' : 'failed',
    detections: receipt?.detections ?? [],
    ...(submitted && {upload: 'listed', round: receiptOf(audit)?.round}),
  });
  if (submitted && receipt) post.received.emit(undefined);
  if (submitted && refusal?.code === 'not_found') post.doubted.emit();
}

function* uploadJobs(post: Post): Iterable<Job> {
  const {store} = post;
  const audits = store.audits.all();
  // A draft's photos go first: someone is waiting for their analysis.
  for (const audit of [...audits.filter(audit => audit.stage === 'draft'), ...queuedAudits(audits)])
    for (const photo of uploadsOf(audit))
      if (needsUpload(audit, photo.id, store.photo(photo.id)))
        yield {id: photo.id, run: attempt => upload(post, photo, attempt)};
}

function* analysisJobs(post: Post): Iterable<Job> {
  const {store, analysis} = post;
  if (analysis.state === 'off') return;
  const audits = store.audits.all();
  for (const stage of ['draft', 'queued', 'sent'])
    for (const audit of audits.filter(audit => audit.stage === stage))
      for (const id of photoIdsOf(audit))
        if (needsAnalysis(audit, id, store.photo(id)))
          yield {id: `${id}/analysis`, run: attempt => analyse(post, id, audit.id, attempt)};
}

/** A photo goes early while its audit is a draft, and otherwise waits for the audit's receipt. Its audit describes it. */
export const photoKind: Kind<PhotoRecord> = {
  prefix: 'photo/',
  shape: photoShape,
  open: post => ({jobs: {photos: () => uploadJobs(post), analysis: () => analysisJobs(post)}}),
};
