import { expect, test } from '../support/browser.ts';
import { createEventChat, listAllMessages } from '../support/chat.ts';
import { blockSockets, restartApp } from '../support/offline.ts';
import { pressButton } from '../support/page.ts';
import { choosePhoto, createImage, createRotatedJpegWithGps } from '../support/photos.ts';

async function sendPhoto(page, bytes) {
  await choosePhoto(page, 'Add a photo', bytes);
  await pressButton(page, 'Send');
}

test('a second member opens a sent photo upright at full size', async ({ server, openApp }) => {
  const { ada, ben, threadId } = await createEventChat(server);
  const path = `/chats/${threadId}`;
  await sendPhoto(await openApp({ user: ada, path }), await createRotatedJpegWithGps());

  const page = await openApp({ user: ben, path });
  await page.getByRole('button', { name: 'Photo from Ada' }).click();

  const image = page.getByRole('dialog').getByRole('img', { name: 'Photo from Ada' });
  await expect(image).toHaveJSProperty('naturalHeight', 400);
});

test('a photo queued offline is still shown after a reload, and is then sent', async ({
  server,
  openApp,
}) => {
  const { ada, ben, threadId } = await createEventChat(server);
  const page = await openApp({ user: ada, path: `/chats/${threadId}`, beforeLoad: blockSockets });
  await page.getByRole('button', { name: 'Add a photo' }).waitFor();
  await page.route('**/api/**', (route) => route.abort());
  await sendPhoto(page, await createImage({ width: 3000, height: 1000 }).png().toBuffer());
  await page.getByText('sending', { exact: true }).waitFor();

  await restartApp(page);
  const image = page.getByRole('button', { name: 'Your photo' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 2048);
  await page.unrouteAll();

  await expect
    .poll(() => listAllMessages(ben, threadId))
    .toMatchObject([{ photoUrl: expect.any(String) }]);
});

test('a failed upload offers Retry', async ({ server, openApp }) => {
  const { ada, ben, threadId } = await createEventChat(server);
  const page = await openApp({ user: ada, path: `/chats/${threadId}` });
  await page.route('**/api/photos/*', (route) => route.abort());
  await sendPhoto(page, await createImage().jpeg().toBuffer());
  await page.getByRole('button', { name: 'Discard' }).waitFor();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect.poll(() => listAllMessages(ben, threadId)).toHaveLength(1);
});

test('a file that is no image is refused with the reason', async ({ server, openApp }) => {
  const { ada } = await createEventChat(server);
  const page = await openApp({ user: ada, path: '/profile/edit' });

  await choosePhoto(page, 'Add a photo', Buffer.from('not an image'));

  await expect(page.getByText("That file couldn't be opened as a photo")).toBeVisible();
});

test("a profile photo is shown in another user's attendee list", async ({ server, openApp }) => {
  const { ada, ben, event } = await createEventChat(server);
  const editorPage = await openApp({ user: ada, path: '/profile/edit' });
  await choosePhoto(
    editorPage,
    'Add a photo',
    await createImage({ width: 600, height: 400 }).webp().toBuffer(),
  );
  await expect.poll(async () => (await ada.api.getMe()).photoUrl).not.toBeNull();

  const page = await openApp({ user: ben, path: `/events/${event.id}/attendees` });

  // An avatar is decorative, so it has no role.
  await expect(page.locator('img:visible')).toHaveJSProperty('naturalWidth', 240);
});
