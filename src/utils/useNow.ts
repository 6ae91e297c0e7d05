import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getRoundedTime(): number {
  return Math.floor(Date.now() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS;
}

/** The current time in milliseconds, rounded down to 30 seconds. Re-renders as it advances. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getRoundedTime);
}
