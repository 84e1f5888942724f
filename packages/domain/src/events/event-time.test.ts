import { afterEach, expect, test, vi } from 'vitest';
import { appendTimeZone, formatShortStart, formatTimeRange } from './event-time.ts';

const FRIDAY_NOON = new Date('2027-01-08T12:00Z');

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['2027-01-07T09:00Z', 'Thu 7 Jan, 9:00'],
  ['2027-01-08T23:30Z', 'Today 23:30'],
  ['2027-01-09T00:15Z', 'Tomorrow 0:15'],
  ['2027-01-14T09:00Z', 'Thu 9:00'],
  ['2027-01-15T09:00Z', 'Fri 15 Jan, 9:00'],
  ['2028-01-15T09:00Z', 'Sat 15 Jan 2028, 9:00'],
])('on Friday 8 January 2027, a start at %s reads "%s"', (startAt, expected) => {
  expect(formatShortStart({ startAt, startOffsetMinutes: 0 }, FRIDAY_NOON)).toBe(expected);
});

test('"Today" is the current date in the time zone of the event', () => {
  const saturdayInAuckland = { startAt: '2027-01-09T05:00Z', startOffsetMinutes: 13 * 60 };

  expect(formatShortStart(saturdayInAuckland, FRIDAY_NOON)).toBe('Today 18:00');
});

test('an end after midnight and a clock change has its own date and offset', () => {
  const event = {
    startAt: '2027-03-27T22:00Z',
    startOffsetMinutes: 0,
    endAt: '2027-03-28T05:00Z',
    endOffsetMinutes: 60,
  };

  expect(formatTimeRange(event, FRIDAY_NOON)).toBe('22:00 – Sun 28 Mar, 6:00');
});

test.each([
  ['Europe/London', '9:00 (New York time)'],
  ['America/Toronto', '9:00'],
])('a device in %s shows a New York time as "%s"', (deviceTimeZone, expected) => {
  vi.stubEnv('TZ', deviceTimeZone);
  const event = {
    startAt: '2027-07-03T13:00Z',
    startOffsetMinutes: -240,
    timeZone: 'America/New_York',
  };

  expect(appendTimeZone('9:00', event)).toBe(expected);
});
