import { createLogger } from '@turnout/server/core/logger.ts';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createDraftEvent } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const logLines = [];
const server = await startTestServer({
  logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  extraEnvironment: { METRICS_PORT: '0' },
});
afterAll(server.close);
const user = await createUser(server);
const headers = { authorization: `Bearer ${user.token}` };
const readLog = () => logLines.join('');

test('metrics count requests by route on a listener of their own', async () => {
  const [, metricsUrl] = /Metrics are at ([^"]+)/.exec(readLog());

  const metrics = await (await fetch(metricsUrl)).text();

  expect(metrics).toContain(
    'turnout_http_request_duration_seconds_count{method="PATCH",route="/api/me",status="200"} 1',
  );
});

test.each(['/metrics', '/api/metrics'])('the public listener does not serve %s', async (path) => {
  expect((await fetch(server.url + path, { headers })).status).toBe(404);
});

test("a request's log line holds its route, and not its query, position or token", async () => {
  await fetch(`${server.url}/api/places?q=roundhay`, {
    headers: { ...headers, 'turnout-position': '53.123456,-1.654321' },
  });

  await expect.poll(readLog).toContain('"route":"/api/places"');
  for (const secret of ['roundhay', '53.123456', user.token])
    expect(readLog()).not.toContain(secret);
});

test("a database error's log line does not hold the failing row", async () => {
  await sql`alter table events add constraint always_fails check (false)`.execute(server.db);

  await expect(createDraftEvent(user, { lat: 53.987654 })).rejects.toMatchObject({
    code: 'internal',
  });

  expect(readLog()).toContain('always_fails');
  expect(readLog()).not.toContain('53.987654');
});
