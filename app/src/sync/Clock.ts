import {z} from 'zod';
import type {Records, Unsubscribe} from '../device/types';
import type {Time} from './platform';
import type {Stamp} from './stamp';
import {declareShape} from './stored/shape';

const DRIFT_KEY = 'device/clock-drift';
const SERVER_TIME_KEY = 'device/server-time';
const OFFSET_KEY = 'device/server-offset';
/** Smaller differences are ordinary clock tuning. */
const JUMP_MS = 5000;
/** Smaller changes in the offset are the time that a reply took. */
const OFFSET_NOISE_MS = 1000;
const LONGEST_SLEEP_MS = 30 * 24 * 3_600_000;
/** How soon a clock jump is stored, in case the app is then killed. */
const WATCH_MS = 30_000;
const numberShape = declareShape(z.number());

/**
 * Watches the device's clock for jumps, so that a time stamped before one can still be corrected.
 * The clock less its jumps is the steady time, and the server's time is that plus an offset.
 */
export class Clock {
  private readonly records: Records;
  private readonly time: Time;
  /** Values that storage refused. They hold for this run. */
  private readonly unstored = new Map<string, number>();
  /** The last look at both clocks. Null in the background, where sleep would pass for a jump. */
  private sample: {gap: number; drift: number} | null = null;
  private stopWatch: Unsubscribe | undefined;

  constructor(records: Records, time: Time) {
    this.records = records;
    this.time = time;
    this.setForeground(true);
  }

  setForeground(foreground: boolean): void {
    const drift = this.observe();
    this.sample = foreground ? {gap: this.gap(), drift} : null;
    this.stopWatch?.();
    if (foreground) this.stopWatch = this.time.after(WATCH_MS, () => this.setForeground(true));
  }

  close(): void {
    this.stopWatch?.();
  }

  /** Looks for a jump, and returns the sum of all those seen. */
  observe(): number {
    const unstoredDrift = this.unstored.get(DRIFT_KEY);
    if (unstoredDrift !== undefined) this.save(DRIFT_KEY, unstoredDrift);
    if (!this.sample) return this.load(DRIFT_KEY) ?? 0;
    const gap = this.gap();
    const jump = gap - this.sample.gap;
    // Added to this tab's own last value, so that two tabs that see one jump count it once.
    if (Math.abs(jump) > JUMP_MS && !this.wasSleep(jump, this.sample.drift))
      this.save(DRIFT_KEY, this.sample.drift + Math.round(jump));
    this.sample = {gap, drift: this.load(DRIFT_KEY) ?? 0};
    return this.sample.drift;
  }

  /** Call this as a request starts, and what it returns with the reply's time. */
  awaitServerTime(): (time: number) => void {
    const gap = this.gap();
    return time => {
      const offset = time - (this.time.wall() - this.observe());
      this.save(SERVER_TIME_KEY, time);
      // A reply that waited out a sleep tells a time that is long past.
      if (Math.abs(this.gap() - gap) > JUMP_MS) return;
      if (Math.abs(offset - (this.load(OFFSET_KEY) ?? Infinity)) > OFFSET_NOISE_MS)
        this.save(OFFSET_KEY, offset);
    };
  }

  stamp(): Stamp {
    return {drift: this.observe(), at: this.time.wall(), notBefore: this.load(SERVER_TIME_KEY)};
  }

  /** The present, as the clock that made this stamp would read it. */
  nowFor(stamp: Stamp): number {
    return this.time.wall() - (this.observe() - stamp.drift);
  }

  /** When the stamp was made, by the clock as it is set now. For display only. */
  timeOf({at, drift, notBefore = -Infinity}: Stamp): number {
    const now = this.time.wall();
    const corrected = at + (this.sample?.drift ?? this.observe()) - drift;
    return Math.min(now, notBefore <= now ? Math.max(corrected, notBefore) : corrected);
  }

  /** The stamp as it goes to another device: its steady time is the server's. */
  outgoing(stamp: Stamp): Stamp {
    return {...stamp, drift: stamp.drift - this.offset()};
  }

  /** Another device's stamp, as if this clock had made it. */
  incoming(stamp: Stamp): Stamp {
    return {...stamp, drift: stamp.drift + this.offset()};
  }

  /** Where the last contact tells nothing, the clock is taken to be right as it is set now. */
  private offset(): number {
    const drift = this.observe();
    const offset = this.load(OFFSET_KEY);
    if (offset === undefined || this.isBeforeContact(this.time.wall() - drift + offset))
      return drift;
    return offset;
  }

  /**
   * A computer's sleep looks just like a jump forward, and is far more common. So it is a jump only
   * if the clock was known to be behind, by that much or by being set back.
   */
  private wasSleep(jump: number, drift: number): boolean {
    if (!this.time.sleepsUnseen || jump < 0 || jump > LONGEST_SLEEP_MS) return false;
    const behind = (this.load(OFFSET_KEY) ?? drift) - drift;
    if (behind > JUMP_MS && Math.abs(jump - behind) <= JUMP_MS) return false;
    return !this.isBeforeContact(this.time.wall() - jump + behind);
  }

  private isBeforeContact(serverTime: number): boolean {
    return serverTime < (this.load(SERVER_TIME_KEY) ?? -Infinity) - JUMP_MS;
  }

  private gap(): number {
    return this.time.wall() - this.time.monotonic();
  }

  private load(key: string): number | undefined {
    return this.unstored.get(key) ?? numberShape.decode(this.records.get(key));
  }

  private save(key: string, value: number): void {
    try {
      this.records.set(key, numberShape.encode(value));
      this.unstored.delete(key);
    } catch {
      this.unstored.set(key, value);
    }
  }
}

/** Oldest first, whatever the clock did in between. */
export function byStamp(a: Stamp, b: Stamp): number {
  return a.at - a.drift - (b.at - b.drift);
}
