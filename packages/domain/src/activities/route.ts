import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates.ts';
import { computeDistanceM } from '../geo/distance.ts';

export const MAX_ROUTE_POINT_COUNT = 50_000;
export const FIX_INTERVAL_MS = 5_000;
export const MIN_ELEVATION_M = -450;
export const MAX_ELEVATION_M = 9_000;
export const MAX_HEART_RATE_BPM = 250;
/** A device's total that differs from the route's by a larger fraction is taken for a fault. */
const MAX_TOTAL_DEVIATION = 0.15;

export const unixMsSchema = z
  .number()
  .min(0)
  .max(Date.UTC(2200, 0), 't must be in Unix milliseconds');

export const routePointSchema = coordinatesSchema.extend({
  /** Absent when the source has no time for this point. */
  t: unixMsSchema.optional(),
  /** Consecutive points are joined only when they have the same `segment`. */
  segment: z.int().min(0).optional(),
  /** The radius of uncertainty that the device reported, in metres. */
  accuracy: z.number().min(0).optional(),
  elevationM: z.number().min(MIN_ELEVATION_M).max(MAX_ELEVATION_M).optional(),
  heartRateBpm: z.int().min(1).max(MAX_HEART_RATE_BPM).optional(),
});
export type RoutePoint = z.infer<typeof routePointSchema>;

/** One reading from a device's GPS. */
export const fixSchema = routePointSchema.extend({ t: unixMsSchema });
export type Fix = z.infer<typeof fixSchema>;

/** A route reduced to its shape: one line for each segment, with no times. */
export const routeLinesSchema = z.array(z.array(coordinatesSchema));
export type RouteLines = z.infer<typeof routeLinesSchema>;

export function hasTime(point: RoutePoint): point is Fix {
  return point.t !== undefined;
}

/** A recording keeps the first fix that it receives for each index, which also drops repeats. */
export function getSampleIndex(fix: Fix): number {
  return Math.floor(fix.t / FIX_INTERVAL_MS);
}

export function splitSegments(route: RoutePoint[]): RoutePoint[][] {
  const segments: RoutePoint[][] = [];
  for (const point of route) {
    const lastSegment = segments.at(-1);
    if (lastSegment && lastSegment[0]?.segment === point.segment) lastSegment.push(point);
    else segments.push([point]);
  }
  return segments;
}

export interface Measures {
  distanceM: number;
  durationSec: number;
}

/** The measures of each pair of joined points. A pair that lacks a time has no duration. */
export function listSteps(route: RoutePoint[]): Measures[] {
  return route.flatMap((to, index) => {
    const from = route[index - 1];
    if (!from || from.segment !== to.segment) return [];
    const durationSec = hasTime(from) && hasTime(to) ? (to.t - from.t) / 1000 : 0;
    return { distanceM: computeDistanceM(from, to), durationSec };
  });
}

/** The gaps between segments add neither distance nor time. */
export function measureRoute(route: RoutePoint[]): Measures {
  const total = { distanceM: 0, durationSec: 0 };
  for (const step of listSteps(route)) {
    total.distanceM += step.distanceM;
    total.durationSec += step.durationSec;
  }
  return total;
}

/** From the first timed point to the last, with the pauses. */
export function measureElapsedSec(route: RoutePoint[]): number {
  const fixes = route.filter(hasTime);
  return ((fixes.at(-1)?.t ?? 0) - (fixes[0]?.t ?? 0)) / 1000;
}

/** The total that a device stated where the route confirms it, and otherwise the route's. */
export function chooseTotal(statedTotal: number, routeTotal: number): number {
  const isConfirmed = Math.abs(statedTotal - routeTotal) <= MAX_TOTAL_DEVIATION * routeTotal;
  return isConfirmed ? statedTotal : routeTotal;
}

/**
 * At most `maxCount` evenly spaced points, with the first and the last. The cost depends on
 * `maxCount` alone. The stride is a power of two, so a growing route keeps its shape on screen.
 */
export function downsamplePoints<Point>(points: Point[], maxCount: number): Point[] {
  if (points.length <= maxCount) return points;
  const lastIndex = points.length - 1;
  const stride = 2 ** Math.ceil(Math.log2(lastIndex / (maxCount - 1)));
  return Array.from(
    { length: Math.ceil(lastIndex / stride) + 1 },
    (_value, index) => points[Math.min(index * stride, lastIndex)],
  ).filter((point) => point !== undefined);
}

export function toRouteLines(route: RoutePoint[], maxPointCount: number): RouteLines {
  return splitSegments(downsamplePoints(route, maxPointCount))
    .filter((segment) => segment.length > 1)
    .map((segment) =>
      segment.map(({ lat, lon }) => ({ lat: roundDegrees(lat), lon: roundDegrees(lon) })),
    );
}

/** Five decimals are about a metre. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}
