import { expect, test } from 'vitest';
import { formatAge } from './age.ts';

test.each([
  ['2027-03-10T12:05', 'now'],
  ['2027-03-10T11:01', '59m'],
  ['2027-03-10T11:00', '1h'],
  ['2027-03-08T11:00', '2d'],
  ['2027-03-01T12:00', '1 Mar'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('at noon on 10 March 2027, %s has the age "%s"', (instant, expectedText) => {
  expect(formatAge(instant, new Date('2027-03-10T12:00'))).toBe(expectedText);
});
