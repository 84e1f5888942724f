import {
  eventFieldsSchema,
  findOptionConflict,
  recurrenceSchema,
  type EventFields,
  type Recurrence,
} from '@turnout/domain/events/event-input.ts';
import { END_BEFORE_START_MESSAGE } from '@turnout/domain/events/lifecycle.ts';
import { getPacedType, NO_STATED_PACE, type StatedPace } from '@turnout/domain/pace/pace.ts';
import { placeSchema, type Place } from '@turnout/domain/places/place.ts';
import { toLocalDateTime } from '@turnout/domain/time/local-time.ts';
import type { Me } from '@turnout/domain/users/user.ts';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { compact } from 'es-toolkit/array/compact';
import { z } from 'zod';

/** `startAt` and `endAt` are wall-clock times, as `yyyy-MM-ddTHH:mm`. */
export interface EventFormValues
  extends
    StatedPace,
    Pick<
      EventFields,
      'title' | 'activity' | 'level' | 'description' | 'startAt' | 'endAt' | 'visibility'
    > {
  place: Place | null;
  /** Null selects the time zone of `place`. */
  timeZone: string | null;
  capacity: number | null;
  communityId: string | null;
  signUpLeadHours: number | null;
  drawWindowHours: number | null;
  /** `everyWeeks` is null for a single event, and `count` is then ignored. */
  recurrence: { everyWeeks: Recurrence['everyWeeks'] | null; count: number | null };
  /** Connections to invite on saving, besides those who are invited already. */
  inviteeIds: string[];
}

export const BLANK_VALUES: EventFormValues = {
  ...NO_STATED_PACE,
  title: '',
  activity: 'run',
  level: 'all',
  description: '',
  startAt: '',
  endAt: '',
  place: null,
  timeZone: null,
  capacity: 20,
  visibility: 'public',
  communityId: null,
  signUpLeadHours: null,
  drawWindowHours: null,
  recurrence: { everyWeeks: null, count: 8 },
  inviteeIds: [],
};

const valuesSchema = eventFieldsSchema
  .omit({ lat: true, lon: true, placeLabel: true })
  .extend({
    place: z.object(placeSchema.shape, 'Choose a place'),
    recurrence: z.discriminatedUnion('everyWeeks', [
      z.object({ everyWeeks: z.null() }),
      recurrenceSchema,
    ]),
  })
  .refine(({ startAt, endAt }) => endAt > startAt, {
    path: ['endAt'],
    error: END_BEFORE_START_MESSAGE,
    // By default this check would be skipped while another field is invalid.
    when: () => true,
  })
  .superRefine((fields, context) => {
    const conflict = findOptionConflict(fields);
    if (conflict)
      context.addIssue({ code: 'custom', path: [conflict.field], message: conflict.message });
  })
  .transform(({ place, recurrence, ...fields }): EventFields => ({
    ...fields,
    lat: place.lat,
    lon: place.lon,
    placeLabel: place.label,
    recurrence: recurrence.everyWeeks === null ? null : recurrence,
  }));

/** Validates `EventFormValues` by the API's own rules, and converts them to `EventFields`. */
export const eventFormSchema = z
  .preprocess(clearHiddenPace, valuesSchema)
  .transform(orderPaceRange);

/** The pace inputs are hidden for some activities, and must not fail validation then. */
function clearHiddenPace(values: EventFormValues): EventFormValues {
  return getPacedType(values.activity) ? values : { ...values, ...NO_STATED_PACE };
}

/** The two ends can be typed in either order, and one alone stands for both. */
function orderPaceRange(fields: EventFields): EventFields {
  const paces = compact([fields.fastPaceSecPerKm, fields.slowPaceSecPerKm]);
  if (paces.length === 0) return fields;
  return { ...fields, fastPaceSecPerKm: Math.min(...paces), slowPaceSecPerKm: Math.max(...paces) };
}

/** An hour of the host's first interest tomorrow evening, so only a title and a place are missing. */
export function createDefaultValues(host: Pick<Me, 'interests'>, now: Date): EventFormValues {
  const date = format(addDays(now, 1), 'yyyy-MM-dd');
  return {
    ...BLANK_VALUES,
    activity: host.interests[0]?.activity ?? BLANK_VALUES.activity,
    startAt: `${date}T18:00`,
    endAt: `${date}T19:00`,
  };
}

export function toFormValues({ lat, lon, placeLabel, ...fields }: EventFields): EventFormValues {
  return {
    ...BLANK_VALUES,
    ...fields,
    place: { label: placeLabel, lat, lon },
    timeZone: fields.timeZone ?? null,
    communityId: fields.communityId ?? null,
    signUpLeadHours: fields.signUpLeadHours ?? null,
    drawWindowHours: fields.drawWindowHours ?? null,
    recurrence: fields.recurrence ?? BLANK_VALUES.recurrence,
  };
}

/** The end that keeps the duration when the start moves. An end that was invalid does not move. */
export function computeMovedEnd(
  { startAt, endAt }: Pick<EventFormValues, 'startAt' | 'endAt'>,
  newStartAt: string,
): string {
  const parseAsUtc = (wallClockTime: string): number => Date.parse(`${wallClockTime}Z`);
  if (endAt <= startAt) return endAt;
  const instant = new Date(parseAsUtc(newStartAt) + parseAsUtc(endAt) - parseAsUtc(startAt));
  return toLocalDateTime({ instant, offsetMinutes: 0 });
}
