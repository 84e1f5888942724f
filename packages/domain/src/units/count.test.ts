import { expect, test } from 'vitest';
import { formatQuantity } from './count.ts';

test.each([
  [0, '0 members'],
  [1, '1 member'],
  [1204, '1,204 members'],
])('a quantity of %i reads "%s"', (count, expectedText) => {
  expect(formatQuantity(count, 'member')).toBe(expectedText);
});
