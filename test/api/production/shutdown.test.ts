import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { afterAll, expect, test } from 'vitest';
import { startServerProcess } from '../../../dev/support/server-process.ts';
import { createTestApiClient } from '../../support/api-client.ts';
import { countBlockedQueries } from '../../support/database-locks.ts';
import { createPublishedEvent } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

test('SIGTERM lets a request in flight finish before the process exits', async () => {
  const user = await createUser(server);
  const { id } = await createPublishedEvent(user);
  const serverProcess = await startServerProcess(server.environment);
  const api = createTestApiClient(serverProcess, user.token);
  const lockHolder = await server.db.startTransaction().execute();
  await lockHolder.selectFrom('events').select('id').forUpdate().execute();
  const joinResponse = api.joinEvent({ params: { id } });
  await expect.poll(() => countBlockedQueries(server)).toBe(1);

  const stopped = serverProcess.stop('SIGTERM');
  await expect.poll(() => api.getHealth().catch(() => 'refused')).toBe('refused');
  await lockHolder.commit().execute();

  expect(await joinResponse).toMatchObject({ status: 'going' });
  await stopped;
  expect(serverProcess.getExitCode()).toBe(0);
});

test('SIGTERM to `npm start` reaches the server', async () => {
  const npm = spawn('npm', ['start'], { env: { ...process.env, ...server.environment } });
  npm.stdout.on('data', async (output) => {
    const url = /listening at (http:[^"]+)/.exec(output)?.[1];
    if (!url) return;
    await fetch(`${url}/api/health`);
    npm.kill('SIGTERM');
  });

  const [exitCode] = await once(npm, 'exit');

  expect(exitCode).toBe(0);
});
