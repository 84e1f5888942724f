import {
  buildActivityView,
  type ActivityFields,
  type NewActivity,
} from '@turnout/domain/activities/activity.ts';
import { computeBestTimes } from '@turnout/domain/activities/best-times.ts';
import { filterRoute } from '@turnout/domain/activities/route-filter.ts';
import { measureElapsedSec } from '@turnout/domain/activities/route.ts';
import { createFieldError } from '@turnout/domain/api/errors.ts';
import { addDays } from 'date-fns/addDays';
import { isAfter } from 'date-fns/isAfter';
import { claimClientId } from '../../core/client-id.ts';
import type { SystemContext, WriteContext } from '../../core/context.ts';
import { awardAchievements } from '../achievements/award.ts';
import { insertRoute, loadRoute, toFilteredRoute } from './stored-route.ts';
import { getOwnActivity } from './view.ts';

export async function createActivity(
  ctx: WriteContext,
  id: string,
  input: NewActivity,
): Promise<void> {
  if (!(await claimClientId(ctx, { table: 'activities', ownerColumn: 'userId', id }))) return;
  // A recording is never refused for its device's clock: it could not be made again.
  if (input.manual) assertNotInFuture(ctx, input.startedAt);

  const route = filterRoute(input.route ?? [], input.type);
  const activity = buildActivityView(id, input, route);
  await ctx.db
    .insertInto('activities')
    .values({
      ...activity,
      userId: ctx.userId,
      startedAt: new Date(activity.startedAt),
      outline: JSON.stringify(activity.outline),
      elapsedSec: measureElapsedSec(route),
      bestTimes: JSON.stringify(computeBestTimes(route, activity)),
      createdAt: ctx.now,
    })
    .execute();
  if (input.route?.length) {
    const points = input.route.toSorted((a, b) => a.t - b.t);
    await insertRoute(ctx, id, { points, filterType: input.type });
  }
  await awardAchievements(ctx, ctx.userId);
}

export async function updateActivity(
  ctx: WriteContext,
  id: string,
  changes: Partial<ActivityFields>,
): Promise<void> {
  const activity = await getOwnActivity(ctx, id);
  if (Object.keys(changes).length === 0) return;
  const { startedAt } = changes;
  if (startedAt) assertNotInFuture(ctx, startedAt);
  const hasNewTotals = changes.distanceM !== undefined || changes.durationSec !== undefined;
  const route = hasNewTotals ? toFilteredRoute(await loadRoute(ctx, id)) : undefined;
  const bestTimes = route && JSON.stringify(computeBestTimes(route, { ...activity, ...changes }));
  await ctx.db
    .updateTable('activities')
    .set({ ...changes, bestTimes, startedAt: startedAt && new Date(startedAt) })
    .where('id', '=', id)
    .where('userId', '=', ctx.userId)
    .execute();
  await awardAchievements(ctx, ctx.userId);
}

/** Also deletes the posts that would be left empty. */
export async function deleteActivity(ctx: WriteContext, id: string): Promise<void> {
  await ctx.db
    .deleteFrom('posts')
    .where('activityId', '=', id)
    .where('authorId', '=', ctx.userId)
    .where('text', '=', '')
    .where('photoUrl', 'is', null)
    .execute();
  await ctx.db
    .deleteFrom('activities')
    .where('id', '=', id)
    .where('userId', '=', ctx.userId)
    .execute();
}

/** Allows a day, for a device whose clock or time zone is wrong. */
export function isInFuture(ctx: SystemContext, startedAt: string): boolean {
  return isAfter(startedAt, addDays(ctx.now, 1));
}

function assertNotInFuture(ctx: WriteContext, startedAt: string): void {
  if (isInFuture(ctx, startedAt)) {
    throw createFieldError('startedAt', "The start can't be in the future");
  }
}
