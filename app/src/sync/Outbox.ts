import {KINDS} from './kinds';
import type {Courier, LaneName, Post} from './kinds/Kind';
import {Lane, type Job} from './Lane';
import {Signal} from './Signal';
import {summarise, waitReasonOf, type OutboxState, type Progress} from './status';

const MINUTE = 60_000;

/**
 * Runs the jobs of every kind. The queue is the stored records themselves. There are several lanes,
 * so that a slow photo holds up no answers.
 */
export class Outbox {
  /** A job has started or ended. */
  readonly changed = new Signal();
  readonly analysis: Post['analysis'];
  private readonly lanes: Record<LaneName, Lane>;
  private readonly couriers: Courier[];
  private readonly post: Post;
  private closed = false;
  private advanceQueued = false;

  constructor(post: Post) {
    this.post = post;
    this.analysis = post.analysis;
    this.lanes = {
      records: this.lane('records', 2, 5 * MINUTE),
      photos: this.lane('photos', 2, 5 * MINUTE),
      analysis: this.lane('analysis', 1, 15 * MINUTE),
      errands: this.lane('errands', 1, 5 * MINUTE),
    };
    this.couriers = KINDS.flatMap(kind => kind.open?.(post, this.advanceSoon) ?? []);
    post.store.workChanged.subscribe(this.advanceSoon);
  }

  describe(): OutboxState {
    const {api, store} = this.post;
    const progress: Progress = {
      isRunning: (lane, id) => this.lanes[lane].isRunning(id),
      waitReason: (lane, id) =>
        api.needsSignIn ? 'signed_out' : waitReasonOf(this.lanes[lane].lastError(id)),
    };
    return summarise(
      this.couriers.flatMap(courier => courier.items?.(progress) ?? []),
      this.couriers.flatMap(courier => courier.errand?.() ?? []),
      store.unreadable(),
    );
  }

  /** New work has been stored. */
  admit(): void {
    for (const lane of Object.values(this.lanes)) lane.admit();
  }

  /** Ends every wait: on launch, reconnect and foreground. */
  hurry(): void {
    if (this.analysis.state === 'off') this.analysis.state = 'loading';
    for (const lane of Object.values(this.lanes)) lane.hurry();
  }

  /** Gives up the requests under way, and makes them again. */
  startAfresh(): void {
    for (const lane of Object.values(this.lanes)) lane.startAfresh();
  }

  close(): void {
    this.closed = true;
    for (const lane of Object.values(this.lanes)) lane.stop();
    for (const courier of this.couriers) courier.close?.();
  }

  private lane(name: LaneName, width: number, maxDelayMs: number): Lane {
    const {time, random, exclusive} = this.post.platform;
    return new Lane({
      ...{time, random, exclusive, width, maxDelayMs},
      jobs: () => this.jobs(name),
      onChange: () => this.changed.emit(),
    });
  }

  private *jobs(lane: LaneName): Iterable<Job> {
    if (this.closed || this.post.api.needsSignIn) return;
    for (const {jobs} of this.couriers) yield* jobs[lane]?.() ?? [];
  }

  private readonly advanceSoon = (): void => {
    if (this.advanceQueued) return;
    this.advanceQueued = true;
    void Promise.resolve().then(() => {
      this.advanceQueued = false;
      for (const lane of Object.values(this.lanes)) lane.advance();
    });
  };
}
