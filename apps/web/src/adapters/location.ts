import {
  MAX_POSITION_AGE_MS,
  type LocationAdapter,
  type LocationPermission,
} from '@turnout/client/platform/location.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';

/** Counted from the answer to the prompt, so that the caller does not wait for a fix. */
const PROMPT_FIX_TIMEOUT_MS = 1000;

// After a grant that lasts for this page only, Safari and Firefox can still report `prompt`.
let isGrantedForPage = false;

async function getPermission(): Promise<LocationPermission> {
  if (!window.isSecureContext) return 'denied';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'denied') return 'denied';
  return state === 'granted' || isGrantedForPage ? 'precise' : 'undetermined';
}

/** A browser shows its prompt only when a position is requested. */
async function requestPermission(): Promise<LocationPermission> {
  isGrantedForPage = await new Promise<boolean>((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      { maximumAge: MAX_POSITION_AGE_MS, timeout: PROMPT_FIX_TIMEOUT_MS },
    );
  });
  return isGrantedForPage ? 'precise' : 'denied';
}

async function getPosition(): Promise<Coordinates | null> {
  if ((await getPermission()) !== 'precise') return null;
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      () => resolve(null),
      { maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

export const location: LocationAdapter = { getPermission, requestPermission, getPosition };
