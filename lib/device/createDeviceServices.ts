import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Camera } from 'expo-camera';
import * as SecureStore from 'expo-secure-store';

import { appStateService } from './appState';
import { biometricsService } from './biometrics';
import { browserService } from './browser';
import { contactsService } from './contacts';
import { cryptoService } from './crypto';
import { createBrightnessService, keepAwakeService } from './display';
import { fileCacheService } from './fileCache';
import { filesService } from './files';
import { linksService } from './links';
import { locationService } from './location';
import { createNotificationsService } from './notifications';
import { requestPermission } from './permissions';
import { photosService } from './photos';
import { createSocketPushGateway } from './pushGateway';
import CameraScannerView from './scanner/CameraScannerView';
import { sharingService } from './sharing';
import { createSystemService } from './system';
import type { DeviceServices } from './types';

/** `MapView` is a parameter because MapLibre throws on import where its native code is missing. */
export function createDeviceServices(
  apiUrl: string,
  MapView: DeviceServices['map']['View'],
): DeviceServices {
  // The app checks its own server, so NetInfo's request to a third party is not needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    storage: AsyncStorage,
    fileCache: fileCacheService,
    crypto: cryptoService,
    system: createSystemService(),
    appState: appStateService,
    network: {
      subscribe: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    links: linksService,
    biometrics: biometricsService,
    contacts: contactsService,
    location: locationService,
    photos: photosService,
    files: filesService,
    scanner: {
      requestPermission: () => requestPermission(Camera.requestCameraPermissionsAsync),
      View: CameraScannerView,
    },
    map: { View: MapView },
    sharing: sharingService,
    browser: browserService,
    notifications: createNotificationsService(),
    brightness: createBrightnessService(),
    keepAwake: keepAwakeService,
    push: createSocketPushGateway(apiUrl),
  };
}
