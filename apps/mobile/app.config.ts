import type { ExpoConfig } from 'expo/config';
import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import french from './locales/permissions/fr.json';

const APP_ID = process.env.APP_ID ?? 'mr.intercity.app';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const BUGSNAG_API_KEY = process.env.BUGSNAG_API_KEY;
const permissions = french.ios;
const INK = '#0f172a';
const LANGUAGES = ['fr', 'ar', 'en'];
/** The server's shared links open the app. Both systems allow that only for HTTPS. */
const LINK_HOST = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_API_URL ?? '')?.[1];

const config: ExpoConfig = {
  name: 'Intercity',
  slug: 'intercity',
  scheme: 'intercity',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./locales/permissions/${language}.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: LINK_HOST ? [`applinks:${LINK_HOST}`] : undefined,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // Tickets and manifests name people: they stay on the phone.
    allowBackup: false,
    // docs/phone-builds.md says what each permission is for.
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM'],
    // Expo's template declares the first, and notifee the second.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.ACCESS_NOTIFICATION_POLICY'],
    intentFilters: LINK_HOST
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/go/', '/app/'].map((pathPrefix) => ({ scheme: 'https', host: LINK_HOST, pathPrefix })),
          },
        ]
      : undefined,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: INK },
  },
  platforms: ['android', 'ios'],
  experiments: { baseUrl: '/app', typedRoutes: true },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY), bugsnag: { apiKey: BUGSNAG_API_KEY } },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: INK }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: permissions.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: permissions.NSLocationAlwaysUsageDescription,
        // Never asked for, but the library links the motion API, and the App Store then insists on a text.
        motionUsagePermission: permissions.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        // push-gateway.ts gives the same drawable to every other notification.
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    'expo-background-task',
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

/** expo-task-manager declares iOS's `fetch` mode, which neither of our tasks uses. */
const withoutFetchMode: ConfigPlugin = (app) =>
  withInfoPlist(app, (plist) => {
    plist.modResults.UIBackgroundModes = plist.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plist;
  });

export default withoutFetchMode(config);
