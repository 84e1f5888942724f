import { expect, test } from 'vitest';
import { formatDistance } from './distance.ts';

test.each([
  [0, 'metric', '<0.1 km'],
  [2440, 'metric', '2.4 km'],
  [5000, 'metric', '5 km'],
  [9960, 'metric', '10 km'],
  [24_600, 'metric', '25 km'],
  [5000, 'imperial', '3.1 mi'],
  [25_000, 'imperial', '16 mi'],
] as const)('%d m in %s units is "%s"', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});
