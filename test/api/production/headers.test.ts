import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer({
  extraEnvironment: { PUBLIC_URL: 'https://turnout.example' },
});
afterAll(server.close);

async function fetchHeaders(path) {
  const response = await fetch(server.url + path);
  await response.arrayBuffer();
  return Object.fromEntries(response.headers);
}

test('a large API response is compressed', async () => {
  expect(await fetchHeaders('/api/openapi.json')).toMatchObject({ 'content-encoding': 'gzip' });
});

test('an API response is not stored by HTTP caches', async () => {
  expect(await fetchHeaders('/api/config')).toMatchObject({ 'cache-control': 'no-store' });
});

test('a page has security headers', async () => {
  expect(await fetchHeaders('/terms')).toMatchObject({
    'content-security-policy': expect.stringContaining("script-src 'self';"),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});
