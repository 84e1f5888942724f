import { ApiError } from '@turnout/domain/api/errors.ts';
import { assertEventVisible } from '../../access/events.ts';
import type { WriteContext } from '../../core/context.ts';
import { loadRoute } from '../activities/stored-route.ts';
import { createActivityNotFoundError } from '../activities/view.ts';
import { lockEvent } from '../events/locks.ts';
import { signalRegisterChanged } from '../events/register-signal.ts';
import { measureEventPace } from '../pace/measure.ts';
import { publishSeriesPace } from '../pace/series-pace.ts';
import { listEventMatches } from './matches.ts';

/** Replaces the activity's link to any other event. */
export async function linkActivity(
  ctx: WriteContext,
  activityId: string,
  eventId: string,
): Promise<void> {
  await lockOwnActivity(ctx, activityId);
  await assertEventVisible(ctx, eventId);
  const [match] = await listEventMatches(ctx, { activityId, eventId });
  if (!match) {
    throw new ApiError(
      'conflict',
      "This recording doesn't match the place and time of an event that you joined",
    );
  }
  if (match.isLinked) return;

  await unlinkActivity(ctx, activityId);
  const route = await loadRoute(ctx, activityId);
  const event = await lockEvent(ctx, eventId);
  const paceSecPerKm = measureEventPace(route, event);
  await ctx.db
    .insertInto('activityLinks')
    .values({ activityId, eventId, userId: ctx.userId, paceSecPerKm })
    .execute();
  signalRegisterChanged(ctx, event);
  await publishSeriesPace(ctx, event);
}

export async function unlinkActivity(ctx: WriteContext, activityId: string): Promise<void> {
  const link = await ctx.db
    .deleteFrom('activityLinks')
    .where('activityId', '=', activityId)
    .where('userId', '=', ctx.userId)
    .returning('eventId')
    .executeTakeFirst();
  if (link) signalRegisterChanged(ctx, await lockEvent(ctx, link.eventId));
}

async function lockOwnActivity(ctx: WriteContext, activityId: string): Promise<void> {
  await ctx.db
    .selectFrom('activities')
    .select('id')
    .where('id', '=', activityId)
    .where('userId', '=', ctx.userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createActivityNotFoundError);
}
