import { afterAll, expect, test } from 'vitest';
import { startServerProcess } from '../../../dev/support/server-process.ts';
import { createEventChat, listAllMessages, sendMessage } from '../../support/chat.ts';
import { openThreadSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
const secondProcess = await startServerProcess(server.environment);
afterAll(async () => {
  await secondProcess.stop();
  await server.close();
});

test.each([
  ['fits a NOTIFY payload', 'hello'],
  ['is too large for a NOTIFY payload', '"'.repeat(2000)],
])("a message that %s reaches another process's socket once, as stored", async (_case, text) => {
  const { ada, ben, threadId } = await createEventChat(server);
  const socket = await openThreadSocket(secondProcess.url, threadId, ben);

  await sendMessage(ada, threadId, text);
  await sendMessage(ada, threadId, 'next');

  await expect
    .poll(() => socket.listFrames('msg').map((frame) => frame.message))
    .toEqual(await listAllMessages(ben, threadId));
});
