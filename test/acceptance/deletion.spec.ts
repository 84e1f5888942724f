import { createManualActivity } from '../support/activities.ts';
import { expect, test } from '../support/browser.ts';
import { connectUsers } from '../support/people.ts';
import { createPost } from '../support/posts.ts';
import { readSecrets } from '../support/sign-in.ts';
import { createUsers } from '../support/users.ts';

test("check 12: a deleted account's posts and activities are gone for other users too", async ({
  server,
  openApp,
}) => {
  const [user, friend] = await createUsers(server, 2);
  await connectUsers(user, friend);
  const activity = await createManualActivity(user, { distanceM: 7300 });
  await createPost(user, { text: 'My last run here', activityId: activity.id });
  const friendPage = await openApp({ user: friend });
  const postText = friendPage.getByText('My last run here');
  const activityDistance = friendPage.getByText(/^7\.3/);
  await expect(postText).toBeVisible();
  await expect(activityDistance).toBeVisible();

  const page = await openApp({ user, path: '/settings' });
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(readSecrets(server, user.email).code);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome to Turnout' })).toBeVisible();

  await friendPage.reload();
  await expect(friendPage.getByText('No events nearby yet — host one')).toBeVisible();
  await expect(postText).toBeHidden();
  await expect(activityDistance).toBeHidden();
  expect(await server.db.selectFrom('activities').select('id').execute()).toEqual([]);
});
