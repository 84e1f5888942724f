import { expect, test } from 'vitest';
import { createDuplicateValues } from './duplicate-values.ts';

/** Saturday 9:00 in Berlin, a week before the clocks change. */
const ORIGINAL = {
  startAt: '2027-03-20T08:00:00Z',
  endAt: '2027-03-20T09:30:00Z',
  startOffsetMinutes: 60,
  endOffsetMinutes: 60,
};

test.each([
  ['an upcoming event', '2027-03-01T12:00:00Z', '2027-03-27'],
  ['a past event', '2027-05-03T12:00:00Z', '2027-05-08'],
])('a duplicate of %s keeps its weekday and wall-clock times', (_name, now, expectedDate) => {
  expect(createDuplicateValues(ORIGINAL, new Date(now))).toMatchObject({
    startAt: `${expectedDate}T09:00`,
    endAt: `${expectedDate}T10:30`,
  });
});

test('a duplicate omits the spots that were added for walk-ins', () => {
  const original = { ...ORIGINAL, capacity: 10, extraSpotCount: 2 };

  expect(createDuplicateValues(original, new Date(ORIGINAL.endAt)).capacity).toBe(8);
});
