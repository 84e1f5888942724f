import { randomUUID } from 'node:crypto';
import { createSystemContext } from '@turnout/server/core/context.ts';
import { consumeRateLimit, toNetworkKey } from '@turnout/server/core/rate-limit.ts';
import { afterAll, expect, test } from 'vitest';
import { createEmailAddress, requestSecrets } from '../../support/sign-in.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

const LIMIT = { name: 'test', label: 'uploads', maxCount: 3, window: { minutes: 5 } };

function consumeLimit(key, cost) {
  return consumeRateLimit(createSystemContext(server.services), LIMIT, key, cost);
}

test('a refusal names the limit', async () => {
  await expect(consumeLimit(randomUUID(), 4)).rejects.toMatchObject({
    code: 'rate-limited',
    message: 'Too many uploads. The limit is 3 in 5 minutes. Try again later.',
  });
});

test('a refused use costs nothing', async () => {
  const key = randomUUID();
  await consumeLimit(key, 2);

  await expect(consumeLimit(key, 2)).rejects.toThrow('Too many');

  await expect(consumeLimit(key, 1)).resolves.toBeUndefined();
});

test('the window is measured from the first use', async () => {
  const key = randomUUID();
  await consumeLimit(key, 2);
  server.clock.advanceBy(4 * 60_000);
  await consumeLimit(key, 1);

  server.clock.advanceBy(60_000);

  await expect(consumeLimit(key, 3)).resolves.toBeUndefined();
});

test('due work deletes expired counters and codes', async () => {
  await requestSecrets(server, createEmailAddress());

  await server.advanceClock({ hours: 1 });

  expect(await server.db.selectFrom('rateLimitCounters').selectAll().execute()).toEqual([]);
  expect(await server.db.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
});

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:aaaa::1', '2001:db8:1:2::'],
  ['fe80::1%eth0', 'fe80::'],
])('the network key of %s is %s', (ipAddress, expected) => {
  expect(toNetworkKey(ipAddress)).toBe(expected);
});
