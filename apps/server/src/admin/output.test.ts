import { expect, test } from 'vitest';
import { formatError } from './output.ts';

test('a message that an error repeats from its cause is printed once', () => {
  const cause = new Error('refused', { cause: new Error('refused') });

  expect(formatError(new Error('Cannot connect', { cause }))).toBe('Cannot connect: refused');
});
