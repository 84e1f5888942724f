import { ACTIVE_STATUSES } from '@turnout/domain/events/registration.ts';
import type { SystemWriteContext } from '../../core/context.ts';
import { lockEvent } from '../events/locks.ts';
import { releaseSpot } from '../events/waitlist.ts';

/** Silently removes `userId` from the events of `hostId` that have not ended. A block does this. */
export async function removeFromHostedEvents(
  ctx: SystemWriteContext,
  { hostId, userId }: { hostId: string; userId: string },
): Promise<void> {
  const events = await ctx.db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .select('events.id')
    .where('registrations.userId', '=', userId)
    .where('registrations.status', 'in', ACTIVE_STATUSES)
    .where('events.hostId', '=', hostId)
    .where('events.endAt', '>', ctx.now)
    .orderBy('events.id')
    .execute();
  for (const { id } of events) await releaseSpot(ctx, await lockEvent(ctx, id), userId, 'removed');
}
