import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';
import { binaryResponseSchema, emptyResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { MAX_CAPACITY, seriesScopeSchema } from '../events/event-input.ts';
import { eventViewSchema } from '../events/event.ts';
import { registrationStateSchema } from '../events/registration.ts';
import { idParamsSchema, idSchema } from '../validation/id.ts';
import {
  guestFieldsSchema,
  guestSchema,
  hostedEventSchema,
  hostedEventsListSchema,
  hostMessageSchema,
  registrantSchema,
} from './register.ts';

const MAX_INVITEE_COUNT = 500;

const registrantParamsSchema = idParamsSchema.extend({ userId: idSchema });
const guestParamsSchema = idParamsSchema.extend({ guestId: idSchema });

const walkInSchema = z.xor(
  [
    z.object({ cardToken: idSchema }),
    z.object({ userId: idSchema.describe('Someone who is on the register without a spot') }),
  ],
  'Give either cardToken or userId',
);
export type WalkIn = z.infer<typeof walkInSchema>;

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
    response: createPageSchema(registrantSchema).extend({
      event: eventViewSchema,
      guests: z.array(guestSchema),
    }),
  },
  setCheckIn: {
    method: 'PUT',
    path: '/events/{id}/check-ins/{userId}',
    summary: 'Check an attendee in, or undo it',
    params: registrantParamsSchema,
    body: z.object({ checkedIn: z.boolean() }),
    response: registrationStateSchema,
  },
  exportRegister: {
    method: 'GET',
    path: '/events/{id}/register.csv',
    summary: "Download my event's register for a spreadsheet",
    params: idParamsSchema,
    response: binaryResponseSchema,
    responseMediaType: 'text/csv; charset=utf-8',
  },
  addWalkIn: {
    method: 'POST',
    path: '/events/{id}/walk-ins',
    summary: "Give someone a spot and check them in. A full event's capacity rises by one",
    params: idParamsSchema,
    body: walkInSchema,
    response: emptyResponseSchema,
  },
  addGuest: {
    method: 'PUT',
    path: '/events/{id}/guests/{guestId}',
    summary: 'Record a walk-in who has no account',
    params: guestParamsSchema,
    body: guestFieldsSchema,
    response: emptyResponseSchema,
  },
  removeGuest: {
    method: 'DELETE',
    path: '/events/{id}/guests/{guestId}',
    summary: 'Delete the record of a walk-in who has no account',
    params: guestParamsSchema,
    response: emptyResponseSchema,
  },
  setNoShows: {
    method: 'PATCH',
    path: '/events/{id}/no-shows',
    summary: 'Mark attendees as no-shows, or undo it. Walk-ins and those checked in are skipped',
    params: idParamsSchema,
    body: z.object({ userIds: z.array(idSchema).min(1).max(MAX_CAPACITY), isNoShow: z.boolean() }),
    response: emptyResponseSchema,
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
    summary:
      'Lift a removal. Someone who was signed up gets a free spot, or else the last place on the waitlist',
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
        .overwrite(uniq),
      scope: seriesScopeSchema,
    }),
    response: emptyResponseSchema,
  },
  inviteCommunity: {
    method: 'POST',
    path: '/events/{id}/community-invitations',
    summary: 'Invite every member of a community that I host to my published event',
    params: idParamsSchema,
    body: z.object({ communityId: idSchema, scope: seriesScopeSchema }),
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
