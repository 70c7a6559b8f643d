import englishTexts from './locales/en/system.json' with { type: 'json' };
import { colors } from './palette.js';

// The settings are described in docs/phone-build.md. `npm run phone` sets DEMO_PORT.
const { API_URL, APP_ID = 'org.example.beongae', ANDROID_MAPS_KEY, DEMO_PORT } = process.env;

// The stores refuse an upload whose number is no higher than the last one's.
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) {
  throw new Error('BUILD_NUMBER must be a whole number from 1 to 999999999.');
}

const { primary: INDIGO, page: PAGE } = colors;
const icon = (name) => `./assets/icons/${name}.png`;

// Libraries and Expo's template ask for these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
].map((name) => `android.permission.${name}`);

// What the server keeps about a user, in Apple's terms. A neighborhood is a coarse location.
const COLLECTED_DATA = [
  'PhoneNumber',
  'Name',
  'UserID',
  'DeviceID',
  'CoarseLocation',
  'EmailsOrTextMessages',
  'PhotosorVideos',
  'OtherUserContent',
  'OtherDataTypes',
].map((type) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
}));

// A shared link, https://HOST/m/ID, opens the app. The server vouches for that in /.well-known.
const linkHosts = API_URL?.startsWith('https://') ? [new URL(API_URL).hostname] : [];

const purposes = englishTexts.ios;

export default {
  name: 'Beongae',
  slug: 'beongae',
  version: '0.3.0',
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
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: COLLECTED_DATA },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // Cached chats stay on the phone, out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: icon('mark'),
      monochromeImage: icon('mark'),
      backgroundColor: INDIGO,
    },
    // Without it, Android 12 and later may ring a reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/m/' }],
    })),
  },
  web: { bundler: 'metro', output: 'single', favicon: icon('favicon') },
  plugins: [
    // First in the list runs last, after the plugins whose work it trims.
    './prebuildPlugin.cjs',
    [
      'expo-build-properties',
      // Built with Xcode 27, an app without the scene life cycle crashes at launch.
      { android: { usesCleartextTraffic: false }, ios: { enableSceneSupport: true } },
    ],
    'expo-background-task',
    ['expo-splash-screen', { image: icon('splash'), imageWidth: 180, backgroundColor: PAGE }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-notifications', { icon: icon('notification'), color: INDIGO }],
    // App Store Connect wants a purpose for what a library links, even if the app never asks.
    ['expo-secure-store', { faceIDPermission: purposes.NSFaceIDUsageDescription }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: purposes.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: purposes.NSMotionUsageDescription,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: purposes.NSPhotoLibraryUsageDescription,
        cameraPermission: purposes.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
  ],
};
