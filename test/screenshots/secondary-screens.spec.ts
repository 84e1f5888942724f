import { createManualActivity } from '../support/activities.ts';
import { expect, test } from '../support/browser.ts';
import { createDirectChat, sendMessage } from '../support/chat.ts';
import { createCommunity } from '../support/communities.ts';
import { createPublishedEvent } from '../support/events.ts';
import { removeConnection } from '../support/people.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

async function capturePath(page, path, name) {
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureScreen(page, name);
}

test("a host's editors and lists", async ({ server, openApp }) => {
  const host = await createUser(server);
  const community = await createCommunity(host);
  const event = await createPublishedEvent(host, { communityId: community.id });
  const page = await openApp({ user: host });

  await capturePath(page, `/events/${event.id}/edit`, 'event-edit');
  await capturePath(page, `/events/${event.id}/duplicate`, 'event-duplicate');
  await capturePath(page, '/my-communities', 'my-communities');
  await capturePath(page, `/communities/${community.id}/edit`, 'community-edit');
  await capturePath(page, `/communities/${community.id}/events`, 'community-events');
});

test("a member's editors and chats", async ({ server, openApp }) => {
  const { ada, ben, threadId } = await createDirectChat(server);
  const activity = await createManualActivity(ada);
  const page = await openApp({ user: ada });

  await capturePath(page, '/profile/finish', 'finish-onboarding');
  await capturePath(page, `/activities/${activity.id}/edit`, 'activity-edit');
  await capturePath(page, `/chats/with/${ben.id}`, 'thread-empty');

  await sendMessage(ben, threadId, 'Goodbye');
  await removeConnection(ben, ada);
  await capturePath(page, '/settings/ended-chats', 'ended-chats');
});

test("a newcomer's empty lists", async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server) });

  await capturePath(page, '/posts', 'posts-empty');
  await expect(page.getByText('No moments yet')).toBeVisible();
  await capturePath(page, '/people', 'people-empty');
  await capturePath(page, '/progress', 'progress-empty');
  await capturePath(page, '/hosting', 'host-dashboard-empty');
  await capturePath(page, '/notifications', 'inbox-empty');
});
