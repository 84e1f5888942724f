import { expect, test } from 'vitest';
import { findLinks } from './links.ts';

test.each([
  ['Route: https://example.com/routes/7?km=5.', 'https://example.com/routes/7?km=5'],
  ['(see http://example.com)', 'http://example.com'],
  ['https://example.com@other.example/path', 'https://example.com'],
])('finds the link in %s', (text, url) => {
  expect(findLinks(text)).toEqual([{ url, host: 'example.com' }]);
});

test('ignores schemes other than http and https', () => {
  expect(findLinks('javascript:alert(1) turnout://sign-in/token')).toEqual([]);
});
