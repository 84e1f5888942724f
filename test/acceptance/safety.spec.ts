import { expect, test } from '../support/browser.ts';
import { createDirectChat, createEventChat, sendMessage } from '../support/chat.ts';
import { createCommunity } from '../support/communities.ts';
import { chooseEventOption } from '../support/event-screens.ts';
import { createPublishedEvent } from '../support/events.ts';
import { goOffline } from '../support/offline.ts';
import { answerDialog, getVisibleText, pressButton } from '../support/page.ts';
import { blockUser } from '../support/people.ts';
import { createPost } from '../support/posts.ts';
import { createUsers } from '../support/users.ts';

async function sendSpamReport(page) {
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await pressButton(page, 'Send report');
}

function getLastMailSubject(server) {
  return server.mailbox.messages.at(-1)?.subject;
}

test('a user reports a message, blocks its sender, and lifts the block in Settings', async ({
  server,
  openApp,
}) => {
  const { ada, ben, threadId } = await createEventChat(server);
  await sendMessage(ben, threadId, 'Buy now');
  const page = await openApp({ user: ada, path: `/chats/${threadId}` });

  await pressButton(page, 'Buy now');
  await answerDialog(page, 'Message options', 'Report message');
  await pressButton(page, 'Send report');
  await expect(page.getByText('Choose a reason')).toBeVisible();
  await sendSpamReport(page);
  await expect.poll(() => getLastMailSubject(server)).toBe('Reported message: Spam or a scam');

  await pressButton(page, 'Buy now');
  await answerDialog(page, 'Message options', 'Block Ben');
  await answerDialog(page, 'Block Ben?', 'Block');
  await expect(page.getByText('Ben is blocked')).toBeVisible();
  await expect(getVisibleText(page, 'Buy now')).toBeHidden();

  await page.goto('/settings');
  await pressButton(page, 'Blocked people');
  await pressButton(page, 'Unblock Ben');
  await answerDialog(page, 'Unblock Ben?', 'Unblock');
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
});

test("a block made offline clears the host's event from the cached feed, and is sent later", async ({
  server,
  openApp,
}) => {
  const [user, host] = await createUsers(server, 2);
  await createPublishedEvent(host);
  const page = await openApp({ user });
  await getVisibleText(page, 'Park run').click();
  await page.getByRole('button', { name: 'Event options' }).waitFor();
  await goOffline(page);

  await chooseEventOption(page, 'Block User 2');
  await answerDialog(page, 'Block User 2?', 'Block');
  await page.getByText('Your block is waiting to send').waitFor();
  await pressButton(page, 'Back');

  await expect(page.getByText('No events nearby yet')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await user.api.listBlocks()).items).toHaveLength(1);
});

test('a user reports a post from its menu', async ({ server, openApp }) => {
  const [user, author] = await createUsers(server, 2);
  await createPost(author);
  const page = await openApp({ user, path: `/people/${author.id}` });

  await pressButton(page, 'Post options');
  await answerDialog(page, 'Post options', 'Report post');
  await sendSpamReport(page);

  await expect.poll(() => getLastMailSubject(server)).toBe('Reported post: Spam or a scam');
});

test('a user reports a community from its menu', async ({ server, openApp }) => {
  const [user, owner] = await createUsers(server, 2);
  const community = await createCommunity(owner);
  const page = await openApp({ user, path: `/communities/${community.id}` });

  await pressButton(page, 'Community options');
  await answerDialog(page, 'Community options', 'Report community');
  await sendSpamReport(page);

  await expect.poll(() => getLastMailSubject(server)).toBe('Reported community: Spam or a scam');
});

test('a user reports someone who wrote to them and then blocked them', async ({
  server,
  openApp,
}) => {
  const { ada, ben, threadId } = await createDirectChat(server);
  await sendMessage(ben, threadId, 'Buy now');
  await blockUser(ben, ada);
  const page = await openApp({ user: ada, path: '/settings' });

  await pressButton(page, 'Report hidden messages');
  await page.getByRole('button', { name: 'Their last message to you' }).click();
  await sendSpamReport(page);

  await expect.poll(() => getLastMailSubject(server)).toBe('Reported message: Spam or a scam');
});
