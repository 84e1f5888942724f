import { expect, test } from 'vitest';
import { createBatcher } from './batcher.ts';

test('items that arrive during a batch share the next one', async () => {
  const submit = createBatcher(async (_key, items) => items.map(() => items));

  const batches = await Promise.all([
    submit('a', 1),
    submit('a', 2),
    submit('b', 3),
    submit('a', 4),
  ]);

  expect(batches).toEqual([[1], [2, 4], [3], [2, 4]]);
});

test('an error result rejects its own item only', async () => {
  const submit = createBatcher(async (_key, items) => items);

  const outcomes = await Promise.allSettled([
    submit('a', 1),
    submit('a', new Error()),
    submit('a', 3),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('a failed batch does not block the next', async () => {
  const submit = createBatcher(async (_key, items) => {
    if (items.includes(1)) throw new Error('Batch failed');
    return items;
  });

  const outcomes = await Promise.allSettled([submit('a', 1), submit('a', 2)]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
