import type { EventFields } from '@turnout/domain/events/event-input.ts';
import { NO_STATED_PACE } from '@turnout/domain/pace/pace.ts';
import { expect, test } from 'vitest';
import { getChangedFields } from '../../../core/outbox/edits.ts';
import { eventFormSchema, toFormValues } from './form-values.ts';

const SAVED_FIELDS: EventFields = {
  ...NO_STATED_PACE,
  title: 'Park run',
  activity: 'run',
  level: 'all',
  description: '',
  startAt: '2027-07-03T09:00',
  endAt: '2027-07-03T10:00',
  timeZone: 'Europe/London',
  lat: 53.84,
  lon: -1.5,
  placeLabel: 'Roundhay Park',
  capacity: 10,
  visibility: 'public',
  signUpLeadHours: 72,
  drawWindowHours: 12,
  communityId: null,
  recurrence: { everyWeeks: 1, count: 4 },
};

function getChangesAfterEditing(values: object) {
  const fields = eventFormSchema.parse({ ...toFormValues(SAVED_FIELDS), ...values });
  return getChangedFields(SAVED_FIELDS, fields);
}

test('an untouched form has no changes', () => {
  expect(getChangesAfterEditing({})).toEqual({});
});

test('only the edited field is a change', () => {
  expect(getChangesAfterEditing({ capacity: 12 })).toEqual({ capacity: 12 });
});

test('a pace range can be typed in either order', () => {
  expect(getChangesAfterEditing({ fastPaceSecPerKm: 420, slowPaceSecPerKm: 400 })).toEqual({
    fastPaceSecPerKm: 400,
    slowPaceSecPerKm: 420,
  });
});

test('a malformed pace is ignored once the activity has no pace', () => {
  expect(getChangesAfterEditing({ fastPaceSecPerKm: NaN, activity: 'yoga' })).toEqual({
    activity: 'yoga',
  });
});

test('turning off the recurrence sends null', () => {
  expect(getChangesAfterEditing({ recurrence: { everyWeeks: null, count: 4 } })).toEqual({
    recurrence: null,
  });
});
