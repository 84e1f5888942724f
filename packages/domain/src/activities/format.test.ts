import { expect, test } from 'vitest';
import { formatDuration, formatPace, formatSpeed } from './format.ts';

test('a pace of 359.6 s rounds to 6:00, not 5:60', () => {
  expect(formatPace({ distanceM: 5000, durationSec: 1798 }, 'metric')).toBe('6:00 /km');
});

test('no distance has no pace', () => {
  expect(formatPace({ distanceM: 0, durationSec: 600 }, 'metric')).toBeNull();
});

test('an imperial pace is per mile', () => {
  expect(formatPace({ distanceM: 5000, durationSec: 1500 }, 'imperial')).toBe('8:03 /mi');
});

test.each([
  ['metric', '25.0 km/h'],
  ['imperial', '15.5 mph'],
])('a %s speed reads %s', (units, expected) => {
  expect(formatSpeed({ distanceM: 25_000, durationSec: 3600 }, units)).toBe(expected);
});

test.each([
  [5, '0:05'],
  [3599.6, '1:00:00'],
  [36_245, '10:04:05'],
])('%d s reads %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
