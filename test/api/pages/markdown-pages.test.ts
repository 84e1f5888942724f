import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

test.each([
  ['/terms', 'Terms of use'],
  ['/privacy', 'Privacy policy'],
])('%s is an HTML page with no script', async (path, title) => {
  const response = await fetch(server.url + path);
  const markup = await response.text();

  expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(markup.match(/<h1>.*<\/h1>/g)).toEqual([`<h1>${title}</h1>`]);
  expect(markup).not.toContain('<script');
});
