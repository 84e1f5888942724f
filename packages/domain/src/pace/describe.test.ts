import { expect, test } from 'vitest';
import { describeEventPace } from './describe.ts';
import { NO_EVENT_PACE, NO_STATED_PACE } from './pace.ts';

const STATED = { plannedDistanceM: 6000, fastPaceSecPerKm: 400, slowPaceSecPerKm: 420 };
const PACE = { keptPaceSecPerKm: null, ownPaceSecPerKm: 410, ownLongestDistanceM: 5000 };

test("the stated pace is followed by the reader's", () => {
  expect(describeEventPace('run', STATED, PACE, 'metric')).toBe(
    'Usually 6 km at 6:40–7:00 /km. You run about 6:50.',
  );
});

test('the kept pace replaces the stated one', () => {
  expect(
    describeEventPace('run', STATED, { ...NO_EVENT_PACE, keptPaceSecPerKm: 375 }, 'metric'),
  ).toBe('Usually 6 km at about 6:15 /km.');
});

test('a ride is described by speeds, the lower first', () => {
  const stated = { plannedDistanceM: null, fastPaceSecPerKm: 140, slowPaceSecPerKm: 160 };
  expect(describeEventPace('ride', stated, NO_EVENT_PACE, 'imperial')).toBe('Usually 14–16 mph.');
});

test("a distance well beyond the reader's longest is pointed out", () => {
  expect(
    describeEventPace('run', { ...STATED, plannedDistanceM: 14_000 }, PACE, 'metric'),
  ).toContain('Your longest lately is 5 km.');
});

test('an event with no distance and no pace has no description', () => {
  expect(describeEventPace('run', NO_STATED_PACE, PACE, 'metric')).toBeNull();
});
