import { expect, test } from 'vitest';
import { computeMovedEnd, createDefaultValues, eventFormSchema } from './form-values.ts';

const DEFAULT_VALUES = createDefaultValues({ interests: [] }, new Date(2027, 0, 8, 12));
const VALID_VALUES = {
  ...DEFAULT_VALUES,
  title: 'Park run',
  place: { label: 'Roundhay Park', lat: 53.84, lon: -1.5 },
};

function listInvalidPaths(values: object) {
  return eventFormSchema.safeParse(values).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

test('the defaults lack only a title and a place', () => {
  expect(listInvalidPaths(DEFAULT_VALUES)).toEqual(['title', 'place']);
});

test('an end before the start is reported while other fields are invalid too', () => {
  expect(listInvalidPaths({ ...DEFAULT_VALUES, endAt: '2027-01-09T17:00' })).toContain('endAt');
});

test('the number of dates is ignored for a single event', () => {
  const values = { ...VALID_VALUES, recurrence: { everyWeeks: null, count: 99 } };

  expect(eventFormSchema.parse(values).recurrence).toBeNull();
});

test('the number of dates is checked for a series', () => {
  const values = { ...VALID_VALUES, recurrence: { everyWeeks: 1, count: 27 } };

  expect(listInvalidPaths(values)).toEqual(['recurrence.count']);
});

test('moving the start keeps the duration across midnight', () => {
  const schedule = { startAt: '2027-01-09T18:00', endAt: '2027-01-09T19:30' };

  expect(computeMovedEnd(schedule, '2027-01-31T23:00')).toBe('2027-02-01T00:30');
});

test('an end that was set before the start stays while the start is moved to match', () => {
  const schedule = { startAt: '2027-01-09T18:00', endAt: '2027-01-09T10:00' };

  expect(computeMovedEnd(schedule, '2027-01-09T09:00')).toBe('2027-01-09T10:00');
});
