import { z } from 'zod';
import { interestSchema } from '../interests/interest.ts';
import { goalSchema, userSummarySchema } from '../users/user.ts';
import { activitySchema, skillSchema } from '../validation/choices.ts';
import { createTextSchema } from '../validation/text.ts';

export const MAX_SEARCH_LENGTH = 100;

/** From the reader's side. A request that was declined still reads `requested` to its sender. */
export const connectionStatusSchema = z.enum(['none', 'requested', 'received', 'connected']);
export type ConnectionStatus = z.infer<typeof connectionStatusSchema>;

/** A user as another user sees them. It never holds a coordinate, a distance or a score. */
export const personSchema = userSummarySchema.extend({
  /** A town or neighbourhood of the gazetteer, never the label that the user chose for home. */
  areaName: z.string().nullable(),
  connectionStatus: connectionStatusSchema,
});
export type Person = z.infer<typeof personSchema>;

export const personProfileSchema = personSchema.extend({
  interests: z.array(interestSchema),
  goals: z.array(z.string()),
  /** What they share with the reader, such as "Both run · 2 shared communities". */
  reason: z.string(),
});
export type PersonProfile = z.infer<typeof personProfileSchema>;

const searchTextSchema = createTextSchema({ label: 'Search', maxLength: MAX_SEARCH_LENGTH });

export const peopleFiltersSchema = z
  .object({
    q: searchTextSchema.describe('Words of the name, or their first letters'),
    area: searchTextSchema.describe('Words of the area name, or their first letters'),
    activity: activitySchema,
    skill: skillSchema.describe('The skill in `activity`, or in any activity without that filter'),
    goal: goalSchema,
  })
  .partial();
export type PeopleFilters = z.infer<typeof peopleFiltersSchema>;
