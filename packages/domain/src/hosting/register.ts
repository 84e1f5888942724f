import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '../chat/message.ts';
import { eventViewSchema } from '../events/event.ts';
import { userSummarySchema } from '../users/user.ts';
import { createTextSchema } from '../validation/text.ts';

/** In the order of the register. */
export const REGISTER_STATUSES = ['going', 'waitlist', 'invited', 'removed'] as const;
export type RegisterStatus = (typeof REGISTER_STATUSES)[number];

/** One person on an event's register, as its host sees them. */
export const registrantSchema = userSummarySchema.extend({
  status: z.enum(REGISTER_STATUSES),
  waitlistPosition: z.number().nullable(),
  checkedIn: z.boolean(),
  /** True while a recording that they linked awaits a host's confirmation. */
  isCheckInProposed: z.boolean(),
});
export type Registrant = z.infer<typeof registrantSchema>;

export const hostedEventSchema = z.object({ event: eventViewSchema, checkedInCount: z.number() });
export type HostedEvent = z.infer<typeof hostedEventSchema>;

export const hostedEventsListSchema = z.enum(['upcoming', 'past', 'drafts']);
export type HostedEventsList = z.infer<typeof hostedEventsListSchema>;

export const hostMessageSchema = z.object({
  text: createTextSchema({ label: 'A message', minLength: 1, maxLength: MAX_MESSAGE_LENGTH }),
});
