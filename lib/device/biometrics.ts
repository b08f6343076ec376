import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { trackSystemUi } from './appState';
import type { DeviceServices } from './types';

export const biometricsService: DeviceServices['biometrics'] = {
  isAvailable: async () =>
    (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync(),
  async authenticate(promptMessage) {
    // Android refuses a new prompt while an earlier one has not resolved.
    if (Platform.OS === 'android') await LocalAuthentication.cancelAuthenticate();
    const result = await trackSystemUi(LocalAuthentication.authenticateAsync({ promptMessage }));
    return result.success;
  },
};
