// Lets this file import TypeScript, which Expo alone does not.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';
import { palette } from './src/theme/tokens';

const APP_ID = 'app.mileageworkreport';

/** Why iOS asks for a permission. Android words its own questions. */
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'The camera takes photos of your work and receipts for your reports.',
    NSPhotoLibraryUsageDescription: 'Photos that you choose are added to your reports.',
    NSFaceIDUsageDescription: 'Face ID unlocks your records.',
  },
  de: {
    NSCameraUsageDescription:
      'Mit der Kamera fotografieren Sie Arbeiten und Belege für Ihre Berichte.',
    NSPhotoLibraryUsageDescription: 'Fotos, die Sie auswählen, kommen in Ihre Berichte.',
    NSFaceIDUsageDescription: 'Face ID entsperrt Ihre Einträge.',
  },
};

export default {
  name: 'Mileage Work Report',
  slug: 'mileage-work-report',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: { ...PERMISSION_TEXTS.en } }, de: { ios: PERMISSION_TEXTS.de } },
  ios: { bundleIdentifier: APP_ID, buildNumber: '1', infoPlist: PERMISSION_TEXTS.en },
  android: {
    package: APP_ID,
    versionCode: 1,
    // The key never leaves the device, so a system backup could not be opened anywhere else.
    allowBackup: false,
    blockedPermissions: [
      // The gallery needs none. expo-screen-capture asks for it to notice screenshots.
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: palette.sky,
    },
  },
  web: {
    output: 'single',
    lang: 'en',
    description,
    themeColor: palette.sky,
    favicon: './assets/favicon.png',
  },
  experiments: { reactCompiler: true },
  plugins: [
    // An app built for iOS 27 without the scene life cycle is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-sqlite', { useSQLCipher: true }],
    'expo-secure-store',
    'expo-local-authentication',
    'expo-font',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: palette.sky },
    ],
    '@react-native-community/datetimepicker',
    './plugins/withOfflineRelease',
  ],
} satisfies ExpoConfig;
