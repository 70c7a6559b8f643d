import englishTexts from './locales/en/system.json' with { type: 'json' };
import { colors } from './palette.js';

// The settings are described in docs/phone-build.md. `npm run phone` sets DEMO_PORT.
const { API_URL, APP_ID = 'org.example.beongae', ANDROID_MAPS_KEY, DEMO_PORT } = process.env;

const { primary: INDIGO, page: PAGE } = colors;
const icon = (name) => `./assets/icons/${name}.png`;

// Libraries and Expo's template ask for these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
].map((name) => `android.permission.${name}`);

export default {
  name: 'Beongae',
  slug: 'beongae',
  version: '0.1.0',
  scheme: 'beongae',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: icon('icon'),
  locales: { en: './locales/en/system.json', ko: './locales/ko/system.json' },
  extra: {
    apiUrl: API_URL?.replace(/\/+$/, ''),
    demoPort: DEMO_PORT,
    hasAndroidMapsKey: Boolean(ANDROID_MAPS_KEY),
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    // Cached chats stay on the phone, out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: icon('mark'),
      monochromeImage: icon('mark'),
      backgroundColor: INDIGO,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  web: { bundler: 'metro', output: 'single', favicon: icon('favicon') },
  plugins: [
    // First in the list runs last, after the plugins whose work it trims.
    './prebuildPlugin.cjs',
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-splash-screen', { image: icon('splash'), imageWidth: 180, backgroundColor: PAGE }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-notifications', { icon: icon('notification'), color: INDIGO }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
  ],
};
