import type {Unsubscribe} from './types';

/** A phone closes an app without asking it. */
export function askBeforeClosing(): Unsubscribe {
  return () => {};
}
