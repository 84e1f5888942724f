import { expect, test } from '../support/browser.ts';
import { createCommunity, joinCommunity } from '../support/communities.ts';
import { createPublishedEvent } from '../support/events.ts';
import { copyText, joinAsNewcomer, WITH_CLIPBOARD } from '../support/links.ts';
import { answerDialog, pressButton } from '../support/page.ts';
import { createUser, createUsers } from '../support/users.ts';

const NEWCOMER = { email: 'asha@example.com', name: 'Asha Rao' };

test('an invite link lets a newcomer join, until the host turns it off', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const event = await createPublishedEvent(host, { visibility: 'invite' });
  const hostPage = await openApp({ user: host, path: `/events/${event.id}`, ...WITH_CLIPBOARD });
  await pressButton(hostPage, 'Share event');
  await pressButton(hostPage, 'Create invite link');
  const url = await copyText(hostPage, 'Copy link');

  const page = await openApp({ path: url });
  await page.getByRole('link', { name: 'Open invitation' }).click();
  await joinAsNewcomer(page, server, NEWCOMER);
  await expect(page.getByRole('button', { name: 'Leave Park run' })).toBeVisible();

  await pressButton(hostPage, 'Turn off link');
  await answerDialog(hostPage, 'Turn off this link?', 'Turn off');
  await expect(hostPage.getByRole('button', { name: 'Create invite link' })).toBeVisible();
  await page.goto(url);
  await expect(page.getByRole('heading', { name: "This link isn't available" })).toBeVisible();
});

test("a newcomer from a community's link starts in its area, and finishes onboarding later", async ({
  server,
  openApp,
}) => {
  const owner = await createUser(server);
  const community = await createCommunity(owner);
  const page = await openApp({ path: `/share/community/${community.id}` });
  await page.getByRole('link', { name: 'Join on Turnout' }).click();
  await joinAsNewcomer(page, server, NEWCOMER);
  await expect(page.getByText('2 members').first()).toBeVisible();

  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Near Headingley' })).toBeVisible();
  await pressButton(page, 'Finish set-up');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(NEWCOMER.name);
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Run' }).click();
  await pressButton(page, 'Continue');
  await expect(page.getByText('What brings you here?')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Use my home area');

  await expect(page.getByRole('heading', { name: 'Near Headingley' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Finish set-up' })).toBeHidden();
});

test("a member opens a members-only event's link, and is not joined by opening it", async ({
  server,
  openApp,
}) => {
  const [host, member] = await createUsers(server, 2);
  const community = await createCommunity(host);
  await joinCommunity(community, [member]);
  const event = await createPublishedEvent(host, {
    visibility: 'members',
    communityId: community.id,
  });

  const page = await openApp({ user: member, path: `/share/event/${event.id}` });
  await page.getByRole('link', { name: 'Open in Turnout' }).click();

  await expect(page.getByRole('button', { name: 'Join Park run' })).toBeVisible();
});
