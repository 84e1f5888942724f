import type { EndpointGroup } from '../api/endpoint.ts';
import { idParamsSchema } from '../validation/id.ts';
import { eventPaceSchema } from './pace.ts';

export const paceEndpoints = {
  getEventPace: {
    method: 'GET',
    path: '/events/{id}/pace',
    summary: "Get the pace that an event's series really keeps, and my own recent pace",
    params: idParamsSchema,
    response: eventPaceSchema,
  },
} satisfies EndpointGroup;
