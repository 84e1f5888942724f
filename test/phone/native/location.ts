import { beforeEach } from '@jest/globals';
import { Platform } from 'react-native';
import { installExpoModule } from '../support/expo-modules.ts';

const INITIAL_STATE = {
  /** `undetermined`, `denied`, `approximate`, `precise`, or `expired` after a one-time grant. */
  permission: 'undetermined',
  /** The permission that the user chooses when the system asks. */
  promptAnswer: 'precise',
  /** The number of system dialogs shown, for the permission or for the location setting. */
  promptCount: 0,
  areServicesEnabled: true,
  /** `{ lat, lon }`, or null for no fix. */
  position: null,
  /** `{ lat, lon, ageMs }`, or null. */
  cachedPosition: null,
};

export const deviceLocation = { ...INITIAL_STATE };

function isGranted() {
  return ['approximate', 'precise'].includes(deviceLocation.permission);
}

function canPrompt() {
  return ['undetermined', 'expired'].includes(deviceLocation.permission);
}

function getStatus() {
  if (isGranted()) return 'granted';
  if (deviceLocation.permission !== 'expired') return deviceLocation.permission;
  return Platform.select({ ios: 'undetermined', android: 'denied' });
}

function getPermissionResponse() {
  const { permission } = deviceLocation;
  const details = Platform.select({
    ios: { accuracy: permission === 'approximate' ? 'reduced' : 'full' },
    android: { accuracy: { approximate: 'coarse', precise: 'fine' }[permission] ?? 'none' },
  });
  return {
    status: getStatus(),
    granted: isGranted(),
    canAskAgain: permission !== 'denied',
    [Platform.OS]: details,
  };
}

function assertGranted() {
  if (!isGranted()) throw new Error('Not authorized to use location services');
}

function toLocationObject({ lat, lon, ageMs = 0 }) {
  return { coords: { latitude: lat, longitude: lon }, timestamp: Date.now() - ageMs };
}

installExpoModule('ExpoLocation', {
  getForegroundPermissionsAsync: async () => getPermissionResponse(),
  async requestForegroundPermissionsAsync() {
    if (canPrompt()) {
      deviceLocation.promptCount++;
      deviceLocation.permission = deviceLocation.promptAnswer;
    }
    return getPermissionResponse();
  },
  async getLastKnownPositionAsync({ maxAge = Infinity }) {
    assertGranted();
    const { cachedPosition } = deviceLocation;
    return cachedPosition && cachedPosition.ageMs <= maxAge
      ? toLocationObject(cachedPosition)
      : null;
  },
  async getCurrentPositionAsync({ mayShowUserSettingsDialog = true }) {
    assertGranted();
    if (!deviceLocation.areServicesEnabled) {
      if (Platform.OS === 'android' && mayShowUserSettingsDialog) deviceLocation.promptCount++;
      throw new Error('Location services are disabled');
    }
    if (!deviceLocation.position) throw new Error('Current location is unavailable');
    return toLocationObject(deviceLocation.position);
  },
});

beforeEach(() => {
  Object.assign(deviceLocation, INITIAL_STATE);
});
