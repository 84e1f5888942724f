import { z } from 'zod';
import type { EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { eventViewSchema } from '../events/event.ts';
import { bboxParameterSchema } from '../geo/bounding-box.ts';
import { pinSchema } from './pin.ts';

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
} satisfies EndpointGroup;
