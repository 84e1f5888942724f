import { activityFieldsSchema } from '@turnout/domain/activities/activity.ts';
import { computeBestTimes } from '@turnout/domain/activities/best-times.ts';
import { hasTime, trimRoute } from '@turnout/domain/activities/route-points.ts';
import { measureElapsedSec } from '@turnout/domain/activities/route.ts';
import { computeTrimmedFigures, type TrimRange } from '@turnout/domain/activities/trim.ts';
import { ApiError } from '@turnout/domain/api/errors.ts';
import type { WriteContext } from '../../core/context.ts';
import { acquireAdvisoryLock } from '../../core/transaction.ts';
import { refreshSharedRoute } from './sharing.ts';
import { loadRoute, toFilteredRoute } from './stored-route.ts';
import { getOwnActivity } from './view.ts';
import { findRouteEnds } from './visible-route.ts';

/** Deletes the points outside `range` for good. Repeating a trim changes nothing. */
export async function trimActivity(ctx: WriteContext, id: string, range: TrimRange): Promise<void> {
  await acquireAdvisoryLock(ctx, `activities:${id}`);
  const activity = await getOwnActivity(ctx, id);
  const storedRoute = await loadRoute(ctx, id);
  const points = trimRoute(storedRoute.points, range);
  const keptRoute = toFilteredRoute({ ...storedRoute, points });
  if (keptRoute.filter(hasTime).length < 2) {
    throw new ApiError('invalid-input', 'That would leave nothing of the route');
  }
  if (points.length === storedRoute.points.length) return;

  const figures = computeTrimmedFigures(activity, toFilteredRoute(storedRoute), keptRoute);
  const issue = activityFieldsSchema.partial().safeParse(figures).error?.issues[0];
  if (issue) throw new ApiError('invalid-input', issue.message);
  await ctx.db
    .updateTable('activities')
    .set({
      ...figures,
      outline: JSON.stringify(figures.outline),
      elapsedSec: measureElapsedSec(keptRoute),
      bestTimes: JSON.stringify(computeBestTimes(keptRoute, figures)),
    })
    .where('id', '=', id)
    .execute();
  await ctx.db
    .updateTable('activityRoutes')
    .set({
      points: JSON.stringify(points),
      untrimmedEnds: JSON.stringify(storedRoute.untrimmedEnds ?? findRouteEnds(storedRoute)),
    })
    .where('activityId', '=', id)
    .execute();
  await refreshSharedRoute(ctx, id);
}
