import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { DeviceServices } from './types';

export function createBrightnessService(): DeviceServices['brightness'] {
  // A promise, so that a restore() called before maximize() has finished still runs after it.
  let previousLevel: Promise<number> | null = null;
  return {
    async maximize() {
      previousLevel ??= Brightness.getBrightnessAsync();
      await previousLevel;
      await Brightness.setBrightnessAsync(1);
    },
    async restore() {
      if (!previousLevel) return;
      const pendingLevel = previousLevel;
      previousLevel = null;
      const level = await pendingLevel;
      // Android overrides the level for this activity only; iOS changes the system's level.
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else await Brightness.setBrightnessAsync(level);
    },
  };
}

export const keepAwakeService: DeviceServices['keepAwake'] = {
  activate: () => activateKeepAwakeAsync(),
  deactivate: () => deactivateKeepAwake(),
};
