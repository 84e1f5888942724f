import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { openChatOnDevice } from '../../support/chat-device.ts';
import {
  createEventChat,
  createNumberedTexts,
  listAllMessages,
  seedMessages,
} from '../../support/chat.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

/** Returns a predicate that is true only for the first value that `isMatch` accepts. */
function matchOnce(isMatch) {
  let matchCount = 0;
  return (...values) => isMatch(...values) && ++matchCount === 1;
}

const ACTIONS = {
  send: async (chat) => chat.sentIds.push(await chat.sendMessage('here')),
  deleteOldest: (chat) => chat.sentIds.length > 0 && chat.deleteMessage(chat.sentIds[0]),
  deleteNewest: (chat) => chat.sentIds.length > 0 && chat.deleteMessage(chat.sentIds.at(-1)),
  goOffline: ({ device }) => device.setOffline(true),
  goOnline: ({ device }) => device.setOffline(false),
  dropSockets: ({ device }) => device.dropSockets(),
  loseSocketReply: ({ device }) => {
    device.faults.shouldDropFrame = matchOnce(({ type }) => type === 'msg');
  },
  loseHttpReply: ({ device }) => {
    device.faults.shouldDropResponse = matchOnce((_url, { method }) => method !== 'GET');
  },
  loseSyncReply: ({ device }) => {
    device.faults.shouldDropResponse = matchOnce((url) => url.includes('/changes'));
  },
  restart: (chat) => chat.restart(),
  closeScreen: (chat) => chat.closeScreen(),
  openScreen: (chat) => chat.openScreen(),
  scrollUp: (chat) => void chat.fetchOlderMessages().catch(() => {}),
  receiveFew: (_chat, { host, threadId }) =>
    seedMessages(server, host, threadId, createNumberedTexts(3)),
  receiveMany: (_chat, { host, threadId }) =>
    seedMessages(server, host, threadId, createNumberedTexts(110)),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.oneof(
    { weight: 1, arbitrary: fc.constant('send') },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
  ),
  /** How far the devices get before the next step. */
  roundTripCount: fc.nat(3),
});

async function runScenario(steps) {
  const eventChat = await createEventChat(server);
  const { host, ada, ben, threadId } = eventChat;
  const chats = await Promise.all(
    [ada, ben].map(async (user) => ({
      ...(await openChatOnDevice(server, user, threadId)),
      user,
      sentIds: [],
    })),
  );
  try {
    for (const { deviceIndex, action, roundTripCount } of steps) {
      await ACTIONS[action](chats[deviceIndex], eventChat);
      for (let index = 0; index < roundTripCount; index += 1) await host.api.getHealth();
    }
    await Promise.all(chats.map(drainOutbox));

    const serverMessages = await listAllMessages(host, threadId);
    for (const chat of chats) {
      const ownMessages = serverMessages.filter((message) => message.senderId === chat.user.id);
      expect(ownMessages.map((message) => message.id)).toEqual(chat.sentIds);
      await expect.poll(() => loadWholeHistory(chat)).toEqual(serverMessages);
    }
  } finally {
    for (const { device } of chats) device.auth.close();
  }
}

async function drainOutbox({ device, openScreen }) {
  if (device.faults.isOffline) device.setOffline(false);
  openScreen();
  await expect.poll(() => device.entries).toEqual([]);
}

async function loadWholeHistory(chat) {
  while (chat.getState().log.hasOlder) await chat.fetchOlderMessages();
  return chat.getState().log.messages;
}

test("under disconnects, lost replies and restarts, each device ends with the server's messages in the server's order", async () => {
  const scenarioArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  await fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
    seed: 20270108,
    numRuns: 15,
    unbiased: true,
  });
}, 180_000);
