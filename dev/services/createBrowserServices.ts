import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { appStateService } from '@/lib/device/appState';
import { cryptoService } from '@/lib/device/crypto';
import { createSocketPushGateway } from '@/lib/device/pushGateway';
import type { DeviceServices, PermissionResult, PermissionStatus } from '@/lib/device/types';

import { useDevStore } from '../devStore';
import { downloadFile, pickBrowserFile } from './browserFiles';
import { browserLinksService, browserWindowService } from './browserWindows';
import { onBannerPress, showBanner } from './StandInBanner';
import { STAND_IN_CONTACTS, STAND_IN_POSITION } from './standInData';
import StandInMapView from './StandInMapView';
import StandInScannerView from './StandInScannerView';

const readSettings = useDevStore.getState;

async function doNothing(): Promise<void> {}

function createResult<Value>(status: PermissionStatus, value: Value): PermissionResult<Value> {
  return status === 'granted' ? { status, value } : { status };
}

function subscribeToConnection(listener: (isConnected: boolean) => void) {
  listener(readSettings().connection === 'online');
  return useDevStore.subscribe(({ connection }, previous) => {
    if (connection !== previous.connection) listener(connection === 'online');
  });
}

export function createBrowserServices(apiUrl: string): DeviceServices {
  return {
    // sessionStorage gives each tab its own session.
    secureStorage: {
      getItem: async (key) => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async (key) => sessionStorage.removeItem(key),
    },
    storage: AsyncStorage,
    fileCache: AsyncStorage,
    crypto: cryptoService,
    system: {
      languageCode: getLocales()[0].languageCode,
      async getDeviceInfo() {
        const deviceId = sessionStorage.getItem('deviceId') ?? cryptoService.createUuid();
        sessionStorage.setItem('deviceId', deviceId);
        return { deviceId, deviceName: 'Browser preview' };
      },
      openSettings: async () =>
        showBanner({ title: 'Settings', body: 'Change the permission in the dev panel.' }),
      protectSnapshot: doNothing,
      onUncaughtError(listener) {
        const handleError = (event: ErrorEvent) => listener(event.error);
        window.addEventListener('error', handleError);
        return () => window.removeEventListener('error', handleError);
      },
    },
    appState: appStateService,
    network: { subscribe: subscribeToConnection },
    links: browserLinksService,
    biometrics: {
      isAvailable: async () => readSettings().biometrics !== 'unavailable',
      authenticate: async () => readSettings().biometrics === 'success',
    },
    contacts: {
      listContacts: async () => createResult(readSettings().contacts, STAND_IN_CONTACTS),
    },
    location: {
      hasPermission: async () => readSettings().location === 'granted',
      getPosition: async () => createResult(readSettings().location, STAND_IN_POSITION),
    },
    photos: {
      async pickPhoto(source) {
        const status = source === 'camera' ? readSettings().camera : 'granted';
        return createResult(status, status === 'granted' ? await pickBrowserFile('image/*') : null);
      },
    },
    files: { pickFile: pickBrowserFile },
    scanner: { requestPermission: async () => readSettings().camera, View: StandInScannerView },
    map: { View: StandInMapView },
    sharing: {
      async shareText(message) {
        showBanner({ title: 'Share sheet', body: message });
        return 'shared';
      },
      shareFile: downloadFile,
    },
    browser: browserWindowService,
    notifications: {
      getPermission: async () => readSettings().notifications,
      requestPermission: async () => readSettings().notifications,
      show: async (notification) => showBanner(notification),
      onPress: onBannerPress,
    },
    brightness: { maximize: doNothing, restore: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    push: createSocketPushGateway(apiUrl),
  };
}
