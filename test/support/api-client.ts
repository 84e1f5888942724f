import { createApiClient } from '@turnout/domain/api/client.ts';

/** The app's own timeouts would make a test's result depend on the machine's load. */
const REQUEST_TIMEOUT_MS = 120_000;

export function createTestApiClient(server, token) {
  return createApiClient(
    { serverUrl: server.url, fetch, token },
    { timeoutMs: REQUEST_TIMEOUT_MS },
  );
}
