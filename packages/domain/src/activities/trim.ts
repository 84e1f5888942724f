import { z } from 'zod';
import { toOutline, type ActivityView } from './activity.ts';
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
  const scaleTotal = (total: keyof typeof whole): number =>
    chooseTotal((activity[total] * kept[total]) / whole[total], kept[total]);
  const removedMs = (keptRoute.find(hasTime)?.t ?? 0) - (route.find(hasTime)?.t ?? 0);
  return {
    startedAt: new Date(Date.parse(activity.startedAt) + removedMs).toISOString(),
    distanceM: scaleTotal('distanceM'),
    durationSec: Math.max(1, Math.round(scaleTotal('durationSec'))),
    outline: toOutline(keptRoute),
    ...computeSensorFigures(keptRoute),
  };
}
