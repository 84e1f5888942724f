import { clamp } from 'es-toolkit/math/clamp';
import { z } from 'zod';
import { computeDistanceM } from '../geo/distance.ts';
import { computeElevationGainM } from './elevation.ts';
import { splitSegments } from './route-points.ts';
import { MAX_HEART_RATE_BPM, type RoutePoint } from './route.ts';

/** A reading after a longer gap says nothing about the rest of that gap. */
const MAX_READING_WEIGHT_MS = 30_000;
const MIN_READING_WEIGHT_MS = 1000;

/** Each is null when the activity has no such readings. */
export const sensorFiguresSchema = z.object({
  elevationGainM: z.int().min(0).max(1_000_000).nullable(),
  averageHeartRateBpm: z.int().min(1).max(MAX_HEART_RATE_BPM).nullable(),
  maxHeartRateBpm: z.int().min(1).max(MAX_HEART_RATE_BPM).nullable(),
});
export type SensorFigures = z.infer<typeof sensorFiguresSchema>;

type Reading = Pick<RoutePoint, 't' | 'heartRateBpm'>;

/** `readings` can have no position, as on a treadmill. */
export function computeSensorFigures(
  route: RoutePoint[],
  readings: Reading[] = route,
): SensorFigures {
  const gain = sensorFiguresSchema.shape.elevationGainM.safeParse(computeElevationGainM(route));
  return { elevationGainM: gain.data ?? null, ...summarizeHeartRate(readings) };
}

/** The average is weighted by time, because many watches record at uneven intervals. */
function summarizeHeartRate(readings: Reading[]): Omit<SensorFigures, 'elevationGainM'> {
  let weightedSum = 0;
  let totalWeightMs = 0;
  let maxHeartRateBpm = 0;
  for (const [index, { t = 0, heartRateBpm }] of readings.entries()) {
    if (heartRateBpm === undefined) continue;
    const intervalMs = t - (readings[index - 1]?.t ?? t);
    const weightMs = clamp(intervalMs, MIN_READING_WEIGHT_MS, MAX_READING_WEIGHT_MS);
    weightedSum += heartRateBpm * weightMs;
    totalWeightMs += weightMs;
    maxHeartRateBpm = Math.max(maxHeartRateBpm, heartRateBpm);
  }
  if (totalWeightMs === 0) return { averageHeartRateBpm: null, maxHeartRateBpm: null };
  return { averageHeartRateBpm: Math.round(weightedSum / totalWeightMs), maxHeartRateBpm };
}

/** `[distance from the start in metres, value]` for each point that has the `sensor` reading. */
export function buildProfile(
  route: RoutePoint[],
  sensor: 'elevationM' | 'heartRateBpm',
): [number, number][] {
  const profile: [number, number][] = [];
  let distanceM = 0;
  for (const segment of splitSegments(route)) {
    for (const [index, point] of segment.entries()) {
      distanceM += computeDistanceM(segment[index - 1] ?? point, point);
      const value = point[sensor];
      if (value !== undefined) profile.push([distanceM, value]);
    }
  }
  return profile;
}
