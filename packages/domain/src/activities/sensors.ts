import { z } from 'zod';
import { computeDistanceM } from '../geo/distance.ts';
import { splitSegments } from './route-points.ts';
import { MAX_HEART_RATE_BPM, type RoutePoint } from './route.ts';

/** A smaller change of elevation is taken for sensor noise. */
const MIN_ELEVATION_CHANGE_M = 3;
/** A phone's altitude wanders by tens of metres within a minute. */
const SMOOTHING_TIME_MS = 30_000;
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
  return { elevationGainM: computeElevationGainM(route), ...summarizeHeartRate(readings) };
}

/** Climbing during a pause does not count. */
function computeElevationGainM(route: RoutePoint[]): number | null {
  if (route.every(({ elevationM }) => elevationM === undefined)) return null;
  let gainM = 0;
  for (const segment of splitSegments(route)) {
    const elevationsM = smoothElevations(segment);
    let [referenceM = 0] = elevationsM;
    for (const elevationM of elevationsM) {
      if (Math.abs(elevationM - referenceM) < MIN_ELEVATION_CHANGE_M) continue;
      gainM += Math.max(0, elevationM - referenceM);
      referenceM = elevationM;
    }
  }
  return sensorFiguresSchema.shape.elevationGainM.safeParse(Math.round(gainM)).data ?? null;
}

/** An exponential moving average over time. Untimed points are not smoothed. */
function smoothElevations(segment: RoutePoint[]): number[] {
  const elevationsM: number[] = [];
  let previousMs: number | undefined;
  for (const { t, elevationM } of segment) {
    if (elevationM === undefined) continue;
    const intervalMs = t && previousMs ? Math.abs(t - previousMs) : Infinity;
    const previousM = elevationsM.at(-1) ?? elevationM;
    elevationsM.push(
      elevationM + (previousM - elevationM) * Math.exp(-intervalMs / SMOOTHING_TIME_MS),
    );
    previousMs = t;
  }
  return elevationsM;
}

/** The average is weighted by time, because many watches record at uneven intervals. */
function summarizeHeartRate(readings: Reading[]): Omit<SensorFigures, 'elevationGainM'> {
  let weightedSum = 0;
  let totalWeightMs = 0;
  let maxHeartRateBpm = 0;
  for (const [index, { t = 0, heartRateBpm }] of readings.entries()) {
    if (heartRateBpm === undefined) continue;
    const intervalMs = t - (readings[index - 1]?.t ?? t);
    const weightMs = Math.min(Math.max(intervalMs, MIN_READING_WEIGHT_MS), MAX_READING_WEIGHT_MS);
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
