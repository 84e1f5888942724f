import { z } from 'zod';
import { binaryResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { idParamsSchema, idSchema } from '../validation/id.ts';

const CALENDAR_MEDIA_TYPE = 'text/calendar; charset=utf-8';

/** A calendar app sends no session token, so the URL itself holds the secret. */
const calendarAddressSchema = z.object({ url: z.string() });

export const calendarEndpoints = {
  getCalendarAddress: {
    method: 'GET',
    path: '/me/calendar-address',
    summary: 'Get the private address at which a calendar app subscribes to my events',
    response: calendarAddressSchema,
  },
  replaceCalendarAddress: {
    method: 'POST',
    path: '/me/calendar-address',
    summary: 'Replace my calendar address. Every earlier address of mine stops working',
    response: calendarAddressSchema,
  },
  getCalendar: {
    method: 'GET',
    path: '/calendars/{token}/turnout.ics',
    summary: 'Get the events that a user hosts or has joined, as iCalendar',
    isPublic: true,
    params: z.object({ token: idSchema }),
    response: binaryResponseSchema,
    responseMediaType: CALENDAR_MEDIA_TYPE,
  },
  getEventCalendarAddress: {
    method: 'GET',
    path: '/events/{id}/calendar-address',
    summary: "Get my private address for one event's calendar file",
    params: idParamsSchema,
    response: calendarAddressSchema,
  },
  getEventCalendar: {
    method: 'GET',
    path: '/events/{id}/event.ics',
    summary: 'Get one event as iCalendar, while `userId` may see it',
    isPublic: true,
    params: idParamsSchema,
    query: z.object({ userId: idSchema, signature: z.hash('sha256') }),
    response: binaryResponseSchema,
    responseMediaType: CALENDAR_MEDIA_TYPE,
  },
} satisfies EndpointGroup;
