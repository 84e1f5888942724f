import { palettes } from '@turnout/client/ui/theme/tokens.ts';
import { APP_LINK_PATH_PREFIXES } from '@turnout/domain/links/app-links.ts';
import type { ExpoConfig } from 'expo/config';

const appId = process.env.APP_ID ?? 'app.turnout';
const buildProfile = process.env.EAS_BUILD_PROFILE;
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

// Both systems block cleartext HTTP in a release build, so fail the build instead of every request.
const isReleaseBuild = buildProfile === 'preview' || buildProfile === 'production';
if (isReleaseBuild && !serverUrl?.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL must start with https:// in a ${buildProfile} build, but is ${serverUrl ?? 'not set'}. See docs/phone.md.`,
  );
}

const cameraPermission =
  'Turnout uses the camera when you take a photo, and when you scan member cards at an event that you host.';

// Both systems verify links over HTTPS only.
const linkHosts = serverUrl?.startsWith('https://') ? [new URL(serverUrl).hostname] : undefined;

const config: ExpoConfig = {
  name: 'Turnout',
  slug: 'turnout',
  scheme: 'turnout',
  version: '1.1.4',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  primaryColor: palettes.light.accent,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHosts?.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    intentFilters: linkHosts?.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    // A restored backup would bring back another installation's cache and unsent changes.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.accent,
    },
    // Without it, Android 12 and later can show a scheduled reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's project template or a library declares these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission:
          'Turnout uses the photos that you choose for a message, a post or your profile.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Turnout uses your location to show events and communities near you, and to record your route when you start an activity.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        // A recording starts with a tap, so these continue it on the while-in-use permission.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/adaptive-icon.png',
        color: palettes.light.accent,
        enableRemoteNotifications: false,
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
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: {
    hasGoogleMapsApiKey: Boolean(googleMapsApiKey),
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};

export default config;
