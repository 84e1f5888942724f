import { z } from 'zod';
import type { EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema } from '../api/page.ts';
import { coordinatesSchema } from '../geo/coordinates.ts';
import { bboxParameterSchema } from '../validation/bbox.ts';
import { createTextSchema } from '../validation/text.ts';
import { mapLabelSchema, MAX_PLACE_LABEL_LENGTH, placeResultSchema, placeSchema } from './place.ts';

export const placeEndpoints = {
  searchPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'Search the gazetteer and the places of events that I may see',
    query: z.object({
      q: createTextSchema({ label: 'Search', maxLength: MAX_PLACE_LABEL_LENGTH }),
      timeZone: createTextSchema({ label: 'Time zone', maxLength: 100 })
        .optional()
        .describe("The device's IANA time zone, whose places rank higher until I have a home"),
    }),
    response: createPageSchema(placeResultSchema),
  },
  findNearestArea: {
    // A body keeps the coordinates out of the URL.
    method: 'POST',
    path: '/places/nearest',
    summary: 'Find the nearest town or neighbourhood within 50 km',
    body: coordinatesSchema,
    response: z.object({ area: placeSchema.nullable() }),
  },
  listMapLabels: {
    method: 'GET',
    path: '/map/labels',
    summary: 'List the most prominent gazetteer places in a bounding box',
    query: z.object({ bbox: bboxParameterSchema }),
    response: createPageSchema(mapLabelSchema),
  },
} satisfies EndpointGroup;
