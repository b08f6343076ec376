import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Whole seconds until `deadline` (epoch milliseconds), down to 0. Re-renders once a second. */
export function useCountdown(deadline: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
  );
}

/** Whether `deadline` (epoch milliseconds) has passed. Re-renders only when that changes. */
export function useHasExpired(deadline: number): boolean {
  return useSyncExternalStore(subscribeToClock, () => Date.now() >= deadline);
}
