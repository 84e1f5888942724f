import { z } from 'zod';
import type { EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { instantSchema } from '../time/instant.ts';
import { activityTotalSchema } from './totals.ts';
import {
  createWeightSchema,
  weightChangeSchema,
  weightDateSchema,
  weightEntrySchema,
} from './weight.ts';

const MAX_BOUNDARY_COUNT = 60;
const BOUNDARIES_MESSAGE = `boundaries must be 2 to ${MAX_BOUNDARY_COUNT} comma-separated instants`;

const weightParamsSchema = z.object({ date: weightDateSchema });

const boundariesSchema = z
  .string(BOUNDARIES_MESSAGE)
  .transform((text) => text.split(','))
  .pipe(
    z.array(instantSchema).min(2, BOUNDARIES_MESSAGE).max(MAX_BOUNDARY_COUNT, BOUNDARIES_MESSAGE),
  );

export const progressEndpoints = {
  listWeights: {
    method: 'GET',
    path: '/weights',
    summary: 'List my weight entries, newest first. A page holds a year of daily entries',
    query: pageQuerySchema,
    response: createPageSchema(weightEntrySchema),
  },
  logWeight: {
    method: 'PUT',
    path: '/weights/{date}',
    summary: "Set a date's weight, unless a change with a later `loggedAt` is stored",
    params: weightParamsSchema,
    body: z.object({ kg: createWeightSchema('metric'), loggedAt: instantSchema }),
    response: weightChangeSchema,
  },
  deleteWeight: {
    method: 'DELETE',
    path: '/weights/{date}',
    summary: "Delete a date's weight, unless it was typed after `loggedAt` (by default, now)",
    params: weightParamsSchema,
    query: z.object({ loggedAt: instantSchema.optional() }),
    response: weightChangeSchema,
  },
  listActivityTotals: {
    method: 'GET',
    path: '/activity-totals',
    summary: 'Total my activities by type, for each period between consecutive `boundaries`',
    query: z.object({ boundaries: boundariesSchema }),
    response: createPageSchema(activityTotalSchema),
  },
} satisfies EndpointGroup;
