import type {QuestionSet} from '@audit/core';
import type {AxiosAdapter} from 'axios';
import type {Exclusive, Files, PickPhotos, Records, Secrets, Unsubscribe} from '../device/types';

export interface Time {
  /** The device's clock, which may say anything and jump. */
  wall(): number;
  /** Never jumps, but stops while a phone sleeps. */
  monotonic(): number;
  /** True on a computer, which can sleep while the app stays in the foreground. */
  sleepsUnseen?: boolean;
  /** Returns a function that cancels the timer. */
  after(ms: number, task: () => void): Unsubscribe;
}

/** Everything that sync takes from outside, so that the same code runs on a phone, in a browser and in Node. */
export interface Platform {
  serverUrl: string;
  /** Replaces axios's network layer. */
  adapter?: AxiosAdapter;
  records: Records;
  files: Files;
  secrets: Secrets;
  exclusive: Exclusive;
  pickPhotos: PickPhotos;
  /** Gives up everything that can be fetched again. */
  dropCaches?(): Promise<unknown>;
  /** Set by the engine. Calls back when a write that was refused is worth trying again. */
  onRoom?(listener: () => void): Unsubscribe;
  time: Time;
  random(): number;
  newId(): string;
  builtInSet(): Promise<QuestionSet>;
}

export const systemTime: Time = {
  wall: () => Date.now(),
  monotonic: () => performance.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
