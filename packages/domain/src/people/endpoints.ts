import { z } from 'zod';
import { profileStatsSchema } from '../achievements/profile-stats.ts';
import type { EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { eventViewSchema } from '../events/event.ts';
import { userIdParamsSchema } from '../validation/id.ts';
import {
  connectionStatusSchema,
  peopleFiltersSchema,
  personProfileSchema,
  personSchema,
} from './person.ts';

const connectionStateSchema = z.object({ status: connectionStatusSchema });

export const peopleEndpoints = {
  listPeople: {
    method: 'GET',
    path: '/people',
    summary: 'List suggested people, best match first',
    query: pageQuerySchema.extend(peopleFiltersSchema.shape),
    response: createPageSchema(personProfileSchema),
  },
  getPerson: {
    method: 'GET',
    path: '/people/{userId}',
    summary: "Get a person's profile",
    params: userIdParamsSchema,
    response: personProfileSchema,
  },
  getPersonStats: {
    method: 'GET',
    path: '/people/{userId}/stats',
    summary: "Get a person's counters and achievements",
    params: userIdParamsSchema,
    response: profileStatsSchema,
  },
  listPersonEvents: {
    method: 'GET',
    path: '/people/{userId}/events',
    summary: 'List the upcoming events to which one of my connections is going',
    params: userIdParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(eventViewSchema),
  },
  listConnections: {
    method: 'GET',
    path: '/connections',
    summary: 'List my connections by name',
    query: pageQuerySchema.extend({ q: peopleFiltersSchema.shape.q }),
    response: createPageSchema(personSchema),
  },
  listConnectionRequests: {
    method: 'GET',
    path: '/connection-requests',
    summary: 'List the open requests that I received and then those that I sent, newest first',
    query: pageQuerySchema,
    response: createPageSchema(personSchema).extend({ receivedCount: z.number() }),
  },
  addConnection: {
    method: 'PUT',
    path: '/connections/{userId}',
    summary: "Accept a person's request, or else send them one",
    params: userIdParamsSchema,
    response: connectionStateSchema,
  },
  removeConnection: {
    method: 'DELETE',
    path: '/connections/{userId}',
    summary: "Decline a person's request, withdraw mine, or end our connection",
    params: userIdParamsSchema,
    response: connectionStateSchema,
  },
} satisfies EndpointGroup;
