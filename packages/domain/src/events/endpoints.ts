import { z } from 'zod';
import { emptyResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { userSummarySchema } from '../users/user.ts';
import { idParamsSchema } from '../validation/id.ts';
import { eventFieldsSchema, seriesExtensionSchema, seriesScopeSchema } from './event-input.ts';
import { eventViewSchema } from './event.ts';
import { registrationStateSchema } from './registration.ts';

/** `going` is the part of `upcoming` where the user holds a spot and the event is not cancelled. */
const myEventsListSchema = z.enum(['upcoming', 'going', 'past', 'drafts']);
export type MyEventsList = z.infer<typeof myEventsListSchema>;

/** `id` is the IANA name, and `name` the one in common use, such as "Eastern Time". */
const timeZoneOptionSchema = z.object({ id: z.string(), name: z.string() });
export type TimeZoneOption = z.infer<typeof timeZoneOptionSchema>;

export const eventEndpoints = {
  getEvent: {
    method: 'GET',
    path: '/events/{id}',
    summary: 'Get an event',
    params: idParamsSchema,
    response: eventViewSchema,
  },
  createEvent: {
    method: 'PUT',
    path: '/events/{id}',
    summary: 'Create a draft event, or a draft series whose first date has this id',
    params: idParamsSchema,
    body: eventFieldsSchema,
    response: eventViewSchema,
  },
  updateEvent: {
    method: 'PATCH',
    path: '/events/{id}',
    summary: 'Change the given fields of an event',
    params: idParamsSchema,
    body: eventFieldsSchema.partial().extend({ scope: seriesScopeSchema }),
    response: eventViewSchema,
  },
  deleteDraftEvent: {
    method: 'DELETE',
    path: '/events/{id}',
    summary: 'Delete a draft, with every date of its series',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  publishEvent: {
    method: 'POST',
    path: '/events/{id}/publish',
    summary: 'Publish a draft, with every date of its series',
    params: idParamsSchema,
    response: eventViewSchema,
  },
  cancelEvent: {
    method: 'POST',
    path: '/events/{id}/cancel',
    summary: 'Cancel an event and notify those registered',
    params: idParamsSchema,
    body: z.object({ scope: seriesScopeSchema }),
    response: eventViewSchema,
  },
  listEventDates: {
    method: 'GET',
    path: '/events/{id}/dates',
    summary: "List every date of the event's series",
    params: idParamsSchema,
    response: createPageSchema(eventViewSchema),
  },
  extendSeries: {
    method: 'POST',
    path: '/events/{id}/dates',
    summary: "Publish `count` more dates after the last one of the event's series",
    params: idParamsSchema,
    body: seriesExtensionSchema,
    response: eventViewSchema,
  },
  listAttendees: {
    method: 'GET',
    path: '/events/{id}/attendees',
    summary: 'List the attendees whom I may see',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
  },
  listMyEvents: {
    method: 'GET',
    path: '/me/events',
    summary: 'List the events that I host or have joined',
    query: pageQuerySchema.extend({ list: myEventsListSchema.default('upcoming') }),
    response: createPageSchema(eventViewSchema),
  },
  listTimeZones: {
    method: 'GET',
    path: '/time-zones',
    summary: 'List the time zones that a host can choose',
    response: createPageSchema(timeZoneOptionSchema),
  },
  getRegistration: {
    method: 'GET',
    path: '/events/{id}/registration',
    summary: 'Get my registration for an event',
    params: idParamsSchema,
    response: registrationStateSchema,
  },
  joinEvent: {
    method: 'PUT',
    path: '/events/{id}/registration',
    summary: 'Join an event, or its waitlist when it is full',
    params: idParamsSchema,
    response: registrationStateSchema,
  },
  leaveEvent: {
    method: 'DELETE',
    path: '/events/{id}/registration',
    summary: 'Leave an event or its waitlist',
    params: idParamsSchema,
    response: registrationStateSchema,
  },
} satisfies EndpointGroup;
