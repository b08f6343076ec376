import * as SecureStore from 'expo-secure-store';

import { createDeviceServices } from '../createDeviceServices';

const mockRequestCameraPermission = jest.fn();
const mockAddNetworkListener = jest.fn();

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener: (listener: unknown) => mockAddNetworkListener(listener),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: () => mockRequestCameraPermission() },
}));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('expo-secure-store');

function createServices() {
  return createDeviceServices('http://127.0.0.1', () => null);
}

test.each([
  ['granted', async () => ({ granted: true })],
  ['denied', async () => ({ granted: false })],
  ['unavailable', () => Promise.reject(new Error('No camera'))],
])("the scanner's permission request can end as %s", async (expected, request) => {
  mockRequestCameraPermission.mockImplementation(request);

  expect(await createServices().scanner.requestPermission()).toBe(expected);
});

test("secure storage is the platform's key store", async () => {
  await createServices().secureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token');
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('a network whose isConnected is %s counts as connected: %s', (isConnected, expected) => {
  const listener = jest.fn();
  mockAddNetworkListener.mockImplementation((onChange) => onChange({ isConnected }));

  createServices().network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('an uncaught error reaches the listener and then the default handler', () => {
  const [defaultHandler, listener] = [jest.fn(), jest.fn()];
  const error = new Error('Uncaught');
  ErrorUtils.setGlobalHandler(defaultHandler);
  createServices().system.onUncaughtError(listener);

  ErrorUtils.getGlobalHandler()(error, true);

  expect(listener).toHaveBeenCalledWith(error, true);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('an unhandled promise rejection reaches the listener as a non-fatal error', () => {
  const [enablePromiseRejectionTracker, listener] = [jest.fn(), jest.fn()];
  const error = new Error('Unhandled');
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
  ErrorUtils.setGlobalHandler(jest.fn());
  createServices().system.onUncaughtError(listener);

  enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, error);

  expect(listener).toHaveBeenCalledWith(error, false);
});
