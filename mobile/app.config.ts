import type { ExpoConfig } from 'expo/config';

const appId = process.env.APP_ID ?? 'org.example.fleettracking';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const expoConfig: ExpoConfig = {
  name: 'Fleet Tracking',
  slug: 'fleet-tracking',
  scheme: 'fleettracking',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    // Queued signatures must not be copied to a cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
  extra: { hasMapKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey }],
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
  ],
};

export default expoConfig;
