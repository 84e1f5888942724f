import { z } from 'zod';
import { createPageSchema } from '../api/page.ts';
import { eventViewSchema } from '../events/event.ts';
import { distanceKmSchema } from '../geo/distance-filter.ts';
import { postViewSchema } from '../posts/post.ts';
import { instantSchema } from '../time/instant.ts';
import { activitySchema } from '../validation/choices.ts';

export const DEFAULT_DISTANCE_KM = 25;

export const feedFiltersSchema = z.object({
  activity: activitySchema.optional(),
  from: instantSchema.optional().describe('Only events that start at or after this instant'),
  to: instantSchema.optional().describe('Only events that start before this instant'),
  distanceKm: distanceKmSchema
    .optional()
    .describe(
      `Without it the radius is ${DEFAULT_DISTANCE_KM} km, and does not apply to my communities' events or those that I host or am invited to`,
    ),
});
export type FeedFilters = z.infer<typeof feedFiltersSchema>;

const feedItemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('event'), event: eventViewSchema }),
  z.object({ kind: z.literal('post'), post: postViewSchema }),
]);
export type FeedItem = z.infer<typeof feedItemSchema>;

export const feedPageSchema = createPageSchema(feedItemSchema).extend({
  /** The home area, or the area nearest to the device. Null when no such place is known. */
  centerName: z.string().nullable(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;
