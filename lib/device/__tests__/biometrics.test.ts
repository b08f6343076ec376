import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { biometricsService } from '../biometrics';

jest.mock('expo-local-authentication');
const localAuthentication = jest.mocked(LocalAuthentication);

test.each([
  { hasHardware: true, isEnrolled: true, expected: true },
  { hasHardware: true, isEnrolled: false, expected: false },
  { hasHardware: false, isEnrolled: false, expected: false },
])(
  'with hardware $hasHardware and enrolment $isEnrolled, availability is $expected',
  async ({ hasHardware, isEnrolled, expected }) => {
    localAuthentication.hasHardwareAsync.mockResolvedValue(hasHardware);
    localAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);

    expect(await biometricsService.isAvailable()).toBe(expected);
  },
);

test('a successful prompt authenticates', async () => {
  localAuthentication.authenticateAsync.mockResolvedValue({ success: true });

  expect(await biometricsService.authenticate('Unlock')).toBe(true);
});

test('a cancelled prompt does not authenticate', async () => {
  localAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await biometricsService.authenticate('Unlock')).toBe(false);
});

test('an earlier prompt is cancelled first on Android only', async () => {
  localAuthentication.authenticateAsync.mockResolvedValue({ success: true });

  await biometricsService.authenticate('Unlock');

  const expectedCount = Platform.OS === 'android' ? 1 : 0;
  expect(localAuthentication.cancelAuthenticate).toHaveBeenCalledTimes(expectedCount);
});
