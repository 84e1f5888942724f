import type { RegistrationState } from '@turnout/domain/events/registration.ts';
import { assertEventVisible, isEventVisible } from '../../access/events.ts';
import type { ReadContext, WriteContext } from '../../core/context.ts';
import { assertEventOpen, lockEvent } from './locks.ts';
import { loadOwnRegistrationState } from './registration-view.ts';
import { releaseSpot } from './waitlist.ts';

export async function leaveEvent(ctx: WriteContext, eventId: string): Promise<void> {
  await assertEventVisible(ctx, eventId);
  const event = await lockEvent(ctx, eventId);
  // Leaving a cancelled event takes it off the user's lists. A past event's register is final.
  if (event.status !== 'cancelled') assertEventOpen(event, ctx.now);
  await releaseSpot(ctx, event, ctx.userId, 'left');
}

/** Leaving can end the user's access to the event. The response then withholds its counts. */
export async function loadStateAfterLeaving(
  ctx: ReadContext,
  eventId: string,
): Promise<RegistrationState> {
  if (await isEventVisible(ctx, eventId)) return loadOwnRegistrationState(ctx, eventId);
  return {
    status: 'left',
    waitlistPosition: null,
    checkedIn: false,
    goingCount: 0,
    waitlistCount: 0,
  };
}
