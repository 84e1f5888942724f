import { activityFieldsSchema, type ActivityFields } from '@turnout/domain/activities/activity.ts';
import { DISTANCE_UNITS } from '@turnout/domain/units/distance.ts';
import type { Units } from '@turnout/domain/users/user.ts';
import { secondsInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { getChangedFields } from '../../core/outbox/edits.ts';

const durationPartSchema = z.int('Use a whole number').min(0, 'Use 0 or more').nullable();

const valuesSchema = activityFieldsSchema.pick({ type: true, notes: true }).extend({
  /** The device's local time. */
  startedAt: z.iso
    .datetime({ local: true, error: 'Choose a date and time' })
    .refine((startedAt) => !isFuture(parseISO(startedAt)), "The start can't be in the future"),
  hours: durationPartSchema,
  minutes: durationPartSchema,
  seconds: durationPartSchema,
  /** In the user's unit of distance. */
  distance: z.number('Enter the distance as a number').nullable(),
});
export type ActivityFormValues = z.infer<typeof valuesSchema>;

const INPUT_NAMES_BY_FIELD: Record<string, keyof ActivityFormValues> = {
  durationSec: 'minutes',
  distanceM: 'distance',
};

/** Checks what was typed, and then the fields that it converts to. */
export function createActivityFormSchema(units: Units): z.ZodType {
  return valuesSchema.transform((values, ctx) => {
    const { error } = activityFieldsSchema.safeParse(toActivityFields(values, units));
    for (const { path, message } of error?.issues ?? []) {
      const field = String(path[0]);
      ctx.addIssue({ code: 'custom', path: [INPUT_NAMES_BY_FIELD[field] ?? field], message });
    }
  });
}

export function toActivityFormValues(fields: ActivityFields, units: Units): ActivityFormValues {
  const { type, notes, startedAt, durationSec, distanceM } = fields;
  // A zero shows as a blank input.
  return {
    type,
    notes,
    startedAt: format(startedAt, "yyyy-MM-dd'T'HH:mm"),
    hours: Math.floor(durationSec / secondsInHour) || null,
    minutes: Math.floor(durationSec / 60) % 60 || null,
    seconds: durationSec % 60 || null,
    distance: Number((distanceM / DISTANCE_UNITS[units].lengthM).toFixed(2)) || null,
  };
}

export function toActivityFields(values: ActivityFormValues, units: Units): ActivityFields {
  const { type, notes, startedAt, hours, minutes, seconds, distance } = values;
  return {
    type,
    notes: notes.trim(),
    startedAt: parseISO(startedAt).toISOString(),
    durationSec: (hours ?? 0) * secondsInHour + (minutes ?? 0) * 60 + (seconds ?? 0),
    distanceM: (distance ?? 0) * DISTANCE_UNITS[units].lengthM,
  };
}

/** The form rounds the start and the distance, so an untouched input must not overwrite them. */
export function getActivityChanges(
  saved: ActivityFields,
  edited: ActivityFields,
  units: Units,
): Partial<ActivityFields> {
  const untouched = toActivityFields(toActivityFormValues(saved, units), units);
  return getChangedFields(untouched, edited);
}
