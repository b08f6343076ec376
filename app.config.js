const { version } = require('./package.json');
const { ios: usageTexts } = require('./locales/ko.json');

const APPLICATION_ID = 'kr.hanjan.app';
const apiUrl = (process.env.HANJAN_API_URL ?? 'https://api.hanjan.example').replace(/\/+$/, '');
// Gift links (/g/<claimCode>) are served at the server's public address.
const linkHost = new URL(process.env.HANJAN_PUBLIC_URL ?? apiUrl).hostname;

module.exports = {
  name: 'Hanjan',
  slug: 'hanjan',
  scheme: 'hanjan',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${__dirname}/assets/brand/icon.png`,
  locales: { ko: `${__dirname}/locales/ko.json`, en: `${__dirname}/locales/en.json` },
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
      foregroundImage: `${__dirname}/assets/brand/adaptive-icon.png`,
      backgroundColor: '#C4400F',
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
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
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
        cameraPermission: usageTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-contacts', { contactsPermission: usageTexts.NSContactsUsageDescription }],
    [
      'expo-image-picker',
      {
        cameraPermission: usageTexts.NSCameraUsageDescription,
        photosPermission: usageTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: usageTexts.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: usageTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: `${__dirname}/assets/brand/notification-icon.png`, color: '#C4400F' },
    ],
    ['expo-secure-store', { faceIDPermission: usageTexts.NSFaceIDUsageDescription }],
    [
      'expo-splash-screen',
      {
        image: `${__dirname}/assets/brand/splash.png`,
        imageWidth: 160,
        backgroundColor: '#FAF6F1',
        dark: { backgroundColor: '#15110E' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl, mapboxToken: process.env.HANJAN_MAPBOX_TOKEN ?? '' },
};
