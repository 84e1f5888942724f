import { z } from 'zod';
import { emptyResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema } from '../api/page.ts';
import { idParamsSchema, idSchema } from '../validation/id.ts';
import { eventMatchFilterSchema, eventMatchSchema } from './event-match.ts';

export const activityLinkEndpoints = {
  listEventMatches: {
    method: 'GET',
    path: '/me/event-matches',
    summary: 'List my newest recordings that match the place and time of an event that I joined',
    query: eventMatchFilterSchema,
    response: createPageSchema(eventMatchSchema),
  },
  linkActivity: {
    method: 'PUT',
    path: '/activities/{id}/event-link',
    summary: 'Link my recording to an event that it matches, which proposes my check-in',
    params: idParamsSchema,
    body: z.object({ eventId: idSchema }),
    response: emptyResponseSchema,
  },
  unlinkActivity: {
    method: 'DELETE',
    path: '/activities/{id}/event-link',
    summary: 'Unlink my recording. A confirmed check-in stays',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies EndpointGroup;
