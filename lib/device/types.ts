import type { ComponentType } from 'react';
import type { AppStateStatus } from 'react-native';

import type { MapViewProps } from './map/types';
import type { PushGateway } from './pushGateway';
import type { ScannerViewProps } from './scanner/types';

type Unsubscribe = () => void;

/** `denied` can be changed in Settings; `unavailable` means no hardware or a failing service. */
export type PermissionFailure = 'denied' | 'unavailable';
export type PermissionStatus = 'granted' | PermissionFailure;
export type PermissionResult<Value> =
  { status: 'granted'; value: Value } | { status: PermissionFailure };

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface DeviceContact {
  id: string;
  name: string;
  phoneNumbers: string[];
}

export interface PickedFile {
  /** A local address that `Image` can show. */
  uri: string;
  name: string;
  /** The multipart value. React Native streams a file that is described by its uri. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export type PhotoSource = 'camera' | 'gallery';

interface LocalNotification {
  title: string;
  body: string;
  orderId: string;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** All that the app needs from the phone. Each entry point creates one and passes it to `App`. */
export interface DeviceServices {
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  /** For large values, since Android cannot read one over 2 MB from `storage`. May be evicted. */
  fileCache: KeyValueStorage;
  crypto: {
    createUuid(): string;
    /** Resolves with the lowercase hexadecimal SHA-256 digest of `text`. */
    hashSha256(text: string): Promise<string>;
  };
  system: {
    languageCode: string | null;
    getDeviceInfo(): Promise<{ deviceId: string; deviceName: string }>;
    openSettings(): Promise<void>;
    /** Keeps the app's content out of the app switcher's snapshot. */
    protectSnapshot(): Promise<void>;
    /** Also reports unhandled promise rejections. */
    onUncaughtError(listener: (error: unknown, isFatal?: boolean) => void): Unsubscribe;
  };
  appState: {
    subscribe(listener: (status: AppStateStatus) => void): Unsubscribe;
    /** True while a prompt, picker, share sheet or browser that the app opened is in front. */
    isSystemUiOpen(): boolean;
  };
  network: { subscribe(listener: (isConnected: boolean) => void): Unsubscribe };
  links: {
    /** Reports the URL that launched the app, if any, and each later one. */
    subscribe(listener: (url: string) => void): Unsubscribe;
  };
  biometrics: {
    isAvailable(): Promise<boolean>;
    authenticate(promptMessage: string): Promise<boolean>;
  };
  contacts: { listContacts(): Promise<PermissionResult<DeviceContact[]>> };
  location: {
    /** Never prompts. */
    hasPermission(): Promise<boolean>;
    /** Prompts for permission on first use. */
    getPosition(): Promise<PermissionResult<Coordinates>>;
  };
  photos: {
    /** Resolves with a JPEG at most `maxWidth` pixels wide, or `value: null` if cancelled. */
    pickPhoto(source: PhotoSource, maxWidth: number): Promise<PermissionResult<PickedFile | null>>;
  };
  files: { pickFile(mimeType: string): Promise<PickedFile | null> };
  scanner: {
    requestPermission(): Promise<PermissionStatus>;
    View: ComponentType<ScannerViewProps>;
  };
  map: { View: ComponentType<MapViewProps> };
  sharing: {
    /** Android reports `shared` for a dismissed sheet too. */
    shareText(message: string): Promise<'shared' | 'dismissed'>;
    shareFile(file: SharedFile): Promise<void>;
  };
  browser: {
    openPage(url: string): Promise<void>;
    /** Resolves with the full return address, or null if the member closed the page. */
    openAuthSession(url: string, returnUrl: string): Promise<string | null>;
  };
  notifications: {
    getPermission(): Promise<PermissionStatus | 'undetermined'>;
    requestPermission(): Promise<PermissionStatus>;
    show(notification: LocalNotification): Promise<void>;
    onPress(listener: (orderId: string) => void): Unsubscribe;
  };
  brightness: { maximize(): Promise<void>; restore(): Promise<void> };
  keepAwake: { activate(): Promise<void>; deactivate(): Promise<void> };
  push: PushGateway;
}
