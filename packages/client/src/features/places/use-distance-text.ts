import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { formatDistance } from '@turnout/domain/units/distance.ts';
import { useMe, useOrigin } from '../../core/session/me.ts';

/** The distance from the user's origin to `destination`, in their units. */
export function useDistanceText(destination: Coordinates): string | null {
  const { units } = useMe();
  const origin = useOrigin();
  return origin && formatDistance(computeDistanceM(origin, destination), units);
}
