import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates.ts';
import { statedPaceSchema } from '../pace/pace.ts';
import { MAX_PLACE_LABEL_LENGTH } from '../places/place.ts';
import { supportedYearCheck } from '../time/instant.ts';
import { activitySchema, levelSchema } from '../validation/choices.ts';
import { idSchema } from '../validation/id.ts';
import { createTextSchema } from '../validation/text.ts';

export const MAX_CAPACITY = 500;
const MAX_SIGN_UP_LEAD_HOURS = 60 * 24;
export const MAX_SERIES_DATE_COUNT = 26;

/** `members`: for the members of the event's community, and anyone whom a host invites. */
export const visibilitySchema = z.enum(['public', 'members', 'invite']);

export const recurrenceSchema = z.object({
  everyWeeks: z.literal([1, 2], 'Repeat weekly or every two weeks'),
  /** Includes the first date. */
  count: z.int(`Choose from 1 to ${MAX_SERIES_DATE_COUNT} dates`).min(1).max(MAX_SERIES_DATE_COUNT),
});
export type Recurrence = z.infer<typeof recurrenceSchema>;

export const seriesExtensionSchema = recurrenceSchema.pick({ count: true });

/** An instant, or a wall-clock time that is read in the event's time zone. */
const eventTimeSchema = z.iso
  .datetime({ offset: true, local: true, error: 'Choose a date and time' })
  .check(supportedYearCheck);

const signUpHoursSchema = z
  .int(`Choose a whole number of hours from 1 to ${MAX_SIGN_UP_LEAD_HOURS}`)
  .min(1)
  .max(MAX_SIGN_UP_LEAD_HOURS);

export const eventFieldsSchema = z.object({
  title: createTextSchema({ label: 'Title', minLength: 3, maxLength: 80 }),
  activity: activitySchema,
  level: levelSchema,
  description: createTextSchema({ label: 'Description', maxLength: 5000 }),
  startAt: eventTimeSchema,
  endAt: eventTimeSchema,
  /** An IANA name. Null, the default, selects the time zone at `lat` and `lon`. */
  timeZone: createTextSchema({ label: 'Time zone', minLength: 1, maxLength: 64 }).nullish(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  placeLabel: createTextSchema({ label: 'Place', minLength: 1, maxLength: MAX_PLACE_LABEL_LENGTH }),
  capacity: z
    .int(`Capacity must be a whole number from 1 to ${MAX_CAPACITY}`)
    .min(1)
    .max(MAX_CAPACITY),
  ...statedPaceSchema.partial().shape,
  visibility: visibilitySchema,
  communityId: idSchema.nullish(),
  recurrence: recurrenceSchema.nullish(),
  /** Sign-up opens this long before each date. Null, the default, opens it on publishing. */
  signUpLeadHours: signUpHoursSchema.nullish(),
  /** Requests in these first hours of sign-up are settled by a draw. Null, the default, has none. */
  drawWindowHours: signUpHoursSchema.nullish(),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

type EventOptions = Pick<
  EventFields,
  'visibility' | 'communityId' | 'signUpLeadHours' | 'drawWindowHours'
>;

/** The first option that contradicts another, with a message for the user. */
export function findOptionConflict(
  options: EventOptions,
): { field: keyof EventOptions; message: string } | null {
  if (options.visibility === 'members' && !options.communityId) {
    return { field: 'visibility', message: 'An event for members needs a community' };
  }
  if (options.drawWindowHours && options.drawWindowHours >= (options.signUpLeadHours ?? 0)) {
    return {
      field: 'drawWindowHours',
      message: 'Open sign-up earlier, so that the draw comes before the start',
    };
  }
  return null;
}

/** Which dates of a series a change applies to: this date, or this and all later ones. */
export const seriesScopeSchema = z.enum(['this', 'later']).default('this');
export type SeriesScope = z.infer<typeof seriesScopeSchema>;
