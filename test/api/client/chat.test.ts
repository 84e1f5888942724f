import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openChatOnDevice } from '../../support/chat-device.ts';
import {
  createEventChat,
  createNumberedTexts,
  listAllTexts,
  seedMessages,
  sendMessage,
} from '../../support/chat.ts';
import { blockUser } from '../../support/people.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

/** Resolves once the socket is ready and the first sync has finished. */
async function openChat(user, threadId) {
  const chat = await openChatOnDevice(server, user, threadId);
  onTestFinished(() => chat.device.auth.close());
  await new Promise((resolve) => {
    chat.device.faults.shouldDropFrame = (frame) => frame.type === 'ready' && resolve();
  });
  await expect.poll(() => chat.getState().log.syncCursor).toBeDefined();
  return chat;
}

test('a message goes over the socket while it is open', async () => {
  const { ada, threadId } = await createEventChat(server);
  const chat = await openChat(ada, threadId);
  chat.device.faults.shouldDropResponse = (_url, { method }) => method === 'PUT';

  await chat.sendMessage('here');

  await expect.poll(() => chat.device.entries).toEqual([]);
  expect(chat.listTexts()).toEqual(['here']);
});

test('after a lost reply, "here" twice is two messages on both phones, and none is left sending', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const [adaChat, benChat] = [await openChat(ada, threadId), await openChat(ben, threadId)];
  let replyCount = 0;
  adaChat.device.faults.shouldDropFrame = ({ type }) => type === 'msg' && ++replyCount === 1;

  const expected = [
    { id: await adaChat.sendMessage('here'), text: 'here' },
    { id: await adaChat.sendMessage('here'), text: 'here' },
  ];

  await expect.poll(() => adaChat.device.entries).toEqual([]);
  expect(adaChat.getState().log.messages).toMatchObject(expected);
  await expect.poll(() => benChat.getState().log.messages).toMatchObject(expected);
});

test('a thread opens offline on a cold start', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  await sendMessage(ben, threadId, 'Meet at the north gate');
  const chat = await openChat(ada, threadId);

  chat.device.setOffline(true);
  await chat.restart();

  expect(chat.listTexts()).toEqual(['Meet at the north gate']);
});

test('messages arrive on a network that blocks sockets', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const chat = await openChat(ada, threadId);
  chat.device.faults.areSocketsBlocked = true;
  chat.device.dropSockets();

  await sendMessage(ben, threadId, 'hello');

  await expect.poll(chat.listTexts).toEqual(['hello']);
});

test("a blocked sender's hole in the numbering does not stop later messages", async () => {
  const { host, ada, ben, threadId } = await createEventChat(server);
  await blockUser(ada, ben);
  const chat = await openChat(ada, threadId);

  await sendMessage(ben, threadId, 'hidden');
  await sendMessage(host, threadId, 'visible');

  await expect.poll(chat.listTexts).toEqual(['visible']);
});

test("a block removes the blocked user's messages from the device", async () => {
  const { host, ada, ben, threadId } = await createEventChat(server);
  await sendMessage(ben, threadId, 'hidden');
  await sendMessage(host, threadId, 'visible');
  const chat = await openChat(ada, threadId);

  await blockUser(ada, ben);

  await expect.poll(chat.listTexts).toEqual(['visible']);
});

test('losing access removes the messages from the device', async () => {
  const { ada, ben, event, threadId } = await createEventChat(server);
  await sendMessage(ben, threadId, 'Members only');
  const chat = await openChat(ada, threadId);

  await ada.api.leaveEvent({ params: { id: event.id } });

  await expect.poll(() => chat.getState().error).toMatchObject({ code: 'not-found' });
  expect([...chat.device.storedValues.values()].join()).not.toContain('Members only');
});

test('only the newest page of a long history is stored on the device', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const texts = createNumberedTexts(80);
  await seedMessages(server, ben, threadId, texts);
  const chat = await openChat(ada, threadId);
  await chat.fetchOlderMessages();
  expect(chat.listTexts()).toEqual(texts);

  await chat.restart();

  expect(chat.listTexts()).toEqual(texts.slice(-50));
});

test('messages written offline are delivered in order after a restart', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const chat = await openChat(ada, threadId);
  const texts = createNumberedTexts(20);
  chat.device.setOffline(true);
  for (const text of texts) await chat.sendMessage(text);

  await chat.restart();
  chat.device.setOffline(false);

  await expect.poll(() => listAllTexts(ben, threadId)).toEqual(texts);
});
