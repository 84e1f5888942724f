// The simulated walk and the sample data both import this, so it uses neither the DOM nor Node.
import { measureRoute } from '@turnout/domain/activities/route.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { addOffset, toOffset } from '@turnout/domain/geo/offset.ts';

const TRIAL_RADIUS_M = 100;

/** `stepCount + 1` points on an uneven closed loop around `center`, which is `lengthM` long. */
export function createLoopRoute(
  center: Coordinates,
  lengthM: number,
  stepCount: number,
): Coordinates[] {
  const createPoints = (radiusM: number): Coordinates[] =>
    Array.from({ length: stepCount + 1 }, (_value, index) => {
      const bearing = (2 * Math.PI * index) / stepCount;
      // Using `lengthM` as a phase gives each length a shape of its own.
      const scale = 1 + 0.25 * Math.sin(2 * bearing + lengthM) + 0.1 * Math.sin(5 * bearing);
      return addOffset(center, toOffset(radiusM * scale, bearing));
    });
  return createPoints(
    (TRIAL_RADIUS_M * lengthM) / measureRoute(createPoints(TRIAL_RADIUS_M)).distanceM,
  );
}
