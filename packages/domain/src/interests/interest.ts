import { z } from 'zod';
import { activitySchema, skillSchema } from '../validation/choices.ts';
import { ACTIVITIES } from './activity.ts';

export const interestSchema = z.object({ activity: activitySchema, skill: skillSchema });
export type Interest = z.infer<typeof interestSchema>;

export const interestListSchema = z
  .array(interestSchema)
  .max(ACTIVITIES.length)
  .refine(
    (interests) => new Set(interests.map(({ activity }) => activity)).size === interests.length,
    'Choose each activity only once',
  );
