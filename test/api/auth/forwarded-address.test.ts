import { createSystemContext } from '@turnout/server/core/context.ts';
import { consumeRateLimit } from '@turnout/server/core/rate-limit.ts';
import { CODES_PER_NETWORK } from '@turnout/server/features/auth/limits.ts';
import { expect, onTestFinished, test } from 'vitest';
import { createEmailAddress } from '../../support/sign-in.ts';
import { startTestServer } from '../../support/test-server.ts';

// Addresses reserved for documentation. They appear in headers only.
const CLIENT_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '192.0.2.2';

/** Returns a function that requests a code with an `X-Forwarded-For` header, and returns the status. */
async function exhaustNetworkLimit(ipAddress, extraEnvironment) {
  const server = await startTestServer({ extraEnvironment });
  onTestFinished(server.close);
  const ctx = createSystemContext(server.services);
  await consumeRateLimit(ctx, CODES_PER_NETWORK, ipAddress, CODES_PER_NETWORK.maxCount);

  return async (forwardedFor) => {
    const response = await fetch(`${server.url}/api/auth/codes`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ email: createEmailAddress() }),
    });
    return response.status;
  };
}

test("a forged X-Forwarded-For does not lift a network's limit", async () => {
  const requestCode = await exhaustNetworkLimit('127.0.0.1');

  expect(await requestCode(OTHER_ADDRESS)).toBe(429);
});

test('behind a trusted proxy, only the address that the proxy appended counts', async () => {
  const requestCode = await exhaustNetworkLimit(CLIENT_ADDRESS, { TRUST_PROXY: '127.0.0.1' });

  expect(await requestCode(`${OTHER_ADDRESS}, ${CLIENT_ADDRESS}`)).toBe(429);
  expect(await requestCode(`${CLIENT_ADDRESS}, ${OTHER_ADDRESS}`)).toBe(200);
});
