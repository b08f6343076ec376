import { useStore } from 'zustand';

import type { SessionState } from '@/stores/sessionStore';

import { useAppRuntime } from './useAppRuntime';

export function useSessionStore<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useAppRuntime().sessionStore, selector);
}
