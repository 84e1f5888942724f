import { milliseconds } from 'date-fns/milliseconds';
import { expect, test } from '../support/browser.ts';
import {
  createEventChat,
  createNumberedTexts,
  seedMessages,
  sendMessage,
} from '../support/chat.ts';
import { createCommunity, joinCommunity } from '../support/communities.ts';
import { deleteAccount } from '../support/deletion.ts';
import { createPublishedEvent, joinInOrder } from '../support/events.ts';
import { blockSockets, goOffline } from '../support/offline.ts';
import { pressButton } from '../support/page.ts';
import { connectUsers } from '../support/people.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

const LONG_TITLE =
  'Saturday sunrise trail run around both Roundhay lakes with coffee and cake after';
const LONG_NAME = 'Maximiliana Featherstonehaugh-Oyelaran de la Cruz';

async function createBusyChat(server) {
  server.clock.advanceBy(-milliseconds({ days: 1 }));
  const chat = await createEventChat(server, { title: LONG_TITLE });
  const { host, ada, ben, event, threadId } = chat;
  await sendMessage(ben, threadId, 'Trail shoes or road shoes?');
  await deleteAccount(server, ben);
  server.clock.advanceBy(milliseconds({ days: 1 }));
  await seedMessages(server, host, threadId, [
    'Trail shoes. The gorge is muddy after this week’s rain.',
    'Bring a light too',
  ]);
  await host.api.updateEvent({ params: { id: event.id }, body: { placeLabel: 'Lakeside Café' } });
  const { id: messageId } = await sendMessage(ada, threadId, 'Wrong chat');
  await ada.api.deleteMessage({ params: { id: threadId, messageId } });
  await sendMessage(ada, threadId, 'I can give two people a lift from Headingley');
  await sendMessage(host, threadId, 'Thanks!');
  return chat;
}

test('chats', async ({ server, openApp }) => {
  const { host, ada } = await createBusyChat(server);
  const peer = await createUser(server, { displayName: LONG_NAME });
  await joinInOrder(await createPublishedEvent(host, { title: 'Slow flow', activity: 'yoga' }), [
    ada,
  ]);
  const community = await createCommunity(host, { name: 'Hyde Park Harriers' });
  await joinCommunity(community, [ada]);
  await seedMessages(server, host, community.threadId, createNumberedTexts(120));
  await connectUsers(ada, peer);
  const directThread = await peer.api.openDirectThread({ params: { userId: ada.id } });
  await sendMessage(
    peer,
    directThread.id,
    `https://example.com/${'route'.repeat(20)} ${'A long story. '.repeat(134)}`,
  );

  const page = await openApp({ user: ada, path: '/chats' });
  await expect(page.getByText('99+')).toBeVisible();
  await captureScreen(page, 'chats');

  await page.getByRole('button', { name: LONG_NAME }).click();
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('That is quite a story.\nShall we run it on Sunday, if the weather holds?');
  await captureScreen(page, 'thread-direct');
});

test('no chats', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: '/chats' });
  await expect(page.getByText('No chats yet')).toBeVisible();
  await captureScreen(page, 'chats-empty');
});

test('thread', async ({ server, openApp }) => {
  const { ada, threadId } = await createBusyChat(server);
  const page = await openApp({ user: ada, path: `/chats/${threadId}`, beforeLoad: blockSockets });
  await expect(page.getByText('Message deleted')).toBeVisible();
  await captureScreen(page, 'thread');

  await goOffline(page);
  await page.getByRole('textbox', { name: 'Message' }).fill('On my way');
  await pressButton(page, 'Send');
  await expect(page.getByText('sending')).toBeVisible();
  await captureScreen(page, 'thread-offline');

  await page.getByRole('button', { name: 'Thanks!' }).click();
  await captureScreen(page, 'message-menu');
});
