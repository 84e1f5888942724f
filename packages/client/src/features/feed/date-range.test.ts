import { expect, test } from 'vitest';
import { getDateRange } from './date-range.ts';

const WEDNESDAY_NOON = new Date('2027-01-06T12:00');

function getMidnight(date) {
  return new Date(`${date}T00:00`).toISOString();
}

test.each([
  ['tomorrow', '2027-01-07', '2027-01-08'],
  ['weekend', '2027-01-09', '2027-01-11'],
  ['next-week', '2027-01-11', '2027-01-18'],
])('%s spans whole local days', (choice, firstDate, endDate) => {
  expect(getDateRange(choice, WEDNESDAY_NOON)).toEqual({
    from: getMidnight(firstDate),
    to: getMidnight(endDate),
  });
});

test.each([
  ['today', '2027-01-07'],
  ['this-week', '2027-01-11'],
])('%s has no lower bound', (choice, endDate) => {
  expect(getDateRange(choice, WEDNESDAY_NOON)).toEqual({ to: getMidnight(endDate) });
});

test('on a Sunday the weekend is the current one', () => {
  const sundayNoon = new Date('2027-01-10T12:00');

  expect(getDateRange('weekend', sundayNoon)).toEqual({ to: getMidnight('2027-01-11') });
});
