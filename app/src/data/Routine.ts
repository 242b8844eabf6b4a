/** Lets taps and frames through. A phone's cache answers without ever leaving the task. */
export const breathe = (): Promise<void> => new Promise(resolve => setTimeout(resolve));

/** How long a bad link may hold up what the device can do by itself. */
const PATIENCE_MS = 2000;

/** Waits for a request to succeed or fail, but not for long. */
export async function briefly(task: Promise<unknown>): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeUp = new Promise(resolve => (timer = setTimeout(resolve, PATIENCE_MS)));
  await Promise.race([task.catch(() => undefined), timeUp]);
  clearTimeout(timer);
}

/** A task that never overlaps itself. Calls that come while it runs share one further run. */
export class Routine {
  private readonly task: () => Promise<void>;
  private last: Promise<void>;
  private waiting: Promise<void> | undefined;

  constructor(task: () => Promise<void>, notBefore: Promise<void>) {
    this.task = task;
    this.last = notBefore;
  }

  /** Resolves after a run that began after this call. Never rejects. */
  run(): Promise<void> {
    return (this.waiting ??= this.last =
      this.last.then(() => {
        this.waiting = undefined;
        return this.task().catch(() => undefined);
      }));
  }
}
