import type { ExpoConfig } from 'expo/config';

import englishTexts from './app/i18n/native/en.json';
import packageJson from './package.json';

const environment: NodeJS.Dict<string> = process.env;

const APPLICATION_ID = 'app.vieira';
const NOTIFICATION_ICON = './app/assets/notification-icon.png';

// Expo does not transpile this file's imports, so these repeat values of @vieira/core.
const LANGUAGES = ['en', 'es', 'it', 'de'];
const PRIMARY_COLOR = '#d03f74';
const LIGHT_BACKGROUND_COLOR = '#f8f9fa';
const DARK_BACKGROUND_COLOR = '#131116';

/** The reason codes in the privacy manifests of React Native and the native libraries. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

/** The data that the server stores for an account. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PreciseLocation',
  'Fitness',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'Contacts',
  'PurchaseHistory',
];

const config: ExpoConfig = {
  name: 'Vieira',
  slug: 'vieira',
  scheme: 'vieira',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './app/assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./app/i18n/native/${language}.json`]),
  ),
  extra: { eas: { projectId: environment.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The plugins keep these permission texts instead of their generic defaults.
    infoPlist: { ...englishTexts.ios, CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: environment.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './app/assets/adaptive-foreground.png',
      backgroundImage: './app/assets/adaptive-background.png',
      monochromeImage: './app/assets/adaptive-monochrome.png',
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager persists its jobs, which requires this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.health.WRITE_DISTANCE',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_EXERCISE_ROUTE',
    ],
    blockedPermissions: [
      // A stage is recorded by a foreground service, which needs only the foreground permission.
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    'expo-font',
    'react-native-health-connect',
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription: englishTexts.ios.NSHealthShareUsageDescription,
        NSHealthUpdateUsageDescription: englishTexts.ios.NSHealthUpdateUsageDescription,
      },
    ],
    // Health Connect requires API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: PRIMARY_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './app/assets/splash.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './app/assets/splash.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMb: 200 }],
  ],
};

export default config;
