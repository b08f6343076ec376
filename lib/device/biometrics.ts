import * as LocalAuthentication from 'expo-local-authentication';

import { trackSystemUi } from './appState';
import type { DeviceServices } from './types';

export const biometricsService: DeviceServices['biometrics'] = {
  isAvailable: async () =>
    (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync(),
  async authenticate(promptMessage) {
    const result = await trackSystemUi(LocalAuthentication.authenticateAsync({ promptMessage }));
    return result.success;
  },
};
