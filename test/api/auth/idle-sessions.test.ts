import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server.ts';
import { addSession, createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

test('a device that is unused for 60 days is deleted, and one that polls is kept', async () => {
  const idleDevice = await createUser(server);
  const pollingDevice = await addSession(server, idleDevice);
  await server.advanceClock({ days: 59 });
  await pollingDevice.api.listNotifications();

  await server.advanceClock({ days: 2 });

  expect(await server.db.selectFrom('sessions').select('id').execute()).toHaveLength(1);
  expect(await pollingDevice.api.getMe()).toMatchObject({ id: idleDevice.id });
  await expect(idleDevice.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
});
