import { API_PREFIX } from '../api/protocol.ts';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 50;
/** The device and the server both shrink a photo until its longer side fits. */
export const MAX_PHOTO_SIDE_PX = 2048;

export const PHOTO_SIZES = ['full', 'thumbnail', 'avatar'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const PHOTO_URL_PREFIX = `${API_PREFIX}/photos/`;

export function toPhotoUrl(photoId: string): string {
  return PHOTO_URL_PREFIX + photoId;
}

export function toPhotoId(photoUrl: string): string {
  return photoUrl.slice(PHOTO_URL_PREFIX.length);
}
