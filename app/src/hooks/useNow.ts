import {useEffect, useReducer} from 'react';

const TICK_MS = 30_000;

/** The present, for ages such as "3 minutes ago". Renders again often enough to keep them true. */
export function useNow(): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return Date.now();
}
