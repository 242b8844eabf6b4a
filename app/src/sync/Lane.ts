import {ApiError} from '../api/ApiError';
import type {Unsubscribe} from '../device/types';
import type {Platform} from './platform';

export interface Attempt {
  /** How often this job has failed in a row. */
  failures: number;
  signal: AbortSignal;
}

export interface Job {
  /** Unique in its lane. Jobs of one id never run at once, in any lane or tab. */
  id: string;
  /** Resolves once the outcome is stored, refusals included. Rejects to be tried again. */
  run(attempt: Attempt): Promise<void>;
}

export interface Setback {
  failures: number;
  /** On the monotonic clock. */
  due: number;
  error?: unknown;
}

interface LaneOptions extends Pick<Platform, 'time' | 'random' | 'exclusive'> {
  width: number;
  maxDelayMs: number;
  /** What could be sent now, oldest first. */
  jobs(): Iterable<Job>;
  onChange(): void;
}

const FIRST_DELAY_MS = 2000;
const MAX_RETRY_AFTER_MS = 60 * 60 * 1000;
const CLEAR: Setback = {failures: 0, due: -Infinity};

export function sendLock(id: string): string {
  return `send/${id}`;
}

/**
 * Runs jobs of one kind, a few at a time. A job that fails waits by itself and goes to the back.
 * When failures follow each other the whole lane waits, so a dead server is asked once, not once per photo.
 */
export class Lane {
  private readonly options: LaneOptions;
  private readonly running = new Map<string, AbortController>();
  private readonly setbacks = new Map<string, Setback>();
  private whole = CLEAR;
  /** The end of the wait that the server asked for. */
  private heldUntil = -Infinity;
  private hurries = 0;
  private cancelTimer: Unsubscribe | undefined;

  constructor(options: LaneOptions) {
    this.options = options;
  }

  isRunning(id: string): boolean {
    return this.running.has(id);
  }

  /** Why this job last failed, or else why the lane is waiting. */
  lastError(id: string): unknown {
    return (this.setbacks.get(id) ?? this.whole).error;
  }

  /** New work gets a try even while earlier work keeps failing. */
  admit(): void {
    this.whole = {...this.whole, due: -Infinity};
    this.advance();
  }

  /** Ends every wait. */
  hurry(): void {
    this.hurries += 1;
    this.whole = CLEAR;
    this.heldUntil = -Infinity;
    for (const setback of this.setbacks.values()) setback.due = -Infinity;
    this.advance();
  }

  /** Gives up the requests under way, which may be hanging, and makes them again. */
  startAfresh(): void {
    for (const controller of [...this.running.values()]) controller.abort();
    this.hurry();
  }

  advance(): void {
    const {time, width} = this.options;
    this.stop();
    while (this.running.size < width) {
      const now = time.monotonic();
      const next = this.next(now);
      if (!next) return;
      const due = Math.max(next.due, this.whole.due, this.heldUntil);
      if (due > now) {
        this.cancelTimer = time.after(due - now, () => this.advance());
        return;
      }
      void this.run(next.job);
    }
  }

  stop(): void {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
  }

  /** The job that is due first; among those already due, the one that has failed least. */
  private next(now: number): {job: Job; due: number} | undefined {
    let best: {job: Job; due: number; failures: number} | undefined;
    for (const job of this.options.jobs()) {
      if (this.running.has(job.id)) continue;
      const setback = this.setbacks.get(job.id);
      if (!setback) return {job, due: now};
      const due = Math.max(setback.due, now);
      if (!best || due < best.due || (due === best.due && setback.failures < best.failures))
        best = {job, due, failures: setback.failures};
    }
    return best;
  }

  private async run(job: Job): Promise<void> {
    const {failures} = this.setbacks.get(job.id) ?? CLEAR;
    const hurries = this.hurries;
    const controller = new AbortController();
    this.running.set(job.id, controller);
    this.options.onChange();
    try {
      // The lock spares a second tab from sending the same bytes.
      await this.options.exclusive(sendLock(job.id), () =>
        job.run({failures, signal: controller.signal}),
      );
      this.setbacks.delete(job.id);
      this.whole = CLEAR;
    } catch (error) {
      // A request begun before a reconnect says nothing about the new link.
      if (hurries === this.hurries) this.setBack(job.id, failures + 1, error);
    }
    this.running.delete(job.id);
    this.options.onChange();
    this.advance();
  }

  private setBack(id: string, failures: number, error: unknown): void {
    const now = this.options.time.monotonic();
    const streak = this.whole.failures + 1;
    this.setbacks.set(id, {failures, error, due: now + this.delay(failures)});
    this.whole = {failures: streak, error, due: streak > 1 ? now + this.delay(streak - 1) : now};
    if (error instanceof ApiError && error.retryAfterMs)
      this.heldUntil = now + Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS);
  }

  private delay(failures: number): number {
    const {maxDelayMs, random} = this.options;
    return (Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), maxDelayMs) * (1 + random())) / 2;
  }
}
