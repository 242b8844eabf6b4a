import type {Audit, Photo, PhotoUpload} from '@audit/core';
import type {Api} from '../api/Api';
import {ApiError, isRefusal} from '../api/ApiError';
import {getSettings, postAnalysis, postAudit, postLocation, postPhoto} from '../api/calls';
import {TIMEOUT_MS, type Call} from '../api/transport';
import type {Clock} from './Clock';
import {FILE_MISSING, NEW_PHOTO, type Refusal} from './format';
import {isOwed, needsAnalysis, needsUpload, photoIdsOf} from './photoProgress';
import type {Platform} from './platform';
import {Signal} from './Signal';
import type {Store} from './Store';

export interface Workspace {
  platform: Platform;
  store: Store;
  api: Api;
  clock: Clock;
}

type Outcome<Reply> =
  {receipt: Reply; refusal?: undefined} | {receipt?: undefined; refusal: Refusal};

const PHOTO_TIMEOUT_MS = 60_000;

/**
 * Sends one item and stores what came of it. Each step reads storage before it sends and again
 * before it writes, and any step may be repeated, so a kill or a second tab can do no harm.
 */
export class Sender {
  /** The server's data has changed. Carries the audit, when one was received. */
  readonly received = new Signal<Audit | undefined>();
  /** What the server last said about its analysis. */
  analysis: 'ready' | 'loading' | 'off' = 'ready';
  private readonly workspace: Workspace;

  constructor(workspace: Workspace) {
    this.workspace = workspace;
  }

  async sendLocation(id: string, failures: number): Promise<void> {
    const {locations} = this.workspace.store;
    const record = locations.read(id);
    if (!record || record.receipt || record.refusal) return;
    const outcome = await this.send(postLocation(record.location), TIMEOUT_MS, failures);
    if (locations.read(id)) locations.note(id, {...record, ...outcome});
    if (outcome.receipt) this.received.emit(undefined);
  }

  async sendAudit(id: string, failures: number): Promise<void> {
    const {store, clock} = this.workspace;
    const audit = store.audits.read(id);
    if (audit?.stage !== 'queued' || audit.receipt || audit.refusal) return;
    const {submission, queued} = audit;
    const call = postAudit(submission, () => clock.nowFor(queued));
    const outcome = await this.send(call, TIMEOUT_MS, failures);
    if (outcome.receipt) this.received.emit({...outcome.receipt, answers: submission.answers});
    if (store.audits.read(id)?.stage === 'queued') store.audits.note(id, {...audit, ...outcome});
  }

  async sendPhoto(upload: PhotoUpload, failures: number): Promise<void> {
    const {store, platform} = this.workspace;
    const {id, auditId} = upload;
    const audit = store.audits.read(auditId);
    if (!audit || !needsUpload(audit, id, store.photos.read(id) ?? NEW_PHOTO)) return;
    const file = await platform.files.uploadPart(store.photoPath(id));
    const {receipt, refusal}: Outcome<Photo> = file
      ? await this.send(postPhoto(upload, file), PHOTO_TIMEOUT_MS, failures)
      : {refusal: FILE_MISSING};
    if (!receipt) return store.changePhoto(id, {refusal});
    // An upload that expired took its analysis with it, so the server's word replaces ours.
    store.changePhoto(id, {
      upload: receipt.listed ? 'listed' : 'early',
      analysis: receipt.analysisStatus === 'done' ? 'done' : 'pending',
      detections: receipt.detections,
    });

    if (audit.stage === 'queued' && !receipt.listed) {
      // The server no longer knows the audit, as after a restore from backup. It goes again.
      const now = store.audits.read(auditId);
      if (now?.stage === 'queued') store.audits.note(auditId, {...now, receipt: undefined});
      throw new ApiError('not_now');
    }
  }

  /** Lets go of an audit's answers and files, once the server has confirmed all of it. */
  async settle(id: string): Promise<void> {
    const {store, platform} = this.workspace;
    const audit = store.audits.read(id);
    if (audit?.stage !== 'queued' || !audit.receipt) return;
    const all = photoIdsOf(audit);
    if (all.some(photoId => isOwed(audit, photoId, store.photo(photoId)))) return;
    const photoIds = all.filter(photoId => store.photo(photoId).upload !== 'dropped');
    const {queued, receipt} = audit;
    store.audits.put(id, {stage: 'sent', id, queued, receipt, photoIds});
    if (all.length > 0) this.received.emit(undefined);
    for (const photoId of all) await platform.files.remove(store.photoPath(photoId));
  }

  async analyse(id: string, auditId: string, failures: number): Promise<void> {
    const {store, api} = this.workspace;
    const audit = store.audits.read(auditId);
    if (!audit || !needsAnalysis(audit, id, store.photos.read(id) ?? NEW_PHOTO)) return;
    const {receipt, refusal} = await this.send(postAnalysis(id), PHOTO_TIMEOUT_MS, failures).catch(
      async (error: unknown) => {
        if (error instanceof ApiError && error.code === 'analysis_unavailable')
          this.analysis = (await api.request(getSettings)).analysis;
        throw error;
      },
    );
    this.analysis = 'ready';
    const submitted = audit.stage !== 'draft';
    if (!submitted && refusal?.code === 'not_found') {
      // The early upload has expired.
      store.changePhoto(id, {upload: 'none'});
      throw new ApiError('not_now');
    }
    store.changePhoto(id, {
      analysis: receipt ? 'done' : 'failed',
      detections: receipt?.detections ?? [],
      ...(submitted && {upload: 'listed'}),
    });
    if (submitted) this.received.emit(undefined);
  }

  /** Each failure allows the next try more time, so that a very slow link gets through in the end. */
  private async send<Reply>(
    call: Call<Reply>,
    timeoutMs: number,
    failures: number,
  ): Promise<Outcome<Reply>> {
    try {
      const patience = 1 + Math.min(failures, 4);
      return {
        receipt: await this.workspace.api.request({...call, timeoutMs: timeoutMs * patience}),
      };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return {refusal: {code: error.code, message: error.message}};
    }
  }
}
