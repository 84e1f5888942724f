import { formatShortStart } from '@turnout/domain/events/event-time.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { hasEnded } from '@turnout/domain/events/lifecycle.ts';
import type { SignUpPhase } from '@turnout/domain/events/sign-up.ts';
import { countSpotsLeft } from '@turnout/domain/events/spots.ts';
import { formatQuantity } from '@turnout/domain/units/count.ts';
import type { Tone } from '../../ui/theme/tones.ts';

export const RECURRENCE_LABELS = { 1: 'Weekly', 2: 'Every 2 weeks' };
export const VISIBILITY_LABELS = {
  public: 'Public',
  members: 'Members only',
  invite: 'Invite-only',
};

export const SCOPE_OPTIONS = [
  { value: 'this', label: 'This date' },
  { value: 'later', label: 'This and later' },
] as const;

export const EVENT_LIST_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'drafts', label: 'Drafts' },
] as const;

export function formatSpotsLeft(event: Pick<EventView, 'capacity' | 'goingCount'>): string {
  const spotCount = countSpotsLeft(event);
  return spotCount > 0 ? `${formatQuantity(spotCount, 'spot')} left` : 'Full';
}

/** In the device's time zone, since it says when the reader must act. */
export function formatDeadline(instant: Date, now: Date): string {
  return formatShortStart(
    { startAt: instant.toISOString(), startOffsetMinutes: -instant.getTimezoneOffset() },
    now,
  );
}

export function formatAvailability(event: EventView, phase: SignUpPhase, now: Date): string {
  if (phase.name === 'open') return event.enteredCount > 0 ? 'Drawing now' : formatSpotsLeft(event);
  return `${phase.name === 'upcoming' ? 'Opens' : 'Draw'}: ${formatDeadline(phase.endsAt, now)}`;
}

/** The event's state when it is closed, or else the user's part in it. Null when they have none. */
export function getStatusTag(event: EventView, now: Date): { label: string; tone: Tone } | null {
  const { status, waitlistPosition } = event.registration;
  if (event.status === 'draft') return { label: 'Draft', tone: 'warning' };
  if (event.status === 'cancelled') return { label: 'Cancelled', tone: 'danger' };
  if (hasEnded(event, now)) return { label: 'Ended', tone: 'neutral' };
  if (status === 'going') return { label: 'Going', tone: 'accent' };
  if (waitlistPosition !== null) return { label: `Waitlist #${waitlistPosition}`, tone: 'warning' };
  if (status === 'entered') return { label: 'In the draw', tone: 'warning' };
  if (status === 'invited') return { label: 'Invited', tone: 'accent' };
  if (event.isHost) return { label: 'Hosting', tone: 'accent' };
  return null;
}
