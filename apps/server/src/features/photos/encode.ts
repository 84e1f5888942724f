import { ApiError } from '@turnout/domain/api/errors.ts';
import {
  MAX_PHOTO_MEGAPIXELS,
  MAX_PHOTO_SIDE_PX,
  PHOTO_SIZES,
  type PhotoSize,
} from '@turnout/domain/photos/photo.ts';
import { Semaphore } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type ResizeOptions } from 'sharp';

/** sharp can also parse SVG and other document formats, which must never reach it. */
const ACCEPTED_FILE_TYPES = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];
const PIXELS_PER_MEGAPIXEL = 1_000_000;
const JPEG_QUALITY = 80;
/** Bounds memory, and leaves half of libuv's threads for files and token checks. */
const MAX_CONCURRENT_ENCODING_COUNT = 2;

const RESIZE_OPTIONS: Record<PhotoSize, ResizeOptions> = {
  full: { width: MAX_PHOTO_SIDE_PX, height: MAX_PHOTO_SIDE_PX, fit: 'inside' },
  thumbnail: { width: 800, height: 800, fit: 'inside' },
  avatar: { width: 240, height: 240, fit: 'cover' },
};

export interface EncodedPhoto {
  size: PhotoSize;
  bytes: Uint8Array;
}

const encodingSemaphore = new Semaphore(MAX_CONCURRENT_ENCODING_COUNT);

/** Returns an upright sRGB JPEG with no metadata for each size, or throws a refusal. */
export async function encodePhoto(upload: Uint8Array): Promise<EncodedPhoto[]> {
  await assertAcceptedFileType(upload);
  await encodingSemaphore.acquire();
  try {
    await assertWithinPixelLimit(upload);
    return await encodeSizes(upload);
  } finally {
    encodingSemaphore.release();
  }
}

async function encodeSizes(upload: Uint8Array): Promise<EncodedPhoto[]> {
  // The default `failOn` also refuses the harmless warnings that some phones' JPEGs raise.
  const { data: pixels, info } = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize({ ...RESIZE_OPTIONS.full, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDamagedPhotoError);

  const raw = { width: info.width, height: info.height, channels: info.channels };
  const encodedPhotos: EncodedPhoto[] = [];
  for (const size of PHOTO_SIZES) {
    const bytes = await sharp(pixels, { raw })
      .resize({ ...RESIZE_OPTIONS[size], withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    encodedPhotos.push({ size, bytes });
  }
  return encodedPhotos;
}

async function assertAcceptedFileType(upload: Uint8Array): Promise<void> {
  const fileType = await fileTypeFromBuffer(upload).catch(throwDamagedPhotoError);
  if (fileType?.ext === 'heic') {
    throw new ApiError(
      'unsupported-media-type',
      "HEIC photos can't be read here. Save the photo as a JPEG and try again.",
    );
  }
  if (!fileType || !ACCEPTED_FILE_TYPES.includes(fileType.ext)) {
    throw new ApiError(
      'unsupported-media-type',
      "That file isn't a photo. Choose a JPEG, PNG or WebP image.",
    );
  }
}

/** Reads only the header, so a small file that declares a huge image costs nothing. */
async function assertWithinPixelLimit(upload: Uint8Array): Promise<void> {
  const { width, height } = await sharp(upload, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(throwDamagedPhotoError);
  if (width * height > MAX_PHOTO_MEGAPIXELS * PIXELS_PER_MEGAPIXEL) {
    throw new ApiError(
      'too-large',
      `That photo is too large. The limit is ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
    );
  }
}

function throwDamagedPhotoError(): never {
  throw new ApiError('invalid-input', 'That photo is damaged or incomplete. Choose another one.');
}
