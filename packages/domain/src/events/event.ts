import { z } from 'zod';
import { statedPaceSchema } from '../pace/pace.ts';
import type { Place } from '../places/place.ts';
import { userSummarySchema } from '../users/user.ts';
import { activitySchema, levelSchema } from '../validation/choices.ts';
import { recurrenceSchema, visibilitySchema } from './event-input.ts';
import { registrationSchema } from './registration.ts';

const eventStatusSchema = z.enum(['draft', 'published', 'cancelled', 'completed']);
export type EventStatus = z.infer<typeof eventStatusSchema>;

/** An event as one user sees it. */
export const eventViewSchema = z.object({
  id: z.string(),
  /** `hostId` and `host` are null once the host has deleted their account. */
  hostId: z.string().nullable(),
  host: userSummarySchema.nullable(),
  communityId: z.string().nullable(),
  communityName: z.string().nullable(),
  threadId: z.string(),
  title: z.string(),
  description: z.string(),
  /** The cover photo. */
  photoUrl: z.string().nullable(),
  activity: activitySchema,
  level: levelSchema,
  ...statedPaceSchema.shape,
  startAt: z.string(),
  endAt: z.string(),
  timeZone: z.string(),
  /** The UTC offsets of `timeZone` at `startAt` and `endAt`, so a phone needs no time zone data. */
  startOffsetMinutes: z.number(),
  endOffsetMinutes: z.number(),
  lat: z.number(),
  lon: z.number(),
  placeLabel: z.string(),
  capacity: z.number(),
  /** The part of `capacity` that was added for walk-ins. */
  extraSpotCount: z.number(),
  visibility: visibilitySchema,
  status: eventStatusSchema,
  seriesId: z.string().nullable(),
  /** `count` is the number of dates at publication, without those that were added later. */
  recurrence: recurrenceSchema.nullable(),
  signUpLeadHours: z.number().nullable(),
  drawWindowHours: z.number().nullable(),
  /** How many are waiting for the draw. */
  enteredCount: z.number(),
  goingCount: z.number(),
  waitlistCount: z.number(),
  /** The first few attendees whom the reader may see. */
  attendees: z.array(userSummarySchema),
  /** Whether the reader may edit and manage the event. */
  isHost: z.boolean(),
  registration: registrationSchema,
});
export type EventView = z.infer<typeof eventViewSchema>;

export function getEventPlace(event: Pick<EventView, 'placeLabel' | 'lat' | 'lon'>): Place {
  return { label: event.placeLabel, lat: event.lat, lon: event.lon };
}
