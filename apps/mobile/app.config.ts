import type { ExpoConfig } from 'expo/config';

const PAGE_COLOUR = '#0F0D0C';
const APP_ID = process.env.APP_ID || 'org.example.yvo';
const CAMERA_REASON =
  "The camera scans reward codes and friends' codes. No picture is saved.";

const config: ExpoConfig = {
  name: 'Youth Volunteer',
  slug: 'yvo',
  scheme: 'yvo',
  version: '0.2.0',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOUR,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PAGE_COLOUR,
    },
    // Phones are shared, and a backup would carry one member's data to another device.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false } }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location shows what is near you and checks you in when you arrive. Nobody else sees it.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Staff choose a logo or a reward picture from their photos.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#F4A340' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: PAGE_COLOUR,
      },
    ],
    '@rnmapbox/maps',
    './release/withFreshBundle',
  ],
  extra: {
    apiUrl: process.env.API_URL || undefined,
    mapboxToken: process.env.MAPBOX_TOKEN || undefined,
    sentryDsn: process.env.SENTRY_DSN || undefined,
  },
};

export default config;
