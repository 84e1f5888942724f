import { MAX_ELEVATION_M, MIN_ELEVATION_M } from '@turnout/domain/activities/elevation-range.ts';
import { MAX_HEART_RATE_BPM, type RoutePoint } from '@turnout/domain/activities/route.ts';
import type { ExportedActivity } from '../../activities/gpx-extension.ts';
import { FileError } from './file-error.ts';

/** Some programs write the Unix epoch for a missing time. GPS began in 1980. */
const MIN_TIME_MS = Date.UTC(1980, 0);
const MAX_TIME_MS = Date.UTC(2200, 0);

/** What a device recorded at one moment. Indoors it has no position. */
export type Sample = Partial<RoutePoint>;

/** One activity as its file states it, in any format. */
export interface Track {
  samples: Sample[];
  sport?: string;
  notes?: string;
  startMs?: number;
  distanceM?: number;
  /** Without the pauses. */
  durationSec?: number;
  elevationGainM?: number;
  isManual?: boolean;
  /** Present in a file that this app exported. */
  exportedActivity?: ExportedActivity;
}

/** Drops each value that is missing or impossible, such as a heart rate of 0, and keeps the rest. */
export function cleanSample({ lat, lon, t, segment, elevationM, heartRateBpm }: Sample): Sample {
  // Devices write 0, 0 until they have a fix.
  const hasFix = lat !== 0 || lon !== 0;
  return {
    lat: hasFix ? keepInRange(lat, -90, 90) : undefined,
    lon: keepInRange(lon, -180, 180),
    t: keepInRange(t, MIN_TIME_MS, MAX_TIME_MS),
    segment,
    elevationM: keepInRange(elevationM, MIN_ELEVATION_M, MAX_ELEVATION_M),
    heartRateBpm: keepInRange(heartRateBpm && Math.round(heartRateBpm), 1, MAX_HEART_RATE_BPM),
  };
}

function keepInRange(value: number | undefined, min: number, max: number): number | undefined {
  return value !== undefined && min <= value && value <= max ? value : undefined;
}

export function hasPosition(sample: Sample): sample is RoutePoint {
  return sample.lat !== undefined && sample.lon !== undefined;
}

export function createPlannedRouteError(): FileError {
  return new FileError('This is a planned route with no recorded times, not a recording');
}
