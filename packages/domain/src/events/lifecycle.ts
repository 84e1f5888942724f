import type { EventStatus, EventView } from './event.ts';
import type { RegistrationStatus } from './registration.ts';

export const END_BEFORE_START_MESSAGE = 'End time must be after the start time';
export const START_IN_PAST_MESSAGE = 'Start time must be in the future';
export const REMOVED_MESSAGE = 'The host removed you from this event';

/** A published event becomes completed this long after it ends. */
export const COMPLETION_DELAY_HOURS = 1;

interface EventState {
  status: EventStatus;
  endAt: Date | string;
}

export function hasStarted(event: { startAt: Date | string }, now: Date): boolean {
  return new Date(event.startAt) <= now;
}

/** An event is past once it has ended, so a latecomer can still join. */
export function hasEnded(event: EventState, now: Date): boolean {
  return event.status === 'completed' || new Date(event.endAt) <= now;
}

/** Why the event's registrations cannot change, in users' words, or null while they can. */
export function getClosedReason(event: EventState, now: Date): string | null {
  if (event.status === 'draft') return "This event isn't published yet";
  if (event.status === 'cancelled') return 'This event was cancelled';
  if (hasEnded(event, now)) return 'This event has ended';
  return null;
}

/** Where a no-show counts in draws, it cannot be avoided by leaving after the start. */
export function isSpotFinal(
  event: Pick<EventView, 'communityId' | 'drawWindowHours' | 'status'> & { startAt: Date | string },
  registrationStatus: RegistrationStatus,
  now: Date,
): boolean {
  if (event.status === 'cancelled' || registrationStatus !== 'going') return false;
  const canAffectDraws = event.communityId !== null || event.drawWindowHours !== null;
  return canAffectDraws && hasStarted(event, now);
}

/** Whether the reader of `event` can join or leave it. */
export function canChangeRegistration(event: EventView, now: Date): boolean {
  return getClosedReason(event, now) === null && event.registration.status !== 'removed';
}

export function canTakeAttendance({ status }: { status: EventStatus }): boolean {
  return status === 'published' || status === 'completed';
}
