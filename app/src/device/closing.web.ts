import type {Unsubscribe} from './types';

/** Until it is undone, the browser asks before the tab is closed or reloaded. */
export function askBeforeClosing(): Unsubscribe {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
