import {setImmediate} from 'node:timers/promises';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

interface Event {
  at: number;
  task(): unknown;
}

/** Runs timers and network events one at a time, in order, without waiting for any of them. */
export class VirtualTime {
  /** Stands still while the devices sleep, as their monotonic clocks do. */
  awake = 0;
  private asleep: number;
  private events: Event[] = [];

  constructor(start: number) {
    this.asleep = start;
  }

  /** The true time. */
  readonly now = (): number => this.asleep + this.awake;

  after(ms: number, task: () => unknown): () => void {
    const event = {at: this.awake + Math.ceil(ms), task};
    const later = this.events.findIndex(({at}) => at > event.at);
    this.events.splice(later < 0 ? this.events.length : later, 0, event);
    return () => {
      this.events = this.events.filter(other => other !== event);
    };
  }

  /** Stops early once `done` holds, and says whether it did. */
  async run(ms: number, done: () => boolean = () => false): Promise<boolean> {
    const end = this.awake + ms;
    for (;;) {
      // The devices wait only on promises, so one turn of the event loop lets them all come to rest.
      await setImmediate();
      if (done()) return true;
      const [event] = this.events;
      if (!event || event.at > end) break;
      this.events.shift();
      this.awake = event.at;
      await event.task();
    }
    this.awake = end;
    return false;
  }

  sleep(ms: number): void {
    this.asleep += ms;
  }

  /** Drops every event, and moves on to the next midnight. */
  reset(): void {
    this.asleep = (Math.floor(this.now() / DAY) + 1) * DAY;
    this.awake = 0;
    this.events = [];
  }
}
