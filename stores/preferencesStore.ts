import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/lib/device/types';
import type { LanguagePreference } from '@/lib/i18n';

export const PREFERENCES_STORAGE_KEY = 'preferences';

export interface Preferences {
  language: LanguagePreference;
  theme: 'system' | 'light' | 'dark';
  hasSeenPermissionNotice: boolean;
  /** Staff and operators only: open the store console instead of the member tabs. */
  isConsolePreferred: boolean;
  /** The store whose console an operator chose. */
  consoleStoreId: string | null;
  /** The code of an opened gift link, kept until a member is signed in to see it. */
  pendingClaimCode: string | null;
  /** How an account deletion ended, kept until the sign-in screen has reported it. */
  deletionOutcome: 'deleted' | 'deletion_pending' | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  theme: 'system',
  hasSeenPermissionNotice: false,
  isConsolePreferred: true,
  consoleStoreId: null,
  pendingClaimCode: null,
  deletionOutcome: null,
};

export interface PreferencesState extends Preferences {
  updatePreferences(changes: Partial<Preferences>): void;
}

export function createPreferencesStore(storage: KeyValueStorage) {
  return createStore<PreferencesState>()(
    persist((set) => ({ ...DEFAULT_PREFERENCES, updatePreferences: (changes) => set(changes) }), {
      name: PREFERENCES_STORAGE_KEY,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
