import { expect, test } from 'vitest';
import { createApiClient } from './client.ts';

/** A client behind a proxy that answers with its own error page, except for `workingPath`. */
function createProxiedClient(workingPath) {
  const fetch = async (url) =>
    url === workingPath ? Response.json({}) : new Response('Bad Gateway', { status: 502 });
  return createApiClient({ serverUrl: '', fetch });
}

test("a proxy's error page is a server error while the health check succeeds", async () => {
  await expect(createProxiedClient('/api/health').getMe()).rejects.toMatchObject({
    code: 'internal',
  });
});

test("a proxy's error page on every route means that the server is unreachable", async () => {
  await expect(createProxiedClient(null).getMe()).rejects.toMatchObject({ reason: 'unreachable' });
});
