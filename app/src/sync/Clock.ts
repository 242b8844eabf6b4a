import {z} from 'zod';
import type {Records} from '../device/types';
import {decode, encode} from './format';
import type {Stamp} from './stamp';
import type {Time} from './platform';

const DRIFT_KEY = 'device/clock-drift';
const SERVER_TIME_KEY = 'device/server-time';
/** Smaller differences are ordinary clock tuning. */
const JUMP_MS = 5000;
const numberSchema = z.number();

/** Watches the device's clock for jumps, so that a time stamped before one can still be corrected. */
export class Clock {
  private readonly records: Records;
  private readonly time: Time;
  /** Values that storage refused. They hold for this run. */
  private readonly unstored = new Map<string, number>();
  /** The last look at both clocks. Null in the background, where sleep would pass for a jump. */
  private sample: {gap: number; drift: number} | null = null;

  constructor(records: Records, time: Time) {
    this.records = records;
    this.time = time;
    this.setForeground(true);
  }

  setForeground(foreground: boolean): void {
    const drift = this.observe();
    this.sample = foreground ? {gap: this.gap(), drift} : null;
  }

  /** Looks for a jump, and returns the sum of all those seen. */
  observe(): number {
    const unstoredDrift = this.unstored.get(DRIFT_KEY);
    if (unstoredDrift !== undefined) this.save(DRIFT_KEY, unstoredDrift);
    if (!this.sample) return this.load(DRIFT_KEY) ?? 0;
    const gap = this.gap();
    const jump = gap - this.sample.gap;
    // Added to this tab's own last value, so that two tabs that see one jump count it once.
    if (Math.abs(jump) > JUMP_MS) this.save(DRIFT_KEY, this.sample.drift + Math.round(jump));
    this.sample = {gap, drift: this.load(DRIFT_KEY) ?? 0};
    return this.sample.drift;
  }

  sawServerTime(time: number): void {
    this.save(SERVER_TIME_KEY, time);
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

  private gap(): number {
    return this.time.wall() - this.time.monotonic();
  }

  private load(key: string): number | undefined {
    return this.unstored.get(key) ?? decode(this.records.get(key), numberSchema);
  }

  private save(key: string, value: number): void {
    try {
      this.records.set(key, encode(value));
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
