import { globSync, readFileSync } from 'node:fs';
import { beforeAll, expect, test } from '@jest/globals';
import { runExpo } from '../support/expo-cli.ts';

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';

/** Applies the config plugins without generating the native projects. */
async function introspectConfig(settings) {
  const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json'], settings));
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const mapsKeyEntry = manifest.application[0]['meta-data'].find(
    ({ $ }) => $['android:name'] === MAPS_KEY_NAME,
  );
  return { ...ios, manifest, extra: config.extra, mapsKey: mapsKeyEntry?.$['android:value'] };
}

/** The Android build merges each library's manifest into the app's, which introspection does not. */
function getLibraryPermissions() {
  return globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml').flatMap((file) =>
    Array.from(
      readFileSync(file, 'utf8').matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"/g),
      (match) => match[1],
    ),
  );
}

function getMergedPermissions(manifest) {
  const permissions = new Set(getLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

let config;

beforeAll(async () => {
  config = await introspectConfig();
});

test('Android asks for exactly the permissions that the app uses', () => {
  expect(getMergedPermissions(config.manifest)).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.CAMERA',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    // expo-task-manager schedules persisted jobs, which require it.
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
  ]);
});

test('iOS explains exactly the permissions that the app uses', () => {
  const descriptions = Object.entries(config.infoPlist).filter(([key]) =>
    key.includes('UsageDescription'),
  );
  expect(Object.fromEntries(descriptions)).toEqual({
    // expo-dev-client removes its own entry from release builds.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    NSCameraUsageDescription: expect.stringContaining('Turnout uses the camera'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('Turnout uses the photos'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('Turnout uses your location'),
  });
});

test('iOS declares the background modes of expo-task-manager, recording and polling', () => {
  expect(config.infoPlist.UIBackgroundModes.toSorted()).toEqual([
    'fetch',
    'location',
    'processing',
  ]);
});

test("iOS's only entitlement is to open the server's links", () => {
  expect(config.entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:api.turnout.example'],
  });
});

test('both systems open turnout:// links', () => {
  const intentFilters = config.manifest.application[0].activity[0]['intent-filter'];
  expect(intentFilters.flatMap(({ data }) => data)).toContainEqual({
    $: { 'android:scheme': 'turnout' },
  });
  expect(config.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('turnout');
});

test("Android opens the server's share links", () => {
  const verifiedFilter = config.manifest.application[0].activity[0]['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'] === 'true',
  );
  expect(verifiedFilter.data).toContainEqual({
    $: {
      'android:scheme': 'https',
      'android:host': 'api.turnout.example',
      'android:pathPrefix': '/share/',
    },
  });
});

test('with no Google Maps key, the app is told that the manifest has none', () => {
  expect(config).toMatchObject({ mapsKey: undefined, extra: { hasGoogleMapsApiKey: false } });
});

test('GOOGLE_MAPS_API_KEY reaches the manifest, and the app is told', async () => {
  const keyedConfig = await introspectConfig({ GOOGLE_MAPS_API_KEY: 'test-key' });
  expect(keyedConfig).toMatchObject({ mapsKey: 'test-key', extra: { hasGoogleMapsApiKey: true } });
});

test('a production build refuses a server URL without HTTPS', async () => {
  const settings = {
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_SERVER_URL: 'http://turnout.example',
  };
  await expect(runExpo(['config'], settings)).rejects.toThrow('must start with https://');
});
