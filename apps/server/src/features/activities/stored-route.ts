import type { MovementType } from '@turnout/domain/activities/movement-type.ts';
import { filterRoute } from '@turnout/domain/activities/route-filter.ts';
import { hasTime } from '@turnout/domain/activities/route-points.ts';
import { routePointSchema, type RoutePoint } from '@turnout/domain/activities/route.ts';
import { coordinatesSchema, type Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { z } from 'zod';
import type { SystemContext, SystemWriteContext } from '../../core/context.ts';

const pointsSchema = z.array(routePointSchema);
const endsSchema = z.array(coordinatesSchema).nullable();

export interface StoredRoute {
  /** Unfiltered, in the order of travel. */
  points: RoutePoint[];
  /** The type whose GPS filter applies to `points`, or null for none. */
  filterType: MovementType | null;
  /** Where a trimmed route first started and ended. */
  untrimmedEnds?: Coordinates[] | null;
}

export async function insertRoute(
  ctx: SystemWriteContext,
  activityId: string,
  { points, filterType }: StoredRoute,
): Promise<void> {
  await ctx.db
    .insertInto('activityRoutes')
    .values({ activityId, points: JSON.stringify(points), filterType })
    .execute();
}

/** Has no points when the activity has no route. The caller checks who owns `activityId`. */
export async function loadRoute(ctx: SystemContext, activityId: string): Promise<StoredRoute> {
  const row = await ctx.db
    .selectFrom('activityRoutes')
    .select(['points', 'filterType', 'untrimmedEnds'])
    .where('activityId', '=', activityId)
    .executeTakeFirst();
  if (!row) return { points: [], filterType: null };
  return {
    points: pointsSchema.parse(row.points),
    filterType: row.filterType,
    untrimmedEnds: endsSchema.parse(row.untrimmedEnds),
  };
}

export function toFilteredRoute({ points, filterType }: StoredRoute): RoutePoint[] {
  return filterType ? filterRoute(points.filter(hasTime), filterType) : points;
}
