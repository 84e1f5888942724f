import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates.ts';
import { computeDistanceM } from '../geo/distance.ts';
import { MAX_ELEVATION_M, MIN_ELEVATION_M } from './elevation-range.ts';

export const MAX_ROUTE_POINT_COUNT = 50_000;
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

export interface Measures {
  distanceM: number;
  durationSec: number;
}

/** The measures of each pair of joined points. A pair that lacks a time has no duration. */
export function listSteps(route: RoutePoint[]): Measures[] {
  return route.flatMap((to, index) => {
    const from = route[index - 1];
    if (!from || from.segment !== to.segment) return [];
    const durationSec = from.t === undefined || to.t === undefined ? 0 : (to.t - from.t) / 1000;
    return { distanceM: computeDistanceM(from, to), durationSec };
  });
}

/** The gaps between segments add neither distance nor time. */
export function measureRoute(route: RoutePoint[]): Measures {
  const steps = listSteps(route);
  return {
    distanceM: sumBy(steps, (step) => step.distanceM),
    durationSec: sumBy(steps, (step) => step.durationSec),
  };
}

/** From the first timed point to the last, with the pauses. */
export function measureElapsedSec(route: RoutePoint[]): number {
  const timesMs = route.flatMap((point) => point.t ?? []);
  return ((timesMs.at(-1) ?? 0) - (timesMs[0] ?? 0)) / 1000;
}

/** The total that a device stated where the route confirms it, and otherwise the route's. */
export function chooseTotal(statedTotal: number, routeTotal: number): number {
  const isConfirmed = Math.abs(statedTotal - routeTotal) <= MAX_TOTAL_DEVIATION * routeTotal;
  return isConfirmed ? statedTotal : routeTotal;
}
