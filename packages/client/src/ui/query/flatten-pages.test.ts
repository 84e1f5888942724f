import { expect, test } from 'vitest';
import { flattenPages } from './flatten-pages.ts';

test('an item that is on two pages appears once, at its first position', () => {
  const pages = [{ items: ['a', 'b'] }, { items: ['c', 'a', 'd'] }];
  expect(flattenPages(pages, (item) => item)).toEqual(['a', 'b', 'c', 'd']);
});
