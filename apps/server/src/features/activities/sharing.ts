import { routeLinesSchema } from '@turnout/domain/activities/route.ts';
import type { ResponseOf } from '@turnout/domain/api/contract.ts';
import type { SystemContext, WriteContext } from '../../core/context.ts';
import { acquireAdvisoryLock } from '../../core/transaction.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { createActivityNotFoundError, getOwnActivity } from './view.ts';
import { computeVisibleRoute } from './visible-route.ts';

type SharedViews = ResponseOf<'previewSharedActivity'>;

/** Call when a post links an activity. Throws unless the user owns it. */
export async function shareActivity(
  ctx: WriteContext,
  activityId: string,
  { hasMap }: { hasMap: boolean },
): Promise<void> {
  // Waits for a trim in progress, whose removed points must not be shared.
  await acquireAdvisoryLock(ctx, `activities:${activityId}`);
  await getOwnActivity(ctx, activityId);
  const visibleRoute = hasMap ? await computeVisibleRoute(ctx, activityId) : null;
  if (!visibleRoute) return;
  const columns = { ...visibleRoute, lines: JSON.stringify(visibleRoute.lines) };
  await ctx.db
    .insertInto('sharedRoutes')
    .values({ activityId, ...columns })
    .onConflict((conflict) => conflict.column('activityId').doUpdateSet(columns))
    .execute();
}

/** Call after a route has changed. A shared map is cut again, or removed if nothing is visible. */
export async function refreshSharedRoute(ctx: WriteContext, activityId: string): Promise<void> {
  const sharedRoute = await ctx.db
    .deleteFrom('sharedRoutes')
    .where('activityId', '=', activityId)
    .returning('activityId')
    .executeTakeFirst();
  if (sharedRoute) await shareActivity(ctx, activityId, { hasMap: true });
}

/**
 * What others see of each activity, by id, in one query. The caller decides who may see it.
 * Once a map is shared, `withoutMap` has its figures too: a true total would give away the rest.
 */
export async function loadSharedActivities(
  ctx: SystemContext,
  activityIds: string[],
): Promise<Map<string, SharedViews>> {
  const rows = await ctx.db
    .selectFrom('activities')
    .leftJoin('sharedRoutes', 'sharedRoutes.activityId', 'activities.id')
    .select((eb) => [
      'id',
      'type',
      'lines',
      eb.fn.coalesce('sharedRoutes.distanceM', 'activities.distanceM').as('distanceM'),
      eb.fn.coalesce('sharedRoutes.durationSec', 'activities.durationSec').as('durationSec'),
    ])
    .where(isAnyOf('activities.id', activityIds))
    .execute();
  return new Map(
    rows.map(({ id, lines, ...figures }) => {
      const withoutMap = { ...figures, lines: [], isPartial: lines !== null };
      const withMap =
        lines === null ? null : { ...withoutMap, lines: routeLinesSchema.parse(lines) };
      return [id, { withoutMap, withMap }];
    }),
  );
}

export async function previewSharedActivity(
  ctx: WriteContext,
  activityId: string,
): Promise<SharedViews> {
  const { type } = await getOwnActivity(ctx, activityId);
  const sharedViews = (await loadSharedActivities(ctx, [activityId])).get(activityId);
  if (!sharedViews) throw createActivityNotFoundError();
  const visibleRoute = await computeVisibleRoute(ctx, activityId);
  return { ...sharedViews, withMap: visibleRoute && { ...visibleRoute, type, isPartial: true } };
}
