import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates.ts';
import { interestListSchema, interestSchema } from '../interests/interest.ts';
import { MAX_PLACE_LABEL_LENGTH } from '../places/place.ts';
import { photoUrlSchema } from '../validation/photo-url.ts';
import { createTextSchema } from '../validation/text.ts';

export const MAX_GOAL_COUNT = 10;

const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

/** The part of a user that is shown beside their content. */
export const userSummarySchema = z.object({
  id: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});
export type UserSummary = z.infer<typeof userSummarySchema>;

/** A user's own record. No other user ever receives it. */
export const meSchema = userSummarySchema.extend({
  email: z.string().nullable(),
  phone: z.string().nullable(),
  hasPassword: z.boolean(),
  /** The three home fields are null until onboarding is complete. */
  homeLat: z.number().nullable(),
  homeLon: z.number().nullable(),
  homeLabel: z.string().nullable(),
  goals: z.array(z.string()),
  interests: z.array(interestSchema),
  units: unitsSchema,
  sharesLocation: z.boolean(),
  isDiscoverable: z.boolean(),
  /** Whether notifications are also e-mailed. One-time codes always are. */
  receivesEmail: z.boolean(),
  createdAt: z.string(),
});
export type Me = z.infer<typeof meSchema>;

export const goalSchema = createTextSchema({ label: 'A goal', minLength: 1, maxLength: 60 });

export const profileFieldsSchema = z.object({
  displayName: createTextSchema({ label: 'Name', minLength: 1, maxLength: 50 }),
  photoUrl: photoUrlSchema.nullable(),
  homeLat: latitudeSchema,
  homeLon: longitudeSchema,
  homeLabel: createTextSchema({
    label: 'Home area',
    minLength: 1,
    maxLength: MAX_PLACE_LABEL_LENGTH,
  }),
  goals: z
    .array(goalSchema)
    .max(MAX_GOAL_COUNT, `Choose at most ${MAX_GOAL_COUNT} goals`)
    .overwrite(uniq),
  interests: interestListSchema,
  units: unitsSchema,
  sharesLocation: z.boolean(),
  isDiscoverable: z.boolean(),
  receivesEmail: z.boolean(),
});

export const profileChangesSchema = profileFieldsSchema.partial().refine(
  ({ homeLat, homeLon, homeLabel }) => {
    const homeValues = [homeLat, homeLon, homeLabel];
    return !homeValues.includes(undefined) || homeValues.every((value) => value === undefined);
  },
  { path: ['homeLabel'], error: 'homeLat, homeLon and homeLabel must be sent together' },
);
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
