import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';
import { MAX_ELEVATION_M, MIN_ELEVATION_M } from './elevation-range.ts';
import { splitSegments } from './route-points.ts';
import type { RoutePoint } from './route.ts';

/** Noise is measured between readings this far apart, whatever the device's recording rate. */
const NOISE_INTERVAL_MS = 10_000;

/** A filter parameter that grows with the noise: about 0.2 m on a barometer, 1.5 m on a phone's GPS. */
interface NoiseScale {
  perNoiseM: number;
  min: number;
  max: number;
}
const SMOOTHING_TIME_MS: NoiseScale = { perNoiseM: 40_000, min: 10_000, max: 120_000 };
const MIN_REVERSAL_M: NoiseScale = { perNoiseM: 6, min: 3, max: 10 };

interface AltitudeReading {
  altitude: number | null;
  altitudeAccuracy: number | null;
}

/**
 * Undefined when the device has no altitude, which iOS marks with a negative accuracy and Android
 * with 0, and when the altitude is out of range, for which the server would refuse the whole route.
 */
export function toElevationM({ altitude, altitudeAccuracy }: AltitudeReading): number | undefined {
  if (altitude === null || (altitudeAccuracy !== null && altitudeAccuracy <= 0)) return undefined;
  const isInRange = MIN_ELEVATION_M <= altitude && altitude <= MAX_ELEVATION_M;
  return isInRange ? round(altitude, 1) : undefined;
}

/** Null when `route` has no elevations. Climbing during a pause does not count. */
export function computeElevationGainM(route: RoutePoint[]): number | null {
  if (route.every(({ elevationM }) => elevationM === undefined)) return null;
  const noiseM = estimateNoiseM(route);
  let gainM = 0;
  for (const segment of splitSegments(route)) {
    const elevationsM = smoothElevations(segment, scaleToNoise(SMOOTHING_TIME_MS, noiseM));
    gainM += sumClimbsM(elevationsM, scaleToNoise(MIN_REVERSAL_M, noiseM));
  }
  return Math.round(gainM);
}

function scaleToNoise({ perNoiseM, min, max }: NoiseScale, noiseM: number): number {
  return clamp(perNoiseM * noiseM, min, max);
}

/** The median deviation of a reading from the mean of its neighbours. A steady slope adds none. */
function estimateNoiseM(route: RoutePoint[]): number {
  const elevationsM = resampleElevations(route);
  const deviationsM = elevationsM.flatMap((elevationM, index) => {
    const [previousM, nextM] = [elevationsM[index - 1], elevationsM[index + 1]];
    if (previousM === undefined || nextM === undefined) return [];
    return Math.abs(elevationM - (previousM + nextM) / 2);
  });
  return deviationsM.sort((a, b) => a - b)[Math.floor(deviationsM.length / 2)] ?? 0;
}

function resampleElevations(route: RoutePoint[]): number[] {
  const elevationsM: number[] = [];
  let previousMs = -Infinity;
  for (const { t, elevationM } of route) {
    if (t === undefined || elevationM === undefined || t - previousMs < NOISE_INTERVAL_MS) continue;
    elevationsM.push(elevationM);
    previousMs = t;
  }
  return elevationsM;
}

/** An exponential moving average over time. Untimed points are not smoothed. */
function smoothElevations(segment: RoutePoint[], smoothingTimeMs: number): number[] {
  const elevationsM: number[] = [];
  let previousMs: number | undefined;
  for (const { t, elevationM } of segment) {
    if (elevationM === undefined) continue;
    const intervalMs = t && previousMs ? Math.abs(t - previousMs) : Infinity;
    const previousM = elevationsM.at(-1) ?? elevationM;
    elevationsM.push(
      elevationM + (previousM - elevationM) * Math.exp(-intervalMs / smoothingTimeMs),
    );
    previousMs = t;
  }
  return elevationsM;
}

/** Each climb counts in full, from its minimum to its maximum. A smaller reversal is ignored. */
function sumClimbsM(elevationsM: number[], minReversalM: number): number {
  let gainM = 0;
  let isClimbing = false;
  let [extremumM = 0] = elevationsM;
  for (const elevationM of elevationsM) {
    const changeM = elevationM - extremumM;
    const isSameDirection: boolean = isClimbing ? changeM > 0 : changeM < 0;
    if (!isSameDirection && Math.abs(changeM) < minReversalM) continue;
    gainM += Math.max(0, changeM);
    isClimbing = changeM > 0;
    extremumM = elevationM;
  }
  return gainM;
}
