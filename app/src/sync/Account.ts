import {newLocationSchema, type AuditSummary, type NewLocation} from '@audit/core';
import {z} from 'zod';
import type {Api} from '../api/Api';
import {isRefusal} from '../api/ApiError';
import {postVoid} from '../api/calls';
import type {Unsubscribe} from '../device/types';
import type {Clock} from './Clock';
import {Drafts} from './drafts/Drafts';
import {dropReplaced, pruneSent, sweep} from './housekeeping';
import {Outbox} from './Outbox';
import {describeOutbox, type OutboxState} from './outboxItems';
import {uploadsOf} from './photoProgress';
import type {Platform} from './platform';
import {QuestionSets} from './drafts/QuestionSets';
import {clearRefusal, discardRefused, hasWorkAt, makeEditableCopy} from './remedies';
import type {Workspace} from './Sender';
import {Derived} from './Signal';
import {Store} from './Store';
import {WorkError} from './WorkError';
import type {LocationRecord, QueuedAudit, SentAudit} from './format';

const SWEEP_DELAY_MS = 60_000;

/** Everything that one signed-in account has on this device, and can do with it. */
export class Account implements Workspace {
  readonly userId: string;
  readonly platform: Platform;
  readonly clock: Clock;
  readonly api: Api;
  readonly store: Store;
  readonly sets: QuestionSets;
  readonly outbox: Outbox;
  readonly drafts: Drafts;
  readonly outboxState: Derived<OutboxState>;
  readonly locations: Derived<LocationRecord[]>;
  readonly submitted: Derived<(QueuedAudit | SentAudit)[]>;
  private cancelSweep: Unsubscribe | undefined;

  constructor(userId: string, platform: Platform, clock: Clock, api: Api) {
    this.userId = userId;
    this.platform = platform;
    this.clock = clock;
    this.api = api;
    const store = (this.store = new Store(platform.records, userId));
    dropReplaced(store);
    this.sets = new QuestionSets(this);
    this.outbox = new Outbox(this);
    this.drafts = new Drafts(this, this.sets, this.outbox);
    this.outboxState = new Derived(() => describeOutbox(this, this.outbox));
    this.locations = new Derived(() => store.locations.all());
    this.submitted = new Derived(() => store.audits.all().filter(audit => audit.stage !== 'draft'));

    this.outbox.changed.subscribe(this.outboxState.invalidate);
    store.photos.changed.subscribe(this.outboxState.invalidate);
    store.locations.changed.subscribe(this.outboxState.invalidate);
    store.locations.changed.subscribe(this.locations.invalidate);
    store.audits.changed.subscribe(({after}) => {
      if (after?.stage === 'draft') return;
      this.outboxState.invalidate();
      this.submitted.invalidate();
    });
    this.scheduleSweep();
  }

  createLocation(fields: Omit<NewLocation, 'id'>): NewLocation {
    const location = newLocationSchema.parse({...fields, id: this.platform.newId()});
    this.store.locations.put(location.id, {location, queued: this.clock.stamp()});
    this.outbox.admit();
    return location;
  }

  /** Forgets sent locations that the list of locations now holds by itself. */
  releaseLocations(ids: readonly string[]): void {
    for (const id of ids)
      if (this.store.locations.peek(id)?.receipt) this.store.locations.remove(id);
  }

  /** Needs the server even for an unsent location, whose receipt may merely have been lost. */
  async deleteLocation(id: string): Promise<void> {
    if (hasWorkAt(this.store, id)) throw new WorkError('location_has_work');
    await this.platform.exclusive(`send/${id}`, async () => {
      await this.api
        .request({method: 'DELETE', path: `/locations/${id}`, schema: z.unknown()})
        .catch((error: unknown) => {
          if (!isRefusal(error) || error.code !== 'not_found') throw error;
        });
      if (this.store.locations.read(id)) this.store.locations.remove(id);
    });
    this.outbox.sender.received.emit(undefined);
  }

  async voidAudit(id: string, reason?: string): Promise<AuditSummary> {
    const receipt = await this.api.request(postVoid(id, reason));
    this.outbox.sender.received.emit(undefined);
    return receipt;
  }

  async sendNow(): Promise<void> {
    if (this.api.needsSignIn) await this.api.resume();
    this.outbox.hurry();
  }

  tryAgain(id: string): void {
    clearRefusal(this, id);
    this.outbox.hurry();
  }

  editableCopy(id: string): Promise<string> {
    return makeEditableCopy(this, id).finally(() => this.outbox.admit());
  }

  discard(id: string): Promise<void> {
    return discardRefused(this, id);
  }

  /** Gives up a photo that cannot be sent. The frozen audit is not touched. */
  sendWithout(photoId: string): void {
    if (this.store.photos.read(photoId)?.refusal)
      this.store.changePhoto(photoId, {upload: 'dropped'});
  }

  /** True while a draft or an unsent audit lists the photo, so that its file belongs on the device. */
  holdsPhoto(photoId: string): boolean {
    return this.store.audits
      .all()
      .some(audit => audit.stage !== 'sent' && uploadsOf(audit).some(({id}) => id === photoId));
  }

  retryAnalysis(photoId: string): void {
    const {analysis, refusal} = this.store.photo(photoId);
    if (analysis === 'failed' || refusal)
      this.store.changePhoto(photoId, {analysis: 'pending', refusal: undefined});
    this.outbox.hurry();
  }

  close(): void {
    this.cancelSweep?.();
    this.outbox.close();
    this.api.close();
    this.store.close();
  }

  /** Removes all of the account's work from the device. */
  async wipe(): Promise<void> {
    const {records, files} = this.platform;
    for (const key of records.keys()) if (key.startsWith(this.store.prefix)) records.remove(key);
    for (const path of await files.list(this.store.photoFolder)) await files.remove(path);
  }

  /** Only files that were here at launch, and are still unused a minute later, count as orphans. */
  private scheduleSweep(): void {
    const atLaunch = this.platform.files.list(this.store.photoFolder).catch(() => []);
    this.cancelSweep = this.platform.time.after(SWEEP_DELAY_MS, () => {
      // A sweep that fails costs only space, and the next launch tries again.
      atLaunch.then(paths => this.tidy(paths)).catch(() => undefined);
    });
  }

  private async tidy(paths: string[]): Promise<void> {
    pruneSent(this.store);
    await sweep(this, paths);
    if (this.store.audits.unreadable().length === 0) this.sets.unpinUnused();
  }
}
