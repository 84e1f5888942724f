import { z } from 'zod';
import { linkedEventSchema } from '../posts/post.ts';
import { idSchema } from '../validation/id.ts';

/** One of the reader's recordings, with a joined event whose place and time it matches. */
export const eventMatchSchema = z.object({
  activityId: z.string(),
  event: linkedEventSchema,
  isLinked: z.boolean(),
  /** Whether a link would count toward the kept pace of the event's series. */
  countsTowardPace: z.boolean(),
});
export type EventMatch = z.infer<typeof eventMatchSchema>;

/** Selects the matches that have every given field. */
export const eventMatchFilterSchema = z
  .object({ activityId: idSchema, eventId: idSchema, importId: idSchema })
  .partial();
export type EventMatchFilter = z.infer<typeof eventMatchFilterSchema>;
