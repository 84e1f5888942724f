import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { toPhotoId } from '@turnout/domain/photos/photo.ts';
import sharp from 'sharp';

/** A sharp pipeline for a plain image, to encode in any format. */
export function createImage({ width = 64, height = 48, background = 'teal', channels = 3 } = {}) {
  return sharp({ create: { width, height, channels, background } });
}

/** As a phone held upright saves it: 400 × 200 with a red left half, which displays at the top. */
export async function createRotatedJpegWithGps() {
  const redHalf = await createImage({ width: 200, height: 200, background: 'red' })
    .png()
    .toBuffer();
  return createImage({ width: 400, height: 200, background: 'blue' })
    .composite([{ input: redHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 48/1 0/1' } })
    .jpeg()
    .toBuffer();
}

/** Returns the `photoUrl`. */
export async function uploadPhoto(user, bytes, id = randomUUID()) {
  const body = bytes ?? (await createImage().jpeg().toBuffer());
  const { photoUrl } = await user.api.uploadPhoto({ params: { id }, body });
  return photoUrl;
}

export function downloadPhoto(user, photoUrl, size) {
  return user.api.getPhoto({ params: { id: toPhotoId(photoUrl) }, query: { size } });
}

/** The names of a photo's files on the server's disk. */
export async function listPhotoFiles(server, photoUrl) {
  const filePaths = await readdir(server.environment.PHOTO_DIR, { recursive: true });
  return filePaths.filter((filePath) => filePath.includes(toPhotoId(photoUrl)));
}

/** Presses the button `buttonName` on a Playwright page, and answers the file chooser. */
export async function choosePhoto(page, buttonName, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
