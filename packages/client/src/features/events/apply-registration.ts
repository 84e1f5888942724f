import type { EventView } from '@turnout/domain/events/event.ts';
import type { RegistrationState } from '@turnout/domain/events/registration.ts';
import type { UserSummary } from '@turnout/domain/users/user.ts';

/** Returns `event` with the server's response to the user's Join or Leave applied. */
export function applyRegistrationState(
  event: EventView,
  { goingCount, waitlistCount, ...registration }: RegistrationState,
  { id, displayName, photoUrl }: UserSummary,
): EventView {
  const otherAttendees = event.attendees.filter((attendee) => attendee.id !== id);
  const attendees =
    registration.status === 'going'
      ? [...otherAttendees, { id, displayName, photoUrl }]
      : otherAttendees;
  return { ...event, goingCount, waitlistCount, registration, attendees };
}
