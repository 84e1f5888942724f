import { z } from 'zod';
import type { EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { eventViewSchema } from '../events/event.ts';
import { bboxParameterSchema } from '../validation/bbox.ts';
import { createTextSchema } from '../validation/text.ts';
import { pinSchema } from './pin.ts';

export const MIN_EVENT_SEARCH_LENGTH = 2;

export const exploreEndpoints = {
  listEventsInBounds: {
    method: 'GET',
    path: '/events',
    summary: 'List the upcoming events in a bounding box, soonest first',
    query: pageQuerySchema.extend({ bbox: bboxParameterSchema }),
    response: createPageSchema(eventViewSchema),
  },
  listMapPins: {
    method: 'GET',
    path: '/map/pins',
    summary: 'List the pins in a bounding box, clustered so that none overlap',
    query: z.object({ bbox: bboxParameterSchema }),
    response: createPageSchema(pinSchema),
  },
  searchEvents: {
    method: 'GET',
    path: '/events/search',
    summary: 'Find up to 30 upcoming events by the words of their titles, nearby ones first',
    query: z.object({
      q: createTextSchema({ label: 'Search', minLength: MIN_EVENT_SEARCH_LENGTH, maxLength: 200 }),
    }),
    response: createPageSchema(eventViewSchema),
  },
} satisfies EndpointGroup;
