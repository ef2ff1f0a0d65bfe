import { useEffect, useReducer } from 'react';
import { useRuntime } from './useRuntime';

const TICK_INTERVAL_MS = 5000;

/** Returns the server's time in milliseconds, and renders again as it passes. */
export function useServerTime() {
  const { clock } = useRuntime();
  const [, tick] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(tick, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return clock.getTime();
}
