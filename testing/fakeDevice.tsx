import { createHash, randomUUID } from 'node:crypto';

import { act } from '@testing-library/react-native';
import { type AppStateStatus, View } from 'react-native';

import type { ChangeMessage } from '@/lib/device/pushGateway';
import type { DeviceServices } from '@/lib/device/types';

import { createMemoryStorage } from './memoryStorage';

export const FAKE_POSITION = { lat: 37.5446, lng: 127.0559 };

/** Replaces single members of the services, such as `{ location: { getPosition } }`. */
export type ServiceOverrides = { [Name in keyof DeviceServices]?: Partial<DeviceServices[Name]> };

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

function createResolvedMock<const Value>(value: Value) {
  return jest.fn(async () => value);
}

/** Services whose functions are Jest mocks that succeed, and controls for the phone's events. */
export function createFakeDevice(overrides: ServiceOverrides = {}) {
  const appState = createEmitter<AppStateStatus>();
  const network = createEmitter<boolean>();
  const links = createEmitter<string>();
  const messages = createEmitter<ChangeMessage>();
  const pushConnection = createEmitter<boolean>();
  const notificationPresses = createEmitter<string>();
  const uncaughtErrors = createEmitter<unknown>();
  const secureStorage = createMemoryStorage();
  const storage = createMemoryStorage();
  let isConnected = true;

  const services: DeviceServices = {
    secureStorage: { ...secureStorage, ...overrides.secureStorage },
    storage: { ...storage, ...overrides.storage },
    fileCache: { ...createMemoryStorage(), ...overrides.fileCache },
    crypto: {
      createUuid: () => randomUUID(),
      hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
      ...overrides.crypto,
    },
    system: {
      languageCode: 'ko',
      getDeviceInfo: createResolvedMock({ deviceId: 'device-1', deviceName: 'Test phone' }),
      openSettings: createResolvedMock(undefined),
      protectSnapshot: createResolvedMock(undefined),
      onUncaughtError: uncaughtErrors.subscribe,
      ...overrides.system,
    },
    appState: { subscribe: appState.subscribe, isSystemUiOpen: () => false, ...overrides.appState },
    network: {
      subscribe(listener) {
        listener(isConnected);
        return network.subscribe(listener);
      },
    },
    links: { subscribe: links.subscribe, ...overrides.links },
    biometrics: {
      isAvailable: createResolvedMock(true),
      authenticate: createResolvedMock(true),
      ...overrides.biometrics,
    },
    contacts: {
      listContacts: createResolvedMock({ status: 'granted', value: [] }),
      ...overrides.contacts,
    },
    location: {
      hasPermission: createResolvedMock(true),
      getPosition: createResolvedMock({ status: 'granted', value: FAKE_POSITION }),
      ...overrides.location,
    },
    photos: {
      pickPhoto: createResolvedMock({ status: 'granted', value: null }),
      ...overrides.photos,
    },
    files: { pickFile: createResolvedMock(null), ...overrides.files },
    // Tests raise these views' events with fireEvent(screen.getByTestId('scanner'), 'scan', text).
    scanner: {
      requestPermission: createResolvedMock('granted'),
      View: (props) => <View testID="scanner" {...props} />,
      ...overrides.scanner,
    },
    map: { View: (props) => <View testID="map" {...props} />, ...overrides.map },
    sharing: {
      shareText: createResolvedMock('shared'),
      shareFile: createResolvedMock(undefined),
      ...overrides.sharing,
    },
    browser: {
      openPage: createResolvedMock(undefined),
      openAuthSession: createResolvedMock(null),
      ...overrides.browser,
    },
    notifications: {
      getPermission: createResolvedMock('granted'),
      requestPermission: createResolvedMock('granted'),
      show: createResolvedMock(undefined),
      onPress: notificationPresses.subscribe,
      ...overrides.notifications,
    },
    brightness: {
      maximize: createResolvedMock(undefined),
      restore: createResolvedMock(undefined),
      ...overrides.brightness,
    },
    keepAwake: {
      activate: createResolvedMock(undefined),
      deactivate: createResolvedMock(undefined),
      ...overrides.keepAwake,
    },
    push: {
      register: jest.fn(() => pushConnection.emit(true)),
      unregister: jest.fn(),
      onMessage: messages.subscribe,
      onConnectionChange: pushConnection.subscribe,
      subscribeStore: jest.fn(),
      ...overrides.push,
    },
  };

  return {
    services,
    secureStorage,
    storage,
    emitChange: (message: ChangeMessage) => act(async () => messages.emit(message)),
    setPushConnected: (value: boolean) => act(async () => pushConnection.emit(value)),
    setAppState: (status: AppStateStatus) => act(async () => appState.emit(status)),
    raiseUncaughtError: (error: unknown) => act(async () => uncaughtErrors.emit(error)),
    openLink: (url: string) => act(async () => links.emit(url)),
    pressNotification: (orderId: string) => act(async () => notificationPresses.emit(orderId)),
    setNetworkConnected(value: boolean) {
      isConnected = value;
      return act(async () => network.emit(value));
    },
  };
}
