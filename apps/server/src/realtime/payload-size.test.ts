import { expect, test } from 'vitest';
import { canFitInPayload, splitByPayloadSize } from './payload-size.ts';

test('items are grouped in order, by the bytes of their JSON', () => {
  const items = ['é'.repeat(1500), '"'.repeat(1500), 'a'.repeat(3000), 'b'];

  expect(splitByPayloadSize(items)).toEqual([items.slice(0, 2), items.slice(2)]);
});

test('an item fits a payload by the bytes of its JSON, not by its length', () => {
  expect(canFitInPayload('a'.repeat(4000))).toBe(true);
  expect(canFitInPayload('"'.repeat(4000))).toBe(false);
});
