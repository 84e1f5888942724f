import { expect, test } from 'vitest';
import { compareGroupPace } from './pace.ts';

test.each([
  ['slower', 370],
  ['similar', 390],
  ['similar', 435],
  ['faster', 450],
])('a group at 400 to 420 s/km is %s for a runner at %i s/km', (expected, ownPaceSecPerKm) => {
  expect(
    compareGroupPace({ source: 'stated', fastSecPerKm: 400, slowSecPerKm: 420 }, ownPaceSecPerKm),
  ).toBe(expected);
});
