import { drawLandscape } from '../../dev/support/draw-landscape.ts';
import { submitEmailAndCode } from '../support/account-screens.ts';
import { expect, test } from '../support/browser.ts';
import { sendMessage } from '../support/chat.ts';
import { createCommunity, joinCommunity } from '../support/communities.ts';
import { chooseEventOption } from '../support/event-screens.ts';
import { createPublishedEvent } from '../support/events.ts';
import { answerDialog, pressButton } from '../support/page.ts';
import { uploadPhoto } from '../support/photos.ts';
import { createComment, createPost } from '../support/posts.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

async function createClub(server) {
  const host = await createUser(server, { displayName: 'Maya Okafor' });
  const body = { photoUrl: await uploadPhoto(host, await drawLandscape()) };
  const community = await createCommunity(host);
  const event = await createPublishedEvent(host, {
    title: 'The long Saturday morning social run all around both lakes, with coffee and buns',
    description: 'An easy loop at talking pace. Nobody is left behind.\n\nBring a layer for after.',
    communityId: community.id,
    recurrence: { everyWeeks: 1, count: 6 },
  });
  await host.api.setCommunityCover({ params: community, body });
  await host.api.setEventCover({ params: event, body });
  return { host, community, event };
}

test('a newcomer from a share link', async ({ server, openApp }) => {
  const { community } = await createClub(server);
  const page = await openApp({ path: `/share/community/${community.id}` });
  await captureScreen(page, 'link-community-page');
  await page.getByRole('link', { name: 'The long Saturday' }).first().click();
  await expect(page.getByText('spots left')).toBeVisible();
  await captureScreen(page, 'link-event-page');

  await page.getByRole('link', { name: 'Join on Turnout' }).click();
  await expect(page.getByText(/at \d+:00 · Woodhouse Moor/)).toBeVisible();
  await captureScreen(page, 'link-sign-in');
  await submitEmailAndCode(page, server, 'asha@example.com');
  await page.getByRole('textbox', { name: 'Name' }).fill('Asha Rao');
  await captureScreen(page, 'link-name');

  await pressButton(page, 'Join');
  await pressButton(page, 'Choose several dates');
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'join-dates');
  await answerDialog(page, 'Join several dates', 'Close');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Leave The long' })).toBeVisible();
  await captureScreen(page, 'feed-unfinished');
});

test("a host's sharing, calendar, comments, search and muted chat", async ({ server, openApp }) => {
  test.slow();
  const { host, community, event } = await createClub(server);
  const member = await createUser(server, {
    displayName: 'Alexandria Montgomery-Featherstonehaugh of Otley',
  });
  await joinCommunity(community, [member]);
  const post = await createPost(host, { communityId: community.id });
  await createComment(member, post, 'That last hill nearly finished me. Same time next week?');
  await createComment(host, post, 'Same time!');
  await host.api.setCheer({ params: post, body: { hasCheered: true } });

  const page = await openApp({ user: host, path: `/events/${event.id}` });
  await expect(page.getByRole('button', { name: 'Add to calendar' })).toBeVisible();
  await captureScreen(page, 'event-cover');
  await pressButton(page, 'Share event');
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await captureScreen(page, 'share-sheet');
  await answerDialog(page, 'Share event', 'Close');
  await chooseEventOption(page, 'Add more dates');
  await captureScreen(page, 'extend-series');
  await answerDialog(page, 'Add more dates', 'Close');
  await pressButton(page, 'Add to calendar');
  await page.getByRole('button', { name: 'All my events' }).click();
  await expect(page.getByText('Copy address')).toBeVisible();
  await captureScreen(page, 'calendar-subscription');

  await page.goto(`/posts/${post.id}`);
  await expect(page.getByText('Same time!')).toBeVisible();
  await captureScreen(page, 'comments');

  await page.goto('/search');
  await page.getByRole('searchbox').fill('lakes');
  await expect(page.getByRole('button', { name: 'Join The long' })).toBeVisible();
  await captureScreen(page, 'event-search');

  await host.api.setThreadMuted({ params: { id: community.threadId }, body: { isMuted: true } });
  await sendMessage(member, community.threadId, 'Who is bringing the cones and the first-aid kit?');
  await page.goto('/chats');
  await expect(page.getByText('Muted')).toBeVisible();
  await captureScreen(page, 'chats-muted');
});
