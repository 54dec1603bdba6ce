import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { permissionPrompts } from './plugins/catalogues';
import firebaseFiles from './plugins/firebase-files';
import { permissions } from './src/i18n/en.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const appId = process.env.APP_ID ?? 'com.example.staffmessaging';
const buildNumber = Number(process.env.BUILD_NUMBER ?? 1);
const BLUE = '#2563eb';

const microphonePermission = permissions.microphone;
const cameraPermission = permissions.camera;

const inter = Object.entries({
  400: 'Regular',
  500: 'Medium',
  600: 'SemiBold',
  700: 'Bold',
  800: 'ExtraBold',
}).map(([weight, name]) => ({
  weight: Number(weight),
  path: `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
}));

const firebase: Plugins =
  firebaseFiles.ios || firebaseFiles.android
    ? [['@react-native-firebase/app', { ios: { disableSPM: true } }], '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
  name: 'Staff Messaging',
  slug: 'staff-messaging',
  scheme: 'staffmessaging',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: permissionPrompts(),
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    googleServicesFile: firebaseFiles.ios,
    // The share sheet's "Save Image" asks with it. No library's plugin adds it.
    infoPlist: { NSPhotoLibraryAddUsageDescription: permissions.savePhotos },
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    googleServicesFile: firebaseFiles.android,
    // Customers' messages must not end up in a personal cloud account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
    permissions: ['POST_NOTIFICATIONS'],
    // Libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CONTACTS',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: BLUE },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#f8fafc',
        dark: { backgroundColor: '#0f172a' },
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: inter.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: inter }] },
      },
    ],
    // No `supportsRTL`: on iOS it would undo the chosen language's direction at each start.
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission,
        photosPermission: permissions.photos,
      },
    ],
    ['expo-contacts', { contactsPermission: permissions.contacts }],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    [
      'expo-build-properties',
      {
        // Notifee ships its Android core inside its package. The path is read from android/app.
        android: { extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'] },
        ios: {
          // The iOS 27 SDK (Xcode 27) requires UIKit's scene lifecycle, which Expo 57's template lacks.
          enableSceneSupport: true,
          ...(firebaseFiles.ios && {
            useFrameworks: 'static',
            forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
          }),
        },
      },
    ],
    ['./plugins/storage-size', { megabytes: 512 }],
    './plugins/no-ios-backup',
    './plugins/calls',
    './plugins/notification-icon',
    ...firebase,
  ],
};

export default config;
