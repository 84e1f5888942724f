import { randomUUID } from 'node:crypto';
import { drawLandscape } from '../../dev/support/draw-landscape.ts';
import { test } from '../support/browser.ts';
import { createEventChat } from '../support/chat.ts';
import { pressButton } from '../support/page.ts';
import { choosePhoto, uploadPhoto } from '../support/photos.ts';
import { captureScreen } from './capture.ts';

test('photos', async ({ server, openApp }) => {
  const { ada, ben, threadId } = await createEventChat(server);
  const photoUrl = await uploadPhoto(ben, await drawLandscape({ width: 900, height: 1400 }));
  await ben.api.updateMe({ body: { photoUrl } });
  await ben.api.sendMessage({
    params: { id: threadId, messageId: randomUUID() },
    body: { photoUrl, text: 'We meet at the top of this path' },
  });
  const landscape = Buffer.from(await drawLandscape({ hueDeg: 60 }));

  const page = await openApp({ user: ada, path: `/chats/${threadId}` });
  await page.getByRole('button', { name: 'Photo from Ben' }).click();
  await page.getByRole('img', { name: 'Photo from Ben' }).waitFor();
  await captureScreen(page, 'photo-full-size');
  await page.getByRole('button', { name: 'Close' }).click();

  await choosePhoto(page, 'Add a photo', landscape);
  await page.getByRole('img', { name: 'Chosen photo' }).waitFor();
  await captureScreen(page, 'photo-in-composer');

  await page.route(/\/api\/photos\/[^?]+$/, (route) => route.abort());
  await pressButton(page, 'Send');
  await page.getByRole('button', { name: 'Discard' }).waitFor();
  await captureScreen(page, 'photo-upload-failed');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await page.goto('/profile/edit');
  await choosePhoto(page, 'Add a photo', landscape);
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
  await captureScreen(page, 'photo-profile');
});
