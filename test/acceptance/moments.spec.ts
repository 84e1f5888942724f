import { buildFixes, createRecordedActivity } from '../support/activities.ts';
import { expect, test } from '../support/browser.ts';
import { createCommunity, joinCommunity } from '../support/communities.ts';
import { chooseCreateOption } from '../support/event-screens.ts';
import { createPublishedEvent, joinInOrder } from '../support/events.ts';
import { goOffline } from '../support/offline.ts';
import { answerDialog, getVisibleText, pressButton } from '../support/page.ts';
import { connectUsers } from '../support/people.ts';
import { choosePhoto, createImage } from '../support/photos.ts';
import { createPost } from '../support/posts.ts';
import { openTrack, recordWalk } from '../support/recording.ts';
import { createUser, createUsers } from '../support/users.ts';

async function listFeedPosts(user) {
  const { items } = await user.api.listFeed();
  return items.filter(({ kind }) => kind === 'post').map(({ post }) => post);
}

test('a photo posted offline waits in the feed, then reaches a connection', async ({
  server,
  openApp,
}) => {
  const [author, connection] = await createUsers(server, 2);
  await connectUsers(author, connection);
  const page = await openApp({ user: author });
  await chooseCreateOption(page, 'Share a moment');
  await choosePhoto(page, 'Add a photo', await createImage().jpeg().toBuffer());
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();

  await goOffline(page);
  await pressButton(page, 'Post');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Waiting to send')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Photo by User 1' })).toBeVisible();
  expect(await listFeedPosts(connection)).toMatchObject([
    { audience: 'connections', photoUrl: expect.any(String) },
  ]);
});

test("a host's update shows on the community and reaches a member", async ({ server, openApp }) => {
  const [host, member] = await createUsers(server, 2);
  const community = await createCommunity(host);
  await joinCommunity(community, [member]);
  const page = await openApp({ user: host, path: `/communities/${community.id}` });

  await pressButton(page, 'Post an update');
  await page.getByRole('textbox', { name: 'Your update' }).fill('The north gate is shut');
  await pressButton(page, 'Post');

  await expect(page.getByRole('button', { name: /Moor Runners.*Update by User 1/ })).toBeVisible();
  expect(await listFeedPosts(member)).toMatchObject([
    { kind: 'update', text: 'The north gate is shut' },
  ]);
});

test('a missing community stops blocking the post once the audience changes', async ({
  server,
  openApp,
}) => {
  const author = await createUser(server);
  await Promise.all([createCommunity(author), createCommunity(author, { name: 'Abbey Yoga' })]);
  const page = await openApp({ user: author, path: '/posts/new' });
  await page.getByRole('textbox', { name: 'Your moment' }).fill('Just for friends');
  await page.getByRole('radio', { name: 'Community', exact: true }).click();
  await pressButton(page, 'Post');
  await expect(page.getByText('Choose a community')).toBeVisible();

  await page.getByRole('radio', { name: 'Connections' }).click();
  await pressButton(page, 'Post');

  await expect.poll(() => listFeedPosts(author)).toMatchObject([{ audience: 'connections' }]);
});

test('a moment shared from an event shows there until its author deletes it', async ({
  server,
  openApp,
}) => {
  const [host, author] = await createUsers(server, 2);
  const event = await createPublishedEvent(host);
  await joinInOrder(event, [author]);
  const page = await openApp({ user: author, path: `/events/${event.id}` });
  await pressButton(page, 'Share a moment');
  await page.getByRole('textbox', { name: 'Your moment' }).fill('Who else is coming?');
  await pressButton(page, 'Post');

  await pressButton(page, 'Post options');
  await answerDialog(page, 'Post options', 'Delete');
  await answerDialog(page, 'Delete this moment?', 'Delete');

  await expect(getVisibleText(page, 'No moments yet.')).toBeVisible();
  await expect.poll(() => listFeedPosts(author)).toEqual([]);
});

test("an activity's map is shared only after the author turns it on", async ({
  server,
  openApp,
}) => {
  const author = await createUser(server);
  const activity = await createRecordedActivity(
    author,
    buildFixes([
      [0, 0],
      [3000, 0],
    ]),
  );
  const page = await openApp({ user: author, path: `/activities/${activity.id}` });
  await pressButton(page, 'Share as a moment');
  const mapSwitch = page.getByRole('switch', { name: 'Show the map' });
  await expect(mapSwitch).not.toBeChecked();

  await mapSwitch.click();
  await expect(page.getByRole('button', { name: 'Open the route on a map' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Your moment' }).fill('Windy on the top');
  await pressButton(page, 'Post');

  await expect.poll(() => listFeedPosts(author)).toMatchObject([{ activity: { isPartial: true } }]);
});

test('a recording is shared from its Summary', async ({ server, openApp }) => {
  const author = await createUser(server);
  const page = await openTrack(openApp, author);
  await recordWalk(page);

  await pressButton(page, 'Save and share');
  await page.getByRole('textbox', { name: 'Your moment' }).fill('Lunchtime loop');
  await pressButton(page, 'Post');

  await expect
    .poll(() => listFeedPosts(author))
    .toMatchObject([{ activity: { type: 'walk', lines: [] } }]);
});

test('blocking from a post removes it from the feed', async ({ server, openApp }) => {
  const [author, reader] = await createUsers(server, 2);
  await connectUsers(author, reader);
  await createPost(author, { text: 'Buy my supplements' });
  const page = await openApp({ user: reader });

  await pressButton(page, 'Post options');
  await answerDialog(page, 'Post options', 'Block User 1');
  await answerDialog(page, 'Block User 1?', 'Block');

  await expect(page.getByText('Buy my supplements')).toBeHidden();
});
