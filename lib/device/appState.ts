import { AppState, Platform } from 'react-native';

import type { DeviceServices } from './types';

const ACTIVITY_LAUNCH_TIMEOUT_MS = 1_000;

let openSystemUiCount = 0;
let activityLaunchDeadline = 0;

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

/** `trackSystemUi` for an `operation` that Android resolves before its activity covers the app. */
export function trackActivityLaunch<Result>(operation: Promise<Result>): Promise<Result> {
  if (Platform.OS === 'android') activityLaunchDeadline = Date.now() + ACTIVITY_LAUNCH_TIMEOUT_MS;
  return trackSystemUi(operation);
}

export const appStateService: DeviceServices['appState'] = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
  isSystemUiOpen: () => openSystemUiCount > 0 || Date.now() < activityLaunchDeadline,
};
