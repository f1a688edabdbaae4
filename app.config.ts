import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.gongbudojang.diary';
const APP_NAMES = { en: 'Gongbu Dojang', ko: '공부도장' };
/** Increment for every upload to a store. */
const BUILD_NUMBER = 1;

const config: ExpoConfig = {
  name: APP_NAMES.en,
  slug: 'gongbu-dojang',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: {
    en: { ios: { CFBundleDisplayName: APP_NAMES.en }, android: { app_name: APP_NAMES.en } },
    ko: { ios: { CFBundleDisplayName: APP_NAMES.ko }, android: { app_name: APP_NAMES.ko } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    // Blocked in every build type. withReleaseManifest removes the network permissions.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this entry must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    './plugins/withReleaseManifest',
    ['./plugins/withAsyncStorageSize', { sizeMb: 200 }],
    ['expo-localization', { supportedLocales: Object.keys(APP_NAMES) }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: '#4F46E5',
        sounds: ['./assets/sounds/silence.wav'],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: '#F7F8FA',
        dark: { image: './assets/images/splash.png', backgroundColor: '#0F1115' },
      },
    ],
  ],
};

export default config;
