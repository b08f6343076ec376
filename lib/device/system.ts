import * as Application from 'expo-application';
import * as Device from 'expo-device';
import { getLocales } from 'expo-localization';
import * as ScreenCapture from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';

import { cryptoService } from './crypto';
import type { DeviceServices } from './types';

declare const global: {
  HermesInternal?: {
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled(id: number, reason: unknown): void;
    }): void;
  };
};

/** React Native tracks rejections only in development, and never through the global handler. */
function forwardUnhandledRejections(): void {
  global.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => ErrorUtils.getGlobalHandler()(reason, false),
  });
}

async function readDeviceId(): Promise<string> {
  if (Platform.OS === 'android') return Application.getAndroidId();
  // iOS has no vendor identifier between a restart and the first unlock.
  return (await Application.getIosIdForVendorAsync()) ?? cryptoService.createUuid();
}

export function createSystemService(): DeviceServices['system'] {
  return {
    languageCode: getLocales()[0].languageCode,
    getDeviceInfo: async () => ({
      deviceId: await readDeviceId(),
      deviceName: Device.modelName ?? Platform.OS,
    }),
    openSettings: () => Linking.openSettings(),
    // Android takes its snapshot before JavaScript learns of the change; only FLAG_SECURE, which
    // also blocks screenshots, blanks it.
    protectSnapshot: () =>
      Platform.OS === 'android'
        ? ScreenCapture.preventScreenCaptureAsync()
        : ScreenCapture.enableAppSwitcherProtectionAsync(1),
    onUncaughtError(listener) {
      const defaultHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => {
        listener(error, isFatal);
        defaultHandler(error, isFatal);
      });
      forwardUnhandledRejections();
      return () => ErrorUtils.setGlobalHandler(defaultHandler);
    },
  };
}
