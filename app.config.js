const path = require('node:path');

const nativeColors = require('./constants/nativeColors.json');
const en = require('./locales/en.json');
const ko = require('./locales/ko.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'kr.hanjan.app';
const apiUrl = (process.env.HANJAN_API_URL ?? 'https://api.hanjan.example').replace(/\/+$/, '');
// Gift links (/g/<claimCode>) are served at the server's public address.
const linkHost = new URL(process.env.HANJAN_PUBLIC_URL ?? apiUrl).hostname;

/** Expo reads paths relative to the project root, which is dev/ for the dev entry. */
function getImagePath(projectRoot, fileName) {
  return path.relative(projectRoot, path.join(__dirname, 'assets/brand', fileName));
}

module.exports = ({ projectRoot }) => ({
  name: 'Hanjan',
  slug: 'hanjan',
  scheme: 'hanjan',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getImagePath(projectRoot, 'icon.png'),
  locales: { ko, en },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getImagePath(projectRoot, 'adaptive-icon.png'),
      backgroundColor: nativeColors.primary,
    },
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: linkHost, pathPrefix: '/g/' }],
      },
    ],
    // Libraries declare these for functions that the app does not call.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    [
      'expo-camera',
      {
        cameraPermission: ko.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-contacts', { contactsPermission: ko.ios.NSContactsUsageDescription }],
    [
      'expo-image-picker',
      {
        cameraPermission: ko.ios.NSCameraUsageDescription,
        photosPermission: ko.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: ko.ios.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: ko.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: getImagePath(projectRoot, 'notification-icon.png'), color: nativeColors.primary },
    ],
    ['expo-secure-store', { faceIDPermission: ko.ios.NSFaceIDUsageDescription }],
    [
      'expo-splash-screen',
      {
        image: getImagePath(projectRoot, 'splash.png'),
        imageWidth: 160,
        backgroundColor: nativeColors.lightCanvas,
        dark: { backgroundColor: nativeColors.darkCanvas },
      },
    ],
  ],
  extra: { apiUrl, mapboxToken: process.env.HANJAN_MAPBOX_TOKEN ?? '' },
});
