import { createStore } from 'zustand';

interface ConnectionState {
  isNetworkConnected: boolean;
  /** False from a request that got no answer until the next answer. */
  isServerReachable: boolean;
  isPushConnected: boolean;
}

export function createConnectionStore() {
  return createStore<ConnectionState>()(() => ({
    isNetworkConnected: true,
    isServerReachable: true,
    isPushConnected: false,
  }));
}

export function selectIsOnline(state: ConnectionState): boolean {
  return state.isNetworkConnected && state.isServerReachable;
}
