import type { SharedActivityView } from '@turnout/domain/activities/activity.ts';
import { routeLinesSchema } from '@turnout/domain/activities/route.ts';
import type { SharedViews, ShareOptions } from '@turnout/domain/activities/shared-views.ts';
import type { SystemContext, WriteContext } from '../../core/context.ts';
import { acquireAdvisoryLock } from '../../core/transaction.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { selectJsonObject } from '../../db/json.ts';
import { computeVisibleStretch, refreshSharedStretch, shareStretch } from './shared-stretch.ts';
import { createActivityNotFoundError, getOwnActivity } from './view.ts';
import { computeVisibleRoute, storeVisibleRoute } from './visible-route.ts';

const PART_COLUMNS = ['part.lines', 'part.distanceM', 'part.durationSec'] as const;

/**
 * Call when a post links an activity. Throws unless the user owns it. Returns the options that took
 * effect, which the post must store.
 */
export async function shareActivity(
  ctx: WriteContext,
  activityId: string,
  { hasMap, isEventStretch }: ShareOptions,
): Promise<ShareOptions> {
  // Waits for a trim in progress, whose removed points must not be shared.
  await acquireAdvisoryLock(ctx, `activities:${activityId}`);
  await getOwnActivity(ctx, activityId);
  if (isEventStretch && (await shareStretch(ctx, activityId))) return { hasMap, isEventStretch };
  const visibleRoute = hasMap ? await computeVisibleRoute(ctx, activityId) : null;
  if (visibleRoute) await storeVisibleRoute(ctx, 'sharedRoutes', activityId, visibleRoute);
  return { hasMap, isEventStretch: false };
}

/** Call after a route has changed. A shared map is cut again, or removed if nothing is visible. */
export async function refreshSharedRoute(ctx: WriteContext, activityId: string): Promise<void> {
  const sharedRoute = await ctx.db
    .deleteFrom('sharedRoutes')
    .where('activityId', '=', activityId)
    .returning('activityId')
    .executeTakeFirst();
  if (sharedRoute) await shareActivity(ctx, activityId, { hasMap: true });
  await refreshSharedStretch(ctx, activityId);
}

/**
 * What others see of each activity, by id, in one query. The caller decides who may see it.
 * Once a part is shared, `withoutMap` has its figures too: a true total would give away the rest.
 */
export async function loadSharedActivities(
  ctx: SystemContext,
  activityIds: string[],
): Promise<Map<string, SharedViews>> {
  if (activityIds.length === 0) return new Map();
  const rows = await ctx.db
    .selectFrom('activities')
    .select(['id', 'type', 'distanceM', 'durationSec'])
    .select((eb) => [
      selectJsonObject(
        eb
          .selectFrom('sharedRoutes as part')
          .select(PART_COLUMNS)
          .whereRef('part.activityId', '=', 'activities.id'),
      ).as('route'),
      selectJsonObject(
        eb
          .selectFrom('sharedStretches as part')
          .select(PART_COLUMNS)
          .whereRef('part.activityId', '=', 'activities.id'),
      ).as('stretch'),
    ])
    .where(isAnyOf('activities.id', activityIds))
    .execute();
  return new Map(
    rows.map(({ id, type, route, stretch, ...totals }) => {
      const toView = (part: typeof route): SharedActivityView | null =>
        part && { ...part, type, lines: routeLinesSchema.parse(part.lines), isPartial: true };
      const sharedPart = route ?? stretch;
      const withoutMap = {
        ...(sharedPart ?? totals),
        type,
        lines: [],
        isPartial: sharedPart !== null,
      };
      return [id, { withoutMap, withMap: toView(route), eventStretch: toView(stretch) }];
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
  const stretch = await computeVisibleStretch(ctx, activityId);
  return {
    ...sharedViews,
    withMap: visibleRoute && { ...visibleRoute, type, isPartial: true },
    eventStretch: stretch && { ...stretch, type, isPartial: true },
  };
}
