import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';

/** `approximate` is a grant that is good enough for distances but not for recording a route. */
export type LocationPermission = 'undetermined' | 'denied' | 'approximate' | 'precise';

/** `getPosition` may return a cached position up to this old. */
export const MAX_POSITION_AGE_MS = 5 * 60_000;

export interface LocationAdapter {
  getPermission: () => Promise<LocationPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<LocationPermission>;
  /** A recent, coarse position, or null when none is available. Never prompts, and has no timeout. */
  getPosition: () => Promise<Coordinates | null>;
}
