/** Fails unless the app's config and its libraries declare exactly the permissions below. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';

/** Each permission, with the feature that needs it. */
const EXPECTED_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: 'Nearby stores',
  ACCESS_FINE_LOCATION: 'The delivery point',
  ACCESS_NETWORK_STATE: 'The offline state',
  CAMERA: 'Photos and the barcode scanner',
  DETECT_SCREEN_CAPTURE: 'expo-screen-capture, which hides the app switcher snapshot, at start-up',
  INTERNET: 'The API',
  POST_NOTIFICATIONS: 'The notification of a ready order',
  READ_CONTACTS: 'Gift recipients',
  USE_BIOMETRIC: 'The app lock',
  USE_FINGERPRINT: 'The app lock before Android 9',
  VIBRATE: 'Haptics',
  WRITE_EXTERNAL_STORAGE: 'Taking a photo before Android 10',
  NSCameraUsageDescription: 'Photos and the barcode scanner',
  NSContactsUsageDescription: 'Gift recipients',
  NSFaceIDUsageDescription: 'The app lock',
  NSLocalNetworkUsageDescription: 'expo-dev-client, which removes it from release builds',
  NSLocationWhenInUseUsageDescription: 'Nearby stores and the delivery point',
  NSPhotoLibraryUsageDescription: 'Profile and menu photos',
};

interface NativeConfig {
  android: {
    manifest: {
      manifest: { 'uses-permission': { $: { 'android:name': string; 'tools:node'?: string } }[] };
    };
  };
  ios: { infoPlist: Record<string, unknown> };
}

function introspectConfig(): NativeConfig {
  const output = execFileSync('expo', ['config', '--type', 'introspect', '--json']);
  return JSON.parse(output.toString())._internal.modResults;
}

/** Introspection omits a library's own manifest, which Gradle merges into the app's. */
function listLibraryPermissions(packageName: string): string[] {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  const manifest = readFileSync(manifestPath, 'utf8');
  return manifest.match(/(?<=<uses-permission\s[^>]*android:name=")[^"]+/g) ?? [];
}

function listAndroidPermissions({ android }: NativeConfig): string[] {
  const names = new Set(Object.keys(dependencies).flatMap(listLibraryPermissions));
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', ''));
}

const config = introspectConfig();
const declaredNames = [
  ...listAndroidPermissions(config),
  ...Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
];
const failures = [
  ...declaredNames
    .filter((name) => !(name in EXPECTED_PERMISSIONS))
    .map((name) => `${name} is declared, but is not in EXPECTED_PERMISSIONS.`),
  ...Object.entries(EXPECTED_PERMISSIONS)
    .filter(([name]) => !declaredNames.includes(name))
    .map(([name, feature]) => `${name} is not declared. It is needed for: ${feature}.`),
];

if (failures.length > 0) throw new Error(failures.join('\n'));
console.log(`All ${declaredNames.length} declared permissions are expected.`);
