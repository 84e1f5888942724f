import type { PhotoSize } from '@turnout/domain/photos/photo.ts';

export function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.jpg`;
}
