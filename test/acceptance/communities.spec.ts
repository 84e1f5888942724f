import { expect, test } from '../support/browser.ts';
import { createCommunity, joinCommunity } from '../support/communities.ts';
import { goOffline } from '../support/offline.ts';
import { answerDialog, getVisibleText, pressButton } from '../support/page.ts';
import { choosePlace } from '../support/places.ts';
import { createUser, createUsers } from '../support/users.ts';

test('a host starts a community, renames it and publishes an event in its name', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(server), path: '/profile' });
  await pressButton(page, 'My communities');
  await pressButton(page, 'Start a community');
  await page.getByRole('textbox', { name: 'Name' }).fill('Lake Runners');
  await page.getByRole('checkbox', { name: 'Run', exact: true }).click();
  await choosePlace(page, 'Area', 'Roundhay Park');
  await pressButton(page, 'Create community');

  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Lakeside Runners');
  await pressButton(page, 'Save changes');

  await pressButton(page, 'New event');
  // The place starts as the community's.
  await page.getByRole('textbox', { name: 'Title' }).fill('Two laps');
  await pressButton(page, 'Publish');
  await page.getByRole('button', { name: 'Lakeside Runners Community' }).click();

  await expect(page.getByRole('heading', { name: 'Lakeside Runners' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join Two laps' })).toBeVisible();
});

test('a newcomer finds a community by name, joins it and opens its chat', async ({
  server,
  openApp,
}) => {
  const owner = await createUser(server);
  await createCommunity(owner, { name: 'Moor Runners' });
  await createCommunity(owner, { name: 'Abbey Yoga', activities: ['yoga'] });
  const page = await openApp({ user: await createUser(server), path: '/explore' });

  await pressButton(page, 'Communities');
  await expect(page.getByRole('button', { name: 'Join Moor Runners' })).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search communities' }).fill('abb');
  await expect(page.getByRole('button', { name: 'Join Moor Runners' })).toBeHidden();
  await pressButton(page, 'Join Abbey Yoga');
  await expect(getVisibleText(page, '2 members')).toBeVisible();
  await page.getByRole('button', { name: 'Abbey Yoga' }).click();
  await pressButton(page, 'Open chat');

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('a member opens a community from its pin and leaves while offline', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  await joinCommunity(await createCommunity(await createUser(server)), [user]);
  const page = await openApp({ user, path: '/explore' });
  await pressButton(page, 'Moor Runners, community');
  await expect(getVisibleText(page, '2 members')).toBeVisible();

  await goOffline(page);
  await pressButton(page, 'Leave Moor Runners');
  await answerDialog(page, 'Leave this community?', 'Leave');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, '1 member')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open chat' })).toBeHidden();
});

test('a list that another screen covers fetches no further page', async ({ server, openApp }) => {
  const [owner, ...members] = await createUsers(server, 21);
  const community = await createCommunity(owner);
  await joinCommunity(community, members);
  const page = await openApp({ user: owner, path: `/communities/${community.id}/members` });
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.getByRole('button', { name: /Owner/ }).click();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();

  expect(requestUrls.filter((url) => url.includes('/members?cursor='))).toEqual([]);
});
