import type { PermissionStatus } from '@/lib/device/types';

export const DEV_SETTINGS_STORAGE_KEY = 'devSettings';

/** What the browser's stand-in services answer. The panel and the browser tests set it. */
export interface DevSettings {
  connection: 'online' | 'offline';
  location: PermissionStatus;
  contacts: PermissionStatus;
  camera: PermissionStatus;
  notifications: PermissionStatus;
  biometrics: 'success' | 'failure' | 'unavailable';
}

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  connection: 'online',
  location: 'granted',
  contacts: 'granted',
  camera: 'granted',
  notifications: 'granted',
  biometrics: 'success',
};
