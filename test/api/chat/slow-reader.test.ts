import { once } from 'node:events';
import { afterAll, expect, test } from 'vitest';
import WebSocket from 'ws';
import { createEventChat, seedMessages } from '../../support/chat.ts';
import { openThreadSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

// 18 MB in all, which is more than the operating system buffers for one connection.
const BATCH_COUNT = 20;
const BATCH = Array.from({ length: 150 }, () => '語'.repeat(2000));

test('a socket that is not read is dropped, and the other members receive everything', async () => {
  const { host, ada, ben, threadId } = await createEventChat(server);
  const healthySocket = await openThreadSocket(server.url, threadId, ben);
  const slowSocket = new WebSocket(`${server.url}/ws/threads/${threadId}`);
  await once(slowSocket, 'open');
  slowSocket.send(JSON.stringify({ type: 'auth', token: ada.token }));
  await once(slowSocket, 'message');

  slowSocket.pause();
  for (let batchNumber = 1; batchNumber <= BATCH_COUNT; batchNumber += 1) {
    await seedMessages(server, host, threadId, BATCH);
    await expect.poll(() => healthySocket.listTexts().length).toBe(batchNumber * BATCH.length);
  }
  slowSocket.resume();

  await expect.poll(() => slowSocket.readyState).toBe(WebSocket.CLOSED);
});
