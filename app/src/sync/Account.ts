import {
  newLocationSchema,
  type Audit,
  type AuditSummary,
  type NewLocation,
  type QuestionSet,
  type User,
} from '@audit/core';
import {z} from 'zod';
import type {Api} from '../api/Api';
import {isRefusal} from '../api/ApiError';
import {postVoid} from '../api/calls';
import type {Unsubscribe} from '../device/types';
import type {Clock} from './Clock';
import {Drafts} from './drafts/Drafts';
import {QuestionSets} from './drafts/QuestionSets';
import {dropPhoto, dropReplaced, sweep} from './housekeeping';
import {releaseForRoom} from './kinds/audit/sentCopy';
import {fateKind} from './kinds/fate';
import type {Post} from './kinds/Kind';
import {queueLanguage, unsentLanguage} from './kinds/language';
import {sendLock} from './Lane';
import {learnerFor, learnVoided, type Learner} from './learning';
import {Outbox} from './Outbox';
import {
  judgeOlderAudits,
  ownAudits,
  ownLocations,
  type OwnAudit,
  type OwnLocation,
} from './ownWork';
import {uploadsOf} from './photoProgress';
import type {Platform} from './platform';
import {
  clearRefusal,
  discardRefused,
  hasWorkAt,
  makeEditableCopy,
  moveToNewLocation,
} from './remedies';
import {Derived, Signal} from './Signal';
import type {OutboxState} from './status';
import {Store} from './Store';
import {WorkError} from './WorkError';

const SWEEP_DELAY_MS = 60_000;

/** Everything that one signed-in account has on this device, and can do with it. */
export class Account implements Post {
  readonly received = new Signal<Audit | undefined>();
  readonly profileChanged = new Signal<User>();
  readonly doubted = new Signal();
  readonly analysis: Post['analysis'] = {state: 'ready'};
  readonly userId: string;
  readonly platform: Platform;
  readonly clock: Clock;
  readonly api: Api;
  readonly store: Store;
  readonly sets: QuestionSets;
  readonly outbox: Outbox;
  readonly drafts: Drafts;
  readonly learn: Learner;
  readonly outboxState: Derived<OutboxState>;
  readonly locations: Derived<OwnLocation[]>;
  readonly submitted: Derived<OwnAudit[]>;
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
    this.learn = learnerFor(this, () => this.outbox.hurry());
    this.outboxState = new Derived(() => this.outbox.describe());
    this.locations = new Derived(() => ownLocations(this));
    this.submitted = new Derived(() => ownAudits(this));

    this.outbox.changed.subscribe(this.outboxState.invalidate);
    store.workChanged.subscribe(this.outboxState.invalidate);
    store.locations.changed.subscribe(this.locations.invalidate);
    store.locations.changed.subscribe(this.submitted.invalidate);
    store.of(fateKind).changed.subscribe(this.submitted.invalidate);
    store.audits.changed.subscribe(({after}) => {
      if (after?.stage !== 'draft') this.submitted.invalidate();
    });
    store.photos.changed.subscribe(({after}) => {
      if (after?.upload === 'dropped') this.submitted.invalidate();
    });
    judgeOlderAudits(this, this.sets).catch(() => undefined);
    this.scheduleSweep();
  }

  createLocation(fields: Omit<NewLocation, 'id'>): NewLocation {
    const location = newLocationSchema.parse({...fields, id: this.platform.newId()});
    this.store.locations.put(location.id, {location, queued: this.clock.stamp()});
    this.outbox.admit();
    return location;
  }

  /** Needs the server even for an unsent location, whose receipt may merely have been lost. */
  async deleteLocation(id: string): Promise<void> {
    if (hasWorkAt(this.store, id)) throw new WorkError('location_has_work');
    await this.platform.exclusive(sendLock(id), async () => {
      await this.api
        .request({method: 'DELETE', path: `/locations/${id}`, schema: z.unknown()})
        .catch((error: unknown) => {
          if (!isRefusal(error) || error.code !== 'not_found') throw error;
        });
      this.learn.locations({deletedIds: [id]});
    });
    this.received.emit(undefined);
  }

  async voidAudit(id: string, reason?: string): Promise<AuditSummary> {
    const summary = await this.api.request(postVoid(id, reason));
    await learnVoided(this, id, summary);
    this.received.emit(undefined);
    return summary;
  }

  chooseLanguage(tag: string): void {
    queueLanguage(this, tag);
    this.outbox.admit();
  }

  unsentLanguage(): string | undefined {
    return unsentLanguage(this);
  }

  /** Ends every wait, and lets the requests under way go on. */
  async sendNow(): Promise<void> {
    if (this.api.needsSignIn) await this.api.resume();
    this.outbox.hurry();
  }

  /** For the auditor's own "Send now": requests that may be hanging are made again. */
  startAfresh(): Promise<void> {
    this.outbox.startAfresh();
    this.doubted.emit();
    return this.sendNow();
  }

  /** A restore ends every session, so a sign-in is the time to ask what the server still holds. */
  signedIn(): void {
    this.doubted.emit();
    this.outbox.hurry();
  }

  tryAgain(id: string): void {
    clearRefusal(this, id);
    this.outbox.hurry();
  }

  editableCopy(id: string, to?: QuestionSet): Promise<string> {
    return makeEditableCopy(this, id, to).finally(() => this.outbox.admit());
  }

  sendToNewLocation(auditId: string): void {
    moveToNewLocation(this, auditId);
    this.outbox.hurry();
  }

  discard(id: string): Promise<void> {
    return discardRefused(this, id);
  }

  /** Gives up a photo that cannot be sent. The frozen audit is not touched. */
  async sendWithout(photoId: string): Promise<void> {
    if (this.store.photos.read(photoId)?.refusal) await dropPhoto(this, photoId);
  }

  /** Makes room by giving up the oldest copy of what was sent. False if there is none. */
  releaseSentCopy(): false | {filesGone: Promise<void>} {
    const released = releaseForRoom(this);
    return !!released && {filesGone: released.catch(() => undefined)};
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

  /** Only files that were here at launch, and are still unused a minute later, count as orphans. */
  private scheduleSweep(): void {
    const atLaunch = this.platform.files.list(this.store.photoFolder).catch(() => []);
    this.cancelSweep = this.platform.time.after(SWEEP_DELAY_MS, () => {
      // A sweep that fails costs only space, and the next launch tries again.
      atLaunch
        .then(paths => sweep(this, paths))
        .then(() => this.sets.tidy())
        .catch(() => undefined);
    });
  }
}
