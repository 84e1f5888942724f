import {
  MAX_POSITION_AGE_MS,
  type LocationAdapter,
  type LocationPermission,
} from '@turnout/client/platform/location.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import * as Location from 'expo-location';

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!response.granted) return 'denied';
  // Both systems report an approximate grant as `granted`.
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

async function getPermission(): Promise<LocationPermission> {
  const response = await Location.getForegroundPermissionsAsync();
  // Android reports an expired "Only this time" grant as `denied`, although it would prompt again.
  return !response.granted && response.canAskAgain ? 'undetermined' : toPermission(response);
}

async function getPosition(): Promise<Coordinates | null> {
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    // The permission is missing, location services are off, or there is no fix.
    return null;
  }
}

export const location: LocationAdapter = {
  getPermission,
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  getPosition,
};
