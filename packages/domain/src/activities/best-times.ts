import { z } from 'zod';
import { SPEED_LIMITS_KMH } from './route-filter.ts';
import { chooseTotal, listSteps, measureRoute, type Measures, type RoutePoint } from './route.ts';

export const BEST_TIME_LABELS_BY_DISTANCE_M = new Map([
  [1000, '1 km'],
  [5000, '5 km'],
  [10_000, '10 km'],
  [21_097.5, 'Half marathon'],
]);

/** A route of exactly 5 km can measure slightly less once its coordinates are rounded. */
const DISTANCE_TOLERANCE_M = 0.5;
/** A total of 9,995 m is displayed as 10.00 km. */
const TOTAL_TOLERANCE_M = 5;

export const personalBestSchema = z.object({
  distanceM: z.number(),
  durationSec: z.number(),
  activityId: z.string(),
  startedAt: z.string(),
});

/** The fastest stretch of each standard distance that `route`, or the device's `totals`, covers. */
export function computeBestTimes(route: RoutePoint[], totals = measureRoute(route)): Measures[] {
  const routeM = measureRoute(route).distanceM;
  const totalM = chooseTotal(totals.distanceM, routeM);
  const steps = listSteps(route).map(discountJump);
  const reversedSteps = [...steps].reverse();
  return [...BEST_TIME_LABELS_BY_DISTANCE_M.keys()].flatMap((distanceM) => {
    // A watch stopped at 5.00 km can have a route of 4.97 km. Its average pace then gives the time.
    if (routeM < distanceM - DISTANCE_TOLERANCE_M && distanceM <= totalM + TOTAL_TOLERANCE_M) {
      const durationSec = Math.round((totals.durationSec * distanceM) / totalM);
      return { distanceM, durationSec };
    }
    // The fastest stretch either ends on a point or starts on one.
    const durationSec = Math.min(
      findFastestSec(steps, distanceM),
      findFastestSec(reversedSteps, distanceM),
    );
    return durationSec === Infinity ? [] : { distanceM, durationSec: Math.round(durationSec) };
  });
}

/** An imported route is unfiltered, and a GPS jump or an untimed step must not set a record. */
function discountJump(step: Measures): Measures {
  const maxDistanceM = (SPEED_LIMITS_KMH.run / 3.6) * step.durationSec;
  return step.distanceM > maxDistanceM ? { ...step, distanceM: 0 } : step;
}

/** Among the stretches that end on a point. Infinity when `steps` are shorter than `distanceM`. */
function findFastestSec(steps: Measures[], distanceM: number): number {
  let fastestSec = Infinity;
  let firstIndex = 0;
  let windowM = 0;
  let windowSec = 0;
  for (const step of steps) {
    windowM += step.distanceM;
    windowSec += step.durationSec;
    let firstStep = steps[firstIndex] ?? step;
    while (windowM - firstStep.distanceM >= distanceM - DISTANCE_TOLERANCE_M) {
      windowM -= firstStep.distanceM;
      windowSec -= firstStep.durationSec;
      firstIndex += 1;
      firstStep = steps[firstIndex] ?? step;
    }
    if (windowM < distanceM - DISTANCE_TOLERANCE_M) continue;
    const excessFraction = Math.max(0, windowM - distanceM) / firstStep.distanceM;
    fastestSec = Math.min(fastestSec, windowSec - excessFraction * firstStep.durationSec);
  }
  return fastestSec;
}
