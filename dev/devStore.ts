import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_DEV_SETTINGS, DEV_SETTINGS_STORAGE_KEY, type DevSettings } from './devSettings';
import { IS_BROWSER } from './environment';

interface DevState extends DevSettings {
  /** A change remounts the app, which then reads its stored session again. */
  restartCount: number;
}

const unpersistedStorage = { getItem: () => null, setItem() {}, removeItem() {} };

export const useDevStore = create<DevState>()(
  persist(() => ({ ...DEFAULT_DEV_SETTINGS, restartCount: 0 }), {
    name: DEV_SETTINGS_STORAGE_KEY,
    storage: createJSONStorage(() => (IS_BROWSER ? sessionStorage : unpersistedStorage)),
  }),
);

// In a wide window, the panel and the app's frame are two documents that share sessionStorage.
if (IS_BROWSER) {
  window.addEventListener('storage', ({ key }) => {
    if (key === DEV_SETTINGS_STORAGE_KEY) void useDevStore.persist.rehydrate();
  });
}

export function restartApp(): void {
  useDevStore.setState(({ restartCount }) => ({ restartCount: restartCount + 1 }));
}
