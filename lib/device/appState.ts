import { AppState } from 'react-native';

import type { DeviceServices } from './types';

let openSystemUiCount = 0;

/**
 * Marks `operation` as showing system UI. Android reports the app as in the background during
 * such UI, and the biometric lock must not take that for the member leaving.
 */
export async function trackSystemUi<Result>(operation: Promise<Result>): Promise<Result> {
  openSystemUiCount += 1;
  try {
    return await operation;
  } finally {
    openSystemUiCount -= 1;
  }
}

export const appStateService: DeviceServices['appState'] = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
  isSystemUiOpen: () => openSystemUiCount > 0,
};
