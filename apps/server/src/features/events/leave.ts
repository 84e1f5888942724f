import { ApiError } from '@turnout/domain/api/errors.ts';
import { hasStarted, isSpotFinal } from '@turnout/domain/events/lifecycle.ts';
import type { RegistrationState } from '@turnout/domain/events/registration.ts';
import { assertEventVisible, isEventVisible } from '../../access/events.ts';
import type { ReadContext, WriteContext } from '../../core/context.ts';
import { assertEventOpen, lockEvent, type LockedEvent } from './locks.ts';
import { loadOwnRegistrationState, NO_REGISTRATION } from './registration-view.ts';
import { releaseSpot } from './waitlist.ts';

export async function leaveEvent(ctx: WriteContext, eventId: string): Promise<void> {
  await assertEventVisible(ctx, eventId);
  const event = await lockEvent(ctx, eventId);
  // Leaving a cancelled event takes it off the user's lists. A past event's register is final.
  if (event.status !== 'cancelled') assertEventOpen(event, ctx.now);
  if (event.status !== 'cancelled' && hasStarted(event, ctx.now))
    await assertCanLeaveLate(ctx, event);
  await releaseSpot(ctx, event, ctx.userId, 'left');
}

/** Leaving would erase a no-show, or prevent one. */
async function assertCanLeaveLate(ctx: WriteContext, event: LockedEvent): Promise<void> {
  const { isNoShow, status } = await loadOwnRegistrationState(ctx, event.id);
  if (isNoShow || isSpotFinal(event, status, ctx.now)) {
    throw new ApiError('conflict', "This event has started, so it's too late to leave");
  }
}

/** Leaving can end the user's access to the event. The response then withholds its counts. */
export async function loadStateAfterLeaving(
  ctx: ReadContext,
  eventId: string,
): Promise<RegistrationState> {
  if (await isEventVisible(ctx, eventId)) return loadOwnRegistrationState(ctx, eventId);
  return {
    ...NO_REGISTRATION,
    status: 'left',
    goingCount: 0,
    waitlistCount: 0,
  };
}
