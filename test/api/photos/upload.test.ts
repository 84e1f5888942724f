import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { MAX_PHOTO_BYTES, PHOTO_SIZES, toPhotoUrl } from '@turnout/domain/photos/photo.ts';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import {
  createImage,
  createRotatedJpegWithGps,
  downloadPhoto,
  uploadPhoto,
} from '../../support/photos.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const user = await createUser(server);

async function uploadAndDownload(bytes, size) {
  return sharp(await downloadPhoto(user, await uploadPhoto(user, bytes), size));
}

/** Rounds each channel to 0 or 1, which hides JPEG and colour profile error. */
async function readRoundedColor(image, left, top) {
  const pixel = await image.extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

function putRawBody(body, headers = {}) {
  return fetch(server.url + toPhotoUrl(randomUUID()), {
    method: 'PUT',
    headers: { authorization: `Bearer ${user.token}`, ...headers },
    body,
    duplex: 'half',
  });
}

test('a JPEG with orientation 6 is served upright', async () => {
  const image = await uploadAndDownload(await createRotatedJpegWithGps());

  expect(await image.metadata()).toMatchObject({ width: 200, height: 400 });
  expect(await readRoundedColor(image, 190, 10)).toEqual([1, 0, 0]);
});

test.each(PHOTO_SIZES)('the %s size of a JPEG with GPS tags has no metadata', async (size) => {
  const original = await createRotatedJpegWithGps();
  const { exif, xmp, iptc, icc, orientation } = await (
    await uploadAndDownload(original, size)
  ).metadata();

  expect((await sharp(original).metadata()).exif).toBeDefined();
  expect({ exif, xmp, iptc, icc, orientation }).toEqual({});
});

test('a large photo is shrunk to each size', async () => {
  const photoUrl = await uploadPhoto(
    user,
    await createImage({ width: 2400, height: 1200 }).jpeg().toBuffer(),
  );
  const readMetadata = async (size) => sharp(await downloadPhoto(user, photoUrl, size)).metadata();

  expect(await readMetadata('full')).toMatchObject({ width: 2048, height: 1024 });
  expect(await readMetadata('thumbnail')).toMatchObject({ width: 800, height: 400 });
  expect(await readMetadata('avatar')).toMatchObject({ width: 240, height: 240 });
});

const createRedImage = () => createImage({ background: 'red' });
const createTransparentImage = () => createImage({ channels: 4, background: 'transparent' });

test.each([
  ['PNG', createRedImage().png(), [1, 0, 0]],
  ['16-bit PNG', createRedImage().toColourspace('rgb16').png(), [1, 0, 0]],
  ['WebP', createRedImage().webp(), [1, 0, 0]],
  ['GIF', createRedImage().gif(), [1, 0, 0]],
  ['AVIF', createRedImage().avif(), [1, 0, 0]],
  ['CMYK JPEG', createRedImage().toColourspace('cmyk').jpeg(), [1, 0, 0]],
  ['greyscale JPEG', createImage({ background: 'black' }).toColourspace('b-w').jpeg(), [0, 0, 0]],
  ['transparent PNG', createTransparentImage().png(), [1, 1, 1]],
])('a %s becomes a JPEG of the expected colour', async (_name, original, expectedColor) => {
  const image = await uploadAndDownload(await original.toBuffer());

  expect(await image.metadata()).toMatchObject({ format: 'jpeg', space: 'srgb' });
  expect(await readRoundedColor(image, 10, 10)).toEqual(expectedColor);
});

const jpeg = await createImage({ width: 800, height: 600 }).jpeg().toBuffer();
const png = await createImage({ width: 800, height: 600 }).png().toBuffer();
const cutInHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

/** Rewrites the dimensions in the baseline frame header, and leaves the pixel data as it is. */
function declareDimensions(jpegBytes, width, height) {
  const bytes = Buffer.from(jpegBytes);
  const headerOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(height, headerOffset + 5);
  bytes.writeUInt16BE(width, headerOffset + 7);
  return bytes;
}

test.each([
  ['text', Buffer.from('not an image'), "isn't a photo"],
  ['an empty file', Buffer.alloc(0), "isn't a photo"],
  [
    'SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    "isn't a photo",
  ],
  ['a HEIC header', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'Save the photo as a JPEG'],
  ['a cut-off JPEG', cutInHalf(jpeg), 'damaged or incomplete'],
  ['a cut-off PNG', cutInHalf(png), 'damaged or incomplete'],
  ['an image of 51 megapixels', declareDimensions(jpeg, 8500, 6000), 'The limit is 50 megapixels'],
  ['a file over 15 MB', Buffer.alloc(MAX_PHOTO_BYTES + 1), 'The limit is 15 MB'],
])('%s is refused with the reason', async (_name, bytes, expectedMessage) => {
  await expect(uploadPhoto(user, bytes)).rejects.toThrow(expectedMessage);
});

test('an oversized body with no declared length is refused', async () => {
  const response = await putRawBody(Readable.from([Buffer.alloc(MAX_PHOTO_BYTES), jpeg]));

  expect(await response.json()).toMatchObject({ code: 'too-large' });
});

test.each([{}, { 'content-type': 'image/png' }, { 'content-type': 'application/json' }])(
  'a JPEG is accepted with the headers %j',
  async (headers) => {
    expect((await putRawBody(jpeg, headers)).status).toBe(200);
  },
);

test('repeating an upload keeps the first image', async () => {
  const id = randomUUID();
  const photoUrl = await uploadPhoto(user, jpeg, id);
  await uploadPhoto(user, await createImage({ width: 10 }).png().toBuffer(), id);

  expect(await sharp(await downloadPhoto(user, photoUrl)).metadata()).toMatchObject({ width: 800 });
});

test("another user's photo id is refused", async () => {
  const id = randomUUID();
  await uploadPhoto(user, jpeg, id);

  await expect(uploadPhoto(await createUser(server), jpeg, id)).rejects.toMatchObject({
    code: 'id-taken',
  });
});

test('an upload that could not be written cannot be attached until it is repeated', async () => {
  const id = randomUUID();
  const attachPhoto = () => user.api.updateMe({ body: { photoUrl: toPhotoUrl(id) } });
  // A file in place of the subdirectory makes the write fail even for root.
  const shardPath = path.join(server.environment.PHOTO_DIR, id.slice(0, 2));
  await rm(shardPath, { recursive: true, force: true });
  await writeFile(shardPath, '');
  await expect(uploadPhoto(user, jpeg, id)).rejects.toMatchObject({ code: 'internal' });
  await expect(attachPhoto()).rejects.toMatchObject({ code: 'photo-not-uploaded' });

  await rm(shardPath);
  await uploadPhoto(user, jpeg, id);

  expect(await attachPhoto()).toMatchObject({ photoUrl: toPhotoUrl(id) });
});

test('the 201st upload in an hour is refused', async () => {
  const uploader = await createUser(server);
  await uploadPhoto(uploader);
  await server.db
    .updateTable('rateLimitCounters')
    .set({ usedCount: 200 })
    .where('key', '=', uploader.id)
    .execute();

  await expect(uploadPhoto(uploader)).rejects.toThrow('The limit is 200 in 1 hour');
});
