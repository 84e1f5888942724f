import type { WriteContext } from '../../core/context.ts';
import { findEventStretch } from './event-stretch.ts';
import { loadHomeZones } from './privacy-zones.ts';
import { loadRoute } from './stored-route.ts';
import { storeVisibleRoute, toVisibleRoute, type VisibleRoute } from './visible-route.ts';

/** What others may see of a linked activity's event stretch, or null when there is none. */
export async function computeVisibleStretch(
  ctx: WriteContext,
  activityId: string,
): Promise<VisibleRoute | null> {
  const meeting = await ctx.db
    .selectFrom('activityLinks')
    .innerJoin('events', 'events.id', 'activityLinks.eventId')
    .select(['lat', 'lon', 'startAt', 'endAt'])
    .where('activityId', '=', activityId)
    .where('userId', '=', ctx.userId)
    .executeTakeFirst();
  const stretch = meeting && findEventStretch(await loadRoute(ctx, activityId), meeting);
  // The recording's own start and end get no zone: a gap in the group's route would locate them.
  return stretch ? toVisibleRoute(stretch, await loadHomeZones(ctx)) : null;
}

/** Returns false, and stores nothing, when the activity has no visible stretch. */
export async function shareStretch(ctx: WriteContext, activityId: string): Promise<boolean> {
  const stretch = await computeVisibleStretch(ctx, activityId);
  if (stretch) await storeVisibleRoute(ctx, 'sharedStretches', activityId, stretch);
  return stretch !== null;
}

/** A stretch that no longer exists loses its map. Its figures stay, in place of the true totals. */
export async function refreshSharedStretch(ctx: WriteContext, activityId: string): Promise<void> {
  const sharedStretch = await ctx.db
    .updateTable('sharedStretches')
    .set({ lines: JSON.stringify([]) })
    .where('activityId', '=', activityId)
    .returning('activityId')
    .executeTakeFirst();
  if (sharedStretch) await shareStretch(ctx, activityId);
}
