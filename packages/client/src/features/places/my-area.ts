import { createBoundsAround } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import { snapHomeToGrid } from '@turnout/domain/users/home.ts';
import { useMemo } from 'react';
import { useOrigin } from '../../core/session/me.ts';

const WORLD_BOUNDS: BoundingBox = { west: -130, south: -50, east: 160, north: 70 };

/** The box around the user's position or home, or the world when there is neither. */
export function useMyAreaBounds(radiusM: number): BoundingBox {
  const origin = useOrigin();
  // A map's bounds go in URLs, so their center must not be the device's position.
  const { lat, lon } = origin ? snapHomeToGrid(origin) : { lat: null, lon: null };
  return useMemo(
    () => (lat === null ? WORLD_BOUNDS : createBoundsAround({ lat, lon }, radiusM)),
    [lat, lon, radiusM],
  );
}
