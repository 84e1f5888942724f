import { z } from 'zod';
import { emptyResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { seriesScopeSchema } from '../events/event-input.ts';
import { eventViewSchema } from '../events/event.ts';
import { registrationStateSchema } from '../events/registration.ts';
import { idParamsSchema, idSchema } from '../validation/id.ts';
import {
  hostedEventSchema,
  hostedEventsListSchema,
  hostMessageSchema,
  registrantSchema,
} from './register.ts';

const MAX_INVITEE_COUNT = 500;

const registrantParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const hostingEndpoints = {
  listHostedEvents: {
    method: 'GET',
    path: '/me/hosted-events',
    summary: 'List the events that I host, with their counts',
    query: pageQuerySchema.extend({ list: hostedEventsListSchema.default('upcoming') }),
    response: createPageSchema(hostedEventSchema),
  },
  listRegistrants: {
    method: 'GET',
    path: '/events/{id}/registrants',
    summary: "List my event's register. The first page holds everyone who is going",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(registrantSchema).extend({ event: eventViewSchema }),
  },
  setCheckIn: {
    method: 'PUT',
    path: '/events/{id}/check-ins/{userId}',
    summary: 'Check an attendee in, or undo it',
    params: registrantParamsSchema,
    body: z.object({ checkedIn: z.boolean() }),
    response: registrationStateSchema,
  },
  removeRegistrant: {
    method: 'PUT',
    path: '/events/{id}/removals/{userId}',
    summary: 'Remove a person from my event until I readmit them',
    params: registrantParamsSchema,
    response: registrationStateSchema,
  },
  readmitRegistrant: {
    method: 'DELETE',
    path: '/events/{id}/removals/{userId}',
    summary: 'Give a removed person a free spot, or else the last place on the waitlist',
    params: registrantParamsSchema,
    response: registrationStateSchema,
  },
  inviteConnections: {
    method: 'POST',
    path: '/events/{id}/invitations',
    summary: "Invite connections to my event. A draft's invitees are notified when it is published",
    params: idParamsSchema,
    body: z.object({
      userIds: z
        .array(idSchema)
        .min(1, 'Choose someone to invite')
        .max(MAX_INVITEE_COUNT, `Invite at most ${MAX_INVITEE_COUNT} people at a time`)
        .overwrite((userIds) => [...new Set(userIds)]),
      scope: seriesScopeSchema,
    }),
    response: emptyResponseSchema,
  },
  withdrawInvitation: {
    method: 'DELETE',
    path: '/events/{id}/invitations/{userId}',
    summary: 'Withdraw an invitation. Someone who has joined keeps their spot',
    params: registrantParamsSchema,
    query: z.object({ scope: seriesScopeSchema }),
    response: registrationStateSchema,
  },
  messageRegistrants: {
    method: 'PUT',
    path: '/events/{id}/host-messages/{messageId}',
    summary: "Post to my event's chat, and notify those going and the waitlist",
    params: idParamsSchema.extend({ messageId: idSchema }),
    body: hostMessageSchema,
    response: emptyResponseSchema,
  },
} satisfies EndpointGroup;
