import type { ExpoConfig } from 'expo/config';
import french from './locales/permissions/fr.json';

const APP_ID = process.env.APP_ID ?? 'mr.intercity.app';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const BUGSNAG_API_KEY = process.env.BUGSNAG_API_KEY;
const permissions = french.ios;
const INK = '#0f172a';
const LANGUAGES = ['fr', 'ar', 'en'];

const config: ExpoConfig = {
  name: 'Intercity',
  slug: 'intercity',
  scheme: 'intercity',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./locales/permissions/${language}.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // Tickets and manifests name people: they stay on the phone.
    allowBackup: false,
    // Drive mode's task is a persisted job, which Android refuses to schedule without the second.
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: INK },
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'fr', themeColor: INK },
  experiments: { baseUrl: '/app', typedRoutes: true },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY), bugsnag: { apiKey: BUGSNAG_API_KEY } },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: INK }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: permissions.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: permissions.NSLocationAlwaysUsageDescription,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissions.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissions.NSPhotoLibraryUsageDescription,
        cameraPermission: permissions.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    // Notifee ships its Android library inside its package, where Gradle does not look by itself. The path is from android/app.
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
};

export default config;
