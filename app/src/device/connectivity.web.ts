import type {Connectivity} from './types';

export const connectivity: Connectivity = {
  watch(listener) {
    const report = (): void => listener(navigator.onLine);
    const watching = new AbortController();
    window.addEventListener('online', report, {signal: watching.signal});
    window.addEventListener('offline', report, {signal: watching.signal});
    report();
    return () => watching.abort();
  },
};
