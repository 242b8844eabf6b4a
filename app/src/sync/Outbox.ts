import {byStamp} from './Clock';
import type {QueuedAudit} from './format';
import {Lane, type Job} from './Lane';
import {isOwed, needsAnalysis, needsUpload, photoIdsOf, uploadsOf} from './photoProgress';
import {Sender, type Workspace} from './Sender';
import {Signal} from './Signal';

const MINUTE = 60_000;

/**
 * Decides what goes next: a location, then its audits, then their photos, then analysis.
 * The queue is the stored records themselves. Each kind has its own lane, so none holds up another.
 */
export class Outbox {
  /** A job has started or ended. */
  readonly changed = new Signal();
  readonly sender: Sender;
  readonly records: Lane;
  readonly photos: Lane;
  private readonly analyses: Lane;
  private readonly workspace: Workspace;
  private closed = false;
  private advanceQueued = false;

  constructor(workspace: Workspace) {
    this.workspace = workspace;
    this.sender = new Sender(workspace);
    this.records = this.lane(2, 5 * MINUTE, () => this.recordJobs());
    this.photos = this.lane(2, 5 * MINUTE, () => this.photoJobs());
    this.analyses = this.lane(1, 15 * MINUTE, () => this.analysisJobs());

    const {locations, audits, photos} = workspace.store;
    locations.changed.subscribe(() => this.advanceSoon());
    photos.changed.subscribe(() => this.advanceSoon());
    audits.changed.subscribe(({before, after}) => {
      // An edit to a draft must cost the same however long the queue is.
      if (before?.stage !== 'draft' || after?.stage !== 'draft') this.advanceSoon();
    });
  }

  /** New work has been stored. */
  admit(): void {
    for (const lane of this.lanes()) lane.admit();
  }

  /** Tries everything at once: on launch, reconnect, foreground and "Send now". */
  hurry(): void {
    if (this.sender.analysis === 'off') this.sender.analysis = 'loading';
    for (const lane of this.lanes()) lane.hurry();
  }

  close(): void {
    this.closed = true;
    for (const lane of this.lanes()) lane.stop();
  }

  private *recordJobs(): Iterable<Job> {
    const {store} = this.workspace;
    const locations = store.locations.all().filter(({receipt, refusal}) => !receipt && !refusal);
    for (const {location} of locations.sort((a, b) => byStamp(a.queued, b.queued)))
      yield this.job(location.id, failures => this.sender.sendLocation(location.id, failures));

    for (const audit of this.queued()) {
      const {id, receipt, refusal} = audit;
      const location = store.locations.peek(audit.location.id);
      if (!receipt && !refusal && (!location || location.receipt))
        yield this.job(id, failures => this.sender.sendAudit(id, failures));
      if (receipt && !uploadsOf(audit).some(({id}) => isOwed(audit, id, store.photo(id))))
        yield this.job(id, () => this.sender.settle(id));
    }
  }

  private *photoJobs(): Iterable<Job> {
    const {store} = this.workspace;
    const drafts = store.audits.all().filter(audit => audit.stage === 'draft');
    // A draft's photos go first: someone is waiting for their analysis.
    for (const audit of [...drafts, ...this.queued()])
      for (const upload of uploadsOf(audit))
        if (needsUpload(audit, upload.id, store.photo(upload.id)))
          yield this.job(upload.id, failures => this.sender.sendPhoto(upload, failures));
  }

  private *analysisJobs(): Iterable<Job> {
    if (this.sender.analysis === 'off') return;
    const {store} = this.workspace;
    const audits = store.audits.all();
    for (const stage of ['draft', 'queued', 'sent'])
      for (const audit of audits.filter(audit => audit.stage === stage))
        for (const id of photoIdsOf(audit))
          if (needsAnalysis(audit, id, store.photo(id)))
            yield this.job(id, failures => this.sender.analyse(id, audit.id, failures), 'analyse');
  }

  private queued(): QueuedAudit[] {
    return this.workspace.store.audits
      .all()
      .filter(audit => audit.stage === 'queued')
      .sort((a, b) => byStamp(a.queued, b.queued));
  }

  /** The lock spares a second tab from sending the same bytes. */
  private job(id: string, run: Job['run'], verb = 'send'): Job {
    const {platform} = this.workspace;
    return {id, run: failures => platform.exclusive(`${verb}/${id}`, () => run(failures))};
  }

  private lane(width: number, maxDelayMs: number, jobs: () => Iterable<Job>): Lane {
    const {platform, api} = this.workspace;
    return new Lane({
      time: platform.time,
      random: platform.random,
      width,
      maxDelayMs,
      jobs: () => (this.closed || api.needsSignIn ? [] : jobs()),
      onChange: () => this.changed.emit(),
    });
  }

  private lanes(): Lane[] {
    return [this.records, this.photos, this.analyses];
  }

  private advanceSoon(): void {
    if (this.advanceQueued) return;
    this.advanceQueued = true;
    void Promise.resolve().then(() => {
      this.advanceQueued = false;
      for (const lane of this.lanes()) lane.advance();
    });
  }
}
