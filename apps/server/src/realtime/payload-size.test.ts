import { expect, test } from 'vitest';
import { splitByPayloadSize } from './payload-size.ts';

test('items are grouped in order, by the bytes of their JSON', () => {
  const items = ['é'.repeat(1500), '"'.repeat(1500), 'a'.repeat(3000), 'b'];

  expect(splitByPayloadSize(items)).toEqual([items.slice(0, 2), items.slice(2)]);
});

test('an item that is larger than a payload is dropped', () => {
  expect(splitByPayloadSize(['a', 'b'.repeat(8000), 'c'])).toEqual([['a', 'c']]);
});
