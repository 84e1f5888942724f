import { hasTime } from './route-points.ts';
import { listSteps, type Measures, type RoutePoint } from './route.ts';

/** The pace of a shorter remainder is mostly noise. */
const MIN_LAST_SPLIT_M = 50;

/** Divides a route into parts of `splitLengthM` and a remainder. An untimed route has no splits. */
export function computeSplits(route: RoutePoint[], splitLengthM: number): Measures[] {
  if (!route.every(hasTime)) return [];
  const splits: Measures[] = [];
  let distanceM = 0;
  let durationSec = 0;
  for (const step of listSteps(route)) {
    distanceM += step.distanceM;
    durationSec += step.durationSec;
    while (distanceM >= splitLengthM) {
      distanceM -= splitLengthM;
      const excessSec = step.durationSec * (distanceM / step.distanceM);
      splits.push({ distanceM: splitLengthM, durationSec: durationSec - excessSec });
      durationSec = excessSec;
    }
  }
  if (distanceM >= MIN_LAST_SPLIT_M) splits.push({ distanceM, durationSec });
  return splits;
}
