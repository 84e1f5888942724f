import { afterAll, expect, test } from 'vitest';
import { startServerProcess } from '../../../dev/support/server-process.ts';
import { createTestApiClient } from '../../support/api-client.ts';
import { createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
const secondProcess = await startServerProcess(server.environment);
afterAll(async () => {
  await secondProcess.stop();
  await server.close();
});
const host = await createUser(server);

function connectToBothProcesses({ token }) {
  return [server, secondProcess].map((target) => createTestApiClient(target, token));
}

async function countRowsByStatus(event) {
  const rows = await server.db
    .selectFrom('registrations')
    .select((eb) => ['status', eb.fn.countAll().as('rowCount')])
    .where('eventId', '=', event.id)
    .groupBy('status')
    .execute();
  return Object.fromEntries(rows.map((row) => [row.status, row.rowCount]));
}

test('simultaneous, repeated joins over two processes never exceed the capacity', async () => {
  const event = await createPublishedEvent(host, { capacity: 8 });
  const clients = (await createUsers(server, 30)).flatMap(connectToBothProcesses);

  await Promise.all(clients.map((api) => api.joinEvent({ params: { id: event.id } })));

  expect(await countRowsByStatus(event)).toEqual({ going: 8, waitlist: 22 });
});

test('simultaneous leaves and joins over two processes leave no spot free beside a waitlist', async () => {
  const event = await createPublishedEvent(host, { capacity: 8 });
  const params = { id: event.id };
  const attendees = await createUsers(server, 8);
  const newcomers = await createUsers(server, 12);
  await joinInOrder(event, attendees);

  await Promise.all([
    ...attendees.flatMap(connectToBothProcesses).map((api) => api.leaveEvent({ params })),
    ...newcomers.flatMap(connectToBothProcesses).map((api) => api.joinEvent({ params })),
  ]);

  expect(await countRowsByStatus(event)).toEqual({ going: 8, waitlist: 4, left: 8 });
});
