import { randomUUID } from 'node:crypto';
import { chatCommands, sendMessageCommand } from '@turnout/client/features/chat/commands.ts';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { listAllTexts } from '../../support/chat.ts';
import { createDevice } from '../../support/device.ts';
import { connectUsers } from '../../support/people.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

async function startChatOffline(user, peer, texts) {
  const device = createDevice(server, chatCommands);
  await device.signIn(user);
  onTestFinished(() => device.auth.close());
  device.setOffline(true);
  for (const text of texts) {
    const message = { threadId: null, peerId: peer.id, messageId: randomUUID(), text };
    await device.session.outbox.enqueue(sendMessageCommand, message);
  }
  return device;
}

test('a chat that was started offline is delivered in order after a restart', async () => {
  const [user, peer] = await createUsers(server, 2);
  await connectUsers(user, peer);
  const device = await startChatOffline(user, peer, ['Hello', 'Run tonight?']);

  await device.restart();
  device.setOffline(false);

  await expect.poll(() => device.entries).toEqual([]);
  const [thread] = (await peer.api.listThreads()).items;
  expect(await listAllTexts(peer, thread.id)).toEqual(['Hello', 'Run tonight?']);
});

test('a first message to a stranger stays in the outbox with the reason', async () => {
  const [user, stranger] = await createUsers(server, 2);
  const device = await startChatOffline(user, stranger, ['Hello']);

  device.setOffline(false);

  await expect
    .poll(() => device.entries)
    .toMatchObject([{ refusal: expect.stringContaining('You can chat with your connections') }]);
});
