import { expect, test } from 'vitest';
import { parseNumber } from './parse-number.ts';

test.each([
  ['80.5', 80.5],
  ['80,5', 80.5],
  [' 80 ', 80],
  ['80,', 80],
  [',5', 0.5],
])('parses "%s" as %d', (text, expected) => {
  expect(parseNumber(text, 'decimal')).toBe(expected);
});

test('blank text is null', () => {
  expect(parseNumber('  ', 'decimal')).toBeNull();
});

test.each(['abc', '1.2.3', '1,000.5', '1e3', '0x10', '.'])('malformed text "%s" is NaN', (text) => {
  expect(parseNumber(text, 'decimal')).toBeNaN();
});

test('an integer with a thousands separator is not misread as a decimal', () => {
  expect(parseNumber('1,000', 'integer')).toBeNaN();
});
