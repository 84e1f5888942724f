import { expect, test } from '../support/browser.ts';
import { createCommunity, joinCommunity } from '../support/communities.ts';
import { goOffline } from '../support/offline.ts';
import { answerDialog, getVisibleText, pressButton } from '../support/page.ts';
import { createPost } from '../support/posts.ts';
import { createUsers } from '../support/users.ts';

test('a cheer and a comment made offline reach the author, who can delete the comment', async ({
  server,
  openApp,
}) => {
  const [reader, author] = await createUsers(server, 2);
  const community = await createCommunity(author);
  await joinCommunity(community, [reader]);
  await createPost(author, { communityId: community.id });
  const page = await openApp({ user: reader });
  await expect(page.getByText('What a morning')).toBeVisible();

  await goOffline(page);
  await pressButton(page, 'Cheer');
  await pressButton(page, 'Comment');
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('Great pace');
  await pressButton(page, 'Send');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Waiting to send')).toBeHidden();

  const authorPage = await openApp({ user: author, path: '/notifications' });
  await authorPage.getByRole('button', { name: 'User 1 commented on your moment' }).click();
  await expect(authorPage.getByRole('button', { name: 'Cheer · 1' })).toBeVisible();
  await expect(authorPage.getByText('Great pace')).toBeVisible();
  await pressButton(authorPage, 'Comment options');
  await answerDialog(authorPage, 'Comment options', 'Delete');
  await answerDialog(authorPage, 'Delete this comment?', 'Delete');
  await expect(authorPage.getByText('No comments yet')).toBeVisible();
});
