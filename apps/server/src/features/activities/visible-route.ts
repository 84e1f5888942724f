import { splitSegments, toRouteLines } from '@turnout/domain/activities/route-points.ts';
import {
  measureRoute,
  type Measures,
  type RouteLines,
  type RoutePoint,
} from '@turnout/domain/activities/route.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import type { WriteContext } from '../../core/context.ts';
import { ensurePrivacyZones, type PrivacyZone } from './privacy-zones.ts';
import { loadRoute, toFilteredRoute, type StoredRoute } from './stored-route.ts';

const SHARED_POINT_COUNT = 300;
/** A shorter segment can be a GPS jump, which neither marks the real start nor is safe to show. */
const MIN_SEGMENT_M = 100;

export interface VisibleRoute extends Measures {
  lines: RouteLines;
}

/** The part of the user's own route that others may see, or null when there is none. */
export async function computeVisibleRoute(
  ctx: WriteContext,
  activityId: string,
): Promise<VisibleRoute | null> {
  const storedRoute = await loadRoute(ctx, activityId);
  const ends = findRouteEnds(storedRoute);
  if (ends.length === 0) return null;

  const zones = await ensurePrivacyZones(ctx, [...ends, ...(storedRoute.untrimmedEnds ?? [])]);
  return toVisibleRoute(storedRoute, zones);
}

/** What is left of `storedRoute` outside `zones`, or null when nothing is. */
export function toVisibleRoute(
  storedRoute: StoredRoute,
  zones: PrivacyZone[],
): VisibleRoute | null {
  // The cut precedes the filter, whose choice of points would otherwise depend on the hidden ones.
  const points = cutZones(storedRoute.points, zones);
  const route = dropShortSegments(toFilteredRoute({ ...storedRoute, points }));
  if (route.length === 0) return null;

  const { distanceM, durationSec } = measureRoute(route);
  return {
    distanceM,
    durationSec: Math.round(durationSec),
    lines: toRouteLines(route, SHARED_POINT_COUNT),
  };
}

export async function storeVisibleRoute(
  ctx: WriteContext,
  table: 'sharedRoutes' | 'sharedStretches',
  activityId: string,
  visibleRoute: VisibleRoute,
): Promise<void> {
  const columns = { ...visibleRoute, lines: JSON.stringify(visibleRoute.lines) };
  await ctx.db
    .insertInto(table)
    .values({ activityId, ...columns })
    .onConflict((conflict) => conflict.column('activityId').doUpdateSet(columns))
    .execute();
}

/** The start and the end, or neither when the route is too short to have them. */
export function findRouteEnds(storedRoute: StoredRoute): Coordinates[] {
  const route = dropShortSegments(toFilteredRoute(storedRoute));
  return [...route.slice(0, 1), ...route.slice(-1)].map(({ lat, lon }) => ({ lat, lon }));
}

/** Removes the points inside `zones`, and starts a new segment after each removal. */
function cutZones(points: RoutePoint[], zones: PrivacyZone[]): RoutePoint[] {
  const visiblePoints: RoutePoint[] = [];
  let segment = 0;
  for (const segmentPoints of splitSegments(points)) {
    segment += 1;
    for (const point of segmentPoints) {
      const isHidden = zones.some(
        ({ center, radiusM }) => computeDistanceM(center, point) <= radiusM,
      );
      if (isHidden) segment += 1;
      else visiblePoints.push({ ...point, segment });
    }
  }
  return visiblePoints;
}

function dropShortSegments(route: RoutePoint[]): RoutePoint[] {
  return splitSegments(route)
    .filter((segment) => measureRoute(segment).distanceM >= MIN_SEGMENT_M)
    .flat();
}
