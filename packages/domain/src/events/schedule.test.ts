import { expect, test } from 'vitest';
import { parseTimeInZone } from '../time/time-zone.ts';
import { formatSchedule, shiftSchedule } from './schedule.ts';

const timeZone = 'Europe/London';

function shiftByOneWeek(startAt, endAt) {
  const schedule = {
    startAt: parseTimeInZone(startAt, timeZone),
    endAt: parseTimeInZone(endAt, timeZone),
    timeZone,
  };
  return shiftSchedule(schedule, 7);
}

test('a start that a clock change skips moves forward by the gap', () => {
  const schedule = shiftByOneWeek('2027-03-21T01:30', '2027-03-21T02:30');

  expect(formatSchedule(schedule)).toBe('Sun 28 Mar at 2:30 until 3:30');
});

test('a start that occurs twice takes the first occurrence', () => {
  const schedule = shiftByOneWeek('2027-10-24T01:30', '2027-10-24T03:00');

  expect(schedule.startAt).toEqual(new Date('2027-10-31T00:30Z'));
});

test('an overnight event keeps its wall-clock end across a clock change', () => {
  const schedule = shiftByOneWeek('2027-03-20T22:00', '2027-03-21T06:00');

  expect(formatSchedule(schedule)).toBe('Sat 27 Mar at 22:00 until Sun 28 Mar at 6:00');
});
