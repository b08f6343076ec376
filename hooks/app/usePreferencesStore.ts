import { useStore } from 'zustand';

import type { PreferencesState } from '@/stores/preferencesStore';

import { useAppRuntime } from './useAppRuntime';

export function usePreferencesStore<Value>(selector: (state: PreferencesState) => Value): Value {
  return useStore(useAppRuntime().preferencesStore, selector);
}
