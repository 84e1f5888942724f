import type { EventFields } from '@turnout/domain/events/event-input.ts';
import { expect, test } from 'vitest';
import { getChangedFields } from '../../../core/outbox/changed-fields.ts';
import { eventFormSchema, toFormValues } from './form-values.ts';

const SAVED_FIELDS: EventFields = {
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

test('turning off the recurrence sends null', () => {
  expect(getChangesAfterEditing({ recurrence: { everyWeeks: null, count: 4 } })).toEqual({
    recurrence: null,
  });
});
