import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

/** `colors.background` of the theme, which the config loader cannot import. */
const BACKGROUND_COLOR = '#0A1018';
const APPLICATION_ID = 'app.rainward';

/**
 * The App Store requires NSMotionUsageDescription of an app that links Core Motion, and `false` in either
 * plugin deletes it. The app requests no motion permission, so no prompt shows this text.
 */
const MOTION_USAGE_DESCRIPTION = 'Rainward uses the motion sensors to work out where the camera is pointing.';

const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY?.trim() || undefined;

const config: ExpoConfig = {
  name: 'Rainward',
  slug: 'rainward',
  scheme: 'rainward',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A cloud backup would carry the saved position off the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Without it, Android 12 and later deliver 5 sensor samples a second. It shows no prompt.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Rainward uses the camera to show the sky behind the rain. Nothing is recorded.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Rainward uses your location to find your nearest radar and measure the distance to rain.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_USAGE_DESCRIPTION,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_USAGE_DESCRIPTION }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: googleMapsApiKey !== undefined },
};

export default config;
