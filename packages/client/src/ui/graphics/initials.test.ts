import { expect, test } from 'vitest';
import { getInitials } from './initials.ts';

test.each([
  ['Priya Shah', 'PS'],
  ['  mary  jane   okafor ', 'MO'],
  ['Tom', 'T'],
  ['E\u0301lodie Roux', 'ÉR'],
  ['𠮷田 花子', '𠮷花'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
