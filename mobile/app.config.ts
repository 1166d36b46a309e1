// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { dayPaints, nightPaints } from './src/theme/paints';

const appId = process.env.APP_ID ?? 'org.example.fleettracking';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const expoConfig: ExpoConfig = {
  name: 'Fleet Tracking',
  slug: 'fleet-tracking',
  scheme: 'fleettracking',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: dayPaints.fill },
    // Queued signatures must not be copied to a cloud backup.
    allowBackup: false,
    // The task manager's jobs persist, and crash without it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  extra: { hasMapKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey }],
    'expo-font',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: dayPaints.page,
        dark: { backgroundColor: nightPaints.page },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    'expo-background-task',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position is shared with your dispatcher during a trip, and confirms your check-in at each stop.',
        // The trail begins on screen and shows itself while it runs, so "always" is never asked for.
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
};

export default expoConfig;
