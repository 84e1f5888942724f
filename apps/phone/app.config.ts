import { palettes } from '@turnout/client/ui/tokens.ts';
import type { ExpoConfig } from 'expo/config';

const {
  APP_ID = 'app.turnout',
  EAS_BUILD_PROFILE,
  EAS_PROJECT_ID,
  EXPO_PUBLIC_SERVER_URL,
  GOOGLE_MAPS_API_KEY,
} = process.env;

// Both systems block cleartext HTTP in a release build, so fail the build instead of every request.
const isReleaseBuild = EAS_BUILD_PROFILE === 'preview' || EAS_BUILD_PROFILE === 'production';
if (isReleaseBuild && !EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL must start with https:// in a ${EAS_BUILD_PROFILE} build, but is ${EXPO_PUBLIC_SERVER_URL ?? 'not set'}. See docs/phone.md.`,
  );
}

const config: ExpoConfig = {
  name: 'Turnout',
  slug: 'turnout',
  scheme: 'turnout',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  primaryColor: palettes.light.accent,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A restored backup would bring back another installation's cache and unsent changes.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.accent,
    },
    // Expo's project template or a library declares these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Turnout uses your location to show events and communities near you, and how far away they are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: palettes.light.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: palettes.dark.background },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  extra: {
    hasGoogleMapsApiKey: Boolean(GOOGLE_MAPS_API_KEY),
    eas: { projectId: EAS_PROJECT_ID },
  },
};

export default config;
