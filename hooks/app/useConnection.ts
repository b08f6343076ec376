import { useStore } from 'zustand';

import { selectIsOnline } from '@/stores/connectionStore';

import { useAppRuntime } from './useAppRuntime';

const FALLBACK_POLL_INTERVAL_MS = 15_000;

/** False without a network, and while the server does not answer. */
export function useIsOnline(): boolean {
  return useStore(useAppRuntime().connectionStore, selectIsOnline);
}

export function useIsPushConnected(): boolean {
  return useStore(useAppRuntime().connectionStore, (state) => state.isPushConnected);
}

/** A query's `refetchInterval`: it polls only while live updates are down. */
export function useFallbackPollInterval(): number | false {
  return useIsPushConnected() ? false : FALLBACK_POLL_INTERVAL_MS;
}
