import { createApiClient } from '@turnout/domain/api/client.ts';

/** The app's own timeouts would make a test's result depend on the machine's load. */
export const REQUEST_TIMEOUT_MS = 120_000;

/** `position` is sent as the device's position. */
export function createTestApiClient(server, token, position = null) {
  return createApiClient(
    { serverUrl: server.url, fetch, token, getPosition: () => position },
    { timeoutMs: REQUEST_TIMEOUT_MS },
  );
}
