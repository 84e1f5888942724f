import { expect, test } from 'vitest';
import { getCachedOffsetMinutes } from './offset-cache.ts';

test.each([
  ['Europe/Paris', '2030-03-30T23:59:59.999Z', 60],
  ['Europe/Paris', '2030-03-31T00:59:59.999Z', 60],
  ['Europe/Paris', '2030-03-31T01:00:00.000Z', 120],
  ['Europe/Paris', '2030-04-01T00:00:00.000Z', 120],
  ['America/New_York', '2030-04-01T00:00:00.000Z', -240],
  ['America/New_York', '2030-11-03T05:59:59.999Z', -240],
  ['America/New_York', '2030-11-03T06:00:00.000Z', -300],
])('the offset of %s at %s is %i minutes', (timeZone, instant, expectedMinutes) => {
  expect(getCachedOffsetMinutes(instant, timeZone)).toBe(expectedMinutes);
});
