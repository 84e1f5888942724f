import { z } from 'zod';
import { createPageSchema } from '../api/page.ts';
import { eventViewSchema } from '../events/event.ts';
import { activitySchema } from '../interests/activity.ts';
import { instantSchema } from '../time/instant.ts';

export const DEFAULT_DISTANCE_KM = 25;
const MIN_DISTANCE_KM = 1;
const MAX_DISTANCE_KM = 50;
const DISTANCE_MESSAGE = `Choose a distance from ${MIN_DISTANCE_KM} to ${MAX_DISTANCE_KM} km`;

export const feedFiltersSchema = z.object({
  activity: activitySchema.optional(),
  from: instantSchema.optional().describe('Only events that start at or after this instant'),
  to: instantSchema.optional().describe('Only events that start before this instant'),
  distanceKm: z.coerce
    .number<number>(DISTANCE_MESSAGE)
    .min(MIN_DISTANCE_KM, DISTANCE_MESSAGE)
    .max(MAX_DISTANCE_KM, DISTANCE_MESSAGE)
    .optional()
    .describe(
      `Without it the radius is ${DEFAULT_DISTANCE_KM} km, and does not apply to my communities' events or those that I host or am invited to`,
    ),
});
export type FeedFilters = z.infer<typeof feedFiltersSchema>;

const feedItemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('event'), event: eventViewSchema }),
]);
export type FeedItem = z.infer<typeof feedItemSchema>;

export const feedPageSchema = createPageSchema(feedItemSchema).extend({
  /** The home area, or the area nearest to the device. Null when no such place is known. */
  centerName: z.string().nullable(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;
