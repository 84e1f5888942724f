import { expect, test } from 'vitest';
import { getPeriodWindow } from './periods.ts';

const SUNDAY_31_JANUARY = new Date(2027, 0, 31, 23, 30);

test.each([
  ['week', 0, 1, new Date(2027, 0, 25), new Date(2027, 1, 1)],
  ['week', 0, 0, new Date(2027, 0, 31), new Date(2027, 1, 7)],
  ['week', 13, 1, new Date(2026, 9, 26), new Date(2026, 10, 2)],
  ['month', 0, 1, new Date(2027, 0, 1), new Date(2027, 1, 1)],
  ['month', 2, 1, new Date(2026, 10, 1), new Date(2026, 11, 1)],
])(
  'the %s %d periods ago, with first weekday %d, runs between local midnights',
  (unit, periodsAgo, firstWeekday, start, end) => {
    const calendar = { now: SUNDAY_31_JANUARY, firstWeekday };

    const { boundaries, selectedIndex } = getPeriodWindow({ unit, periodsAgo }, calendar);

    expect(boundaries.slice(selectedIndex, selectedIndex + 2)).toEqual([start, end]);
  },
);
