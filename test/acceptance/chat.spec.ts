import { expect, test } from '../support/browser.ts';
import {
  createEventChat,
  createNumberedTexts,
  listAllTexts,
  seedMessages,
  sendMessage,
} from '../support/chat.ts';
import { goOffline } from '../support/offline.ts';
import { pressButton } from '../support/page.ts';
import { createUser } from '../support/users.ts';

function getComposer(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

function getBubble(page, text) {
  return page.getByRole('button', { name: text, exact: true });
}

async function typeAndSend(page, text) {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}

/** `setOffline` alone leaves an open WebSocket open, so this also closes and refuses sockets. */
function createAirplaneMode() {
  const sockets = [];
  let isOn = false;
  return {
    beforeLoad: (page) =>
      page.routeWebSocket(/\/ws\//, (socket) => {
        if (isOn) return socket.close();
        sockets.push(socket, socket.connectToServer());
      }),
    hasThreadSocket: () => sockets.some((socket) => socket.url().includes('/ws/threads/')),
    async turnOn(page) {
      isOn = true;
      await goOffline(page);
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    async turnOff(page) {
      isOn = false;
      await page.context().setOffline(false);
    },
  };
}

test('check 5: a second member sees a message within 2 s without refreshing', async ({
  server,
  openApp,
}) => {
  const { ada, ben, event, threadId } = await createEventChat(server);
  const adaPage = await openApp({ user: ada, path: `/events/${event.id}` });
  await adaPage.getByRole('button', { name: 'Open chat' }).click();
  const benPage = await openApp({ user: ben, path: `/chats/${threadId}` });
  await expect(benPage.getByText('No messages yet')).toBeVisible();

  await typeAndSend(adaPage, 'See you at the gate');

  await expect(getBubble(benPage, 'See you at the gate')).toBeVisible({ timeout: 2000 });
});

test('check 6: a message sent in airplane mode shows "sending", then delivers', async ({
  server,
  openApp,
}) => {
  const { ada, ben, threadId } = await createEventChat(server);
  const airplaneMode = createAirplaneMode();
  const page = await openApp({
    user: ada,
    path: `/chats/${threadId}`,
    beforeLoad: airplaneMode.beforeLoad,
  });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await expect.poll(airplaneMode.hasThreadSocket).toBe(true);
  await airplaneMode.turnOn(page);

  await typeAndSend(page, 'Running late');
  await sendMessage(ben, threadId, 'Where are you?');
  await expect(page.getByText('sending', { exact: true })).toBeVisible();
  expect(await listAllTexts(ben, threadId)).toEqual(['Where are you?']);

  await airplaneMode.turnOff(page);

  await expect(page.getByText('sending', { exact: true })).toBeHidden();
  await expect(getBubble(page, 'Running late')).toBeVisible();
  await expect(getBubble(page, 'Where are you?')).toBeVisible();
  expect(await listAllTexts(ben, threadId)).toEqual(['Where are you?', 'Running late']);
});

test('unread counts rise live, and fall when the thread is read', async ({ server, openApp }) => {
  const { ada, ben, threadId } = await createEventChat(server);
  const page = await openApp({ user: ada, path: '/chats' });
  const row = page.getByRole('button', { name: /Park run/ });
  await expect(row).toContainText('No messages yet');

  await seedMessages(server, ben, threadId, ['Morning', 'Who is in?']);

  await expect(row).toHaveAccessibleName(/Ben: Who is in\? 2 unread/);
  await expect(page.getByRole('tab', { name: 'Unread: 1, Chats' })).toBeVisible();

  await row.click();
  await expect(getBubble(page, 'Who is in?')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(row).toHaveAccessibleName(/Who is in\?$/);
  await expect(page.getByRole('tab', { name: 'Unread: 1, Chats' })).toBeHidden();
});

test('older messages load above without moving the ones on screen', async ({ server, openApp }) => {
  const { ada, ben, threadId } = await createEventChat(server);
  await seedMessages(server, ben, threadId, createNumberedTexts(120));
  const page = await openApp({ user: ada, path: `/chats/${threadId}` });
  await expect(getBubble(page, 'Message 120')).toBeInViewport();
  const olderPageGate = Promise.withResolvers();
  await page.route('**/messages?cursor=*', (route) =>
    olderPageGate.promise.then(() => route.continue()),
  );

  await getBubble(page, 'Message 120').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(page.getByRole('button', { name: 'Show earlier messages' })).toBeInViewport({
      ratio: 1,
      timeout: 500,
    });
  }).toPass();
  const getOffset = async () => (await getBubble(page, 'Message 73').boundingBox()).y;
  const offsetBefore = await getOffset();
  olderPageGate.resolve();

  await expect(getBubble(page, 'Message 70')).toBeVisible();
  await expect.poll(getOffset).toBeCloseTo(offsetBefore, -1);
});

test('a draft survives a restart of the app', async ({ server, openApp }) => {
  const { ada, threadId } = await createEventChat(server);
  const page = await openApp({ user: ada, path: '/chats' });
  await page.getByRole('button', { name: /Park run/ }).click();
  await getComposer(page).fill('Does anyone have a');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Draft: Does anyone have a')).toBeVisible();

  await page.goto(`/chats/${threadId}`);

  await expect(getComposer(page)).toHaveValue('Does anyone have a');
});

test('an author deletes their message', async ({ server, openApp }) => {
  const { ada, ben, threadId } = await createEventChat(server);
  await sendMessage(ada, threadId, 'Wrong chat');
  const page = await openApp({ user: ada, path: `/chats/${threadId}` });

  await getBubble(page, 'Wrong chat').click();
  await page.getByRole('button', { name: 'Delete message' }).click();
  await pressButton(page, 'Delete');

  await expect(page.getByText('Message deleted')).toBeVisible();
  expect(await listAllTexts(ben, threadId)).toEqual(['']);
});

test('someone who has not joined asks the host while offline, and sees the answer', async ({
  server,
  openApp,
}) => {
  const { host, event } = await createEventChat(server);
  const page = await openApp({ user: await createUser(server), path: `/events/${event.id}` });
  await page.getByRole('button', { name: 'Ask the host' }).waitFor();
  await goOffline(page);

  await page.getByRole('button', { name: 'Ask the host' }).click();
  await expect(page.getByRole('heading', { name: 'Hana' })).toBeVisible();
  await getComposer(page).fill('Is there parking?');
  await getComposer(page).press('Enter');
  await expect(page.getByText('sending', { exact: true })).toBeVisible();
  await page.context().setOffline(false);

  const getNewestThread = async () => (await host.api.listThreads()).items[0];
  await expect.poll(getNewestThread).toMatchObject({ lastMessage: { text: 'Is there parking?' } });
  await sendMessage(host, (await getNewestThread()).id, 'Yes, by the café');
  await expect(getBubble(page, 'Yes, by the café')).toBeVisible();
});
