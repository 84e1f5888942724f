import { z } from 'zod';
import { toOutline, type ActivityView } from './activity.ts';
import { computeElevationGainM } from './elevation.ts';
import { hasTime } from './route-points.ts';
import { chooseTotal, measureRoute, unixMsSchema, type RoutePoint } from './route.ts';
import { computeSensorFigures } from './sensors.ts';

/** The times of the first and the last point to keep, as in the route's `t`. */
export const trimRangeSchema = z
  .object({ startMs: unixMsSchema, endMs: unixMsSchema })
  .refine(({ startMs, endMs }) => startMs < endMs, {
    path: ['endMs'],
    message: 'The end must be after the start',
  });
export type TrimRange = z.infer<typeof trimRangeSchema>;

export type TrimmedFigures = Omit<ActivityView, 'id' | 'type' | 'notes' | 'manual'>;

/** The figures of `activity` once its `route` is cut down to `keptRoute`. */
export function computeTrimmedFigures(
  activity: ActivityView,
  route: RoutePoint[],
  keptRoute: RoutePoint[],
): TrimmedFigures {
  const [whole, kept] = [measureRoute(route), measureRoute(keptRoute)];
  // A device's total shrinks in proportion. Replacing it could make a trimmed activity longer.
  const scaleTotal = (total: keyof typeof whole): number => {
    if (keptRoute.length === route.length) return activity[total];
    const scaledTotal = (activity[total] * kept[total]) / whole[total];
    return Math.min(activity[total], chooseTotal(scaledTotal, kept[total]));
  };
  const removedMs = (keptRoute.find(hasTime)?.t ?? 0) - (route.find(hasTime)?.t ?? 0);
  return {
    startedAt: new Date(Date.parse(activity.startedAt) + removedMs).toISOString(),
    distanceM: scaleTotal('distanceM'),
    durationSec: Math.max(1, Math.round(scaleTotal('durationSec'))),
    outline: toOutline(keptRoute),
    ...computeSensorFigures(keptRoute),
    elevationGainM: scaleElevationGainM(activity.elevationGainM, route, keptRoute),
  };
}

/** Keeps the fraction of `gainM` that `keptRoute` climbs, or all of it when `route` shows no climb. */
function scaleElevationGainM(
  gainM: number | null,
  route: RoutePoint[],
  keptRoute: RoutePoint[],
): number | null {
  const wholeGainM = computeElevationGainM(route);
  if (gainM === null || !wholeGainM) return gainM;
  return Math.round(gainM * Math.min(1, (computeElevationGainM(keptRoute) ?? 0) / wholeGainM));
}
