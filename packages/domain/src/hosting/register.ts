import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '../chat/limits.ts';
import { eventViewSchema } from '../events/event.ts';
import { userSummarySchema } from '../users/user.ts';
import { createTextSchema } from '../validation/text.ts';

/** In the order of the register. */
export const REGISTER_STATUSES = ['going', 'entered', 'waitlist', 'invited', 'removed'] as const;
export type RegisterStatus = (typeof REGISTER_STATUSES)[number];

export const REGISTER_STATUS_LABELS: Record<RegisterStatus, string> = {
  going: 'Going',
  entered: 'In the draw',
  waitlist: 'Waitlist',
  invited: 'Invited',
  removed: 'Removed',
};

/** One person on an event's register, as its host sees them. */
export const registrantSchema = userSummarySchema.extend({
  status: z.enum(REGISTER_STATUSES),
  waitlistPosition: z.number().nullable(),
  checkedIn: z.boolean(),
  isWalkIn: z.boolean(),
  isNoShow: z.boolean(),
  /** The SHA-256 of `getCardDigestInput`, in hexadecimal. It recognises a card offline. */
  cardDigest: z.string(),
  /** True while a recording that they linked awaits a host's confirmation. */
  isCheckInProposed: z.boolean(),
});
export type Registrant = z.infer<typeof registrantSchema>;

/** The event's id makes a digest useless at any other event. */
export function getCardDigestInput(eventId: string, cardToken: string): string {
  return `${eventId}:${cardToken}`.toLowerCase();
}

export const guestFieldsSchema = z.object({
  name: createTextSchema({ label: 'Name', minLength: 1, maxLength: 60 }),
});

/** A walk-in who has no account. */
export const guestSchema = z.object({ id: z.string(), name: z.string() });
export type Guest = z.infer<typeof guestSchema>;

export const hostedEventSchema = z.object({ event: eventViewSchema, checkedInCount: z.number() });
export type HostedEvent = z.infer<typeof hostedEventSchema>;

export const hostedEventsListSchema = z.enum(['upcoming', 'past', 'drafts']);
export type HostedEventsList = z.infer<typeof hostedEventsListSchema>;

export const hostMessageSchema = z.object({
  text: createTextSchema({ label: 'A message', minLength: 1, maxLength: MAX_MESSAGE_LENGTH }),
});
