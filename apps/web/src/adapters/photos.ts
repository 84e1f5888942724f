import {
  PICKED_PHOTO_QUALITY,
  type PhotoAdapter,
  type UnsentPhotoStore,
} from '@turnout/client/platform/photos.ts';
import { MAX_PHOTO_SIDE_PX } from '@turnout/domain/photos/photo.ts';
import { createStore, del, get, set } from 'idb-keyval';
import { chooseFiles } from './choose-files.ts';

const JPEG_MEDIA_TYPE = 'image/jpeg';

const store = createStore('turnout-unsent-photos', 'photos');
const objectUrlsByPhotoId = new Map<string, string>();

// Bytes rather than blobs, which Safari cannot store in a private window.
const unsentPhotos: UnsentPhotoStore = {
  async savePhoto(photoId, temporaryUri) {
    const response = await fetch(temporaryUri);
    await set(photoId, new Uint8Array(await response.arrayBuffer()), store);
  },
  readBytes: async (photoId) => (await get<Uint8Array<ArrayBuffer>>(photoId, store)) ?? null,
  async findUri(photoId) {
    const bytes = await unsentPhotos.readBytes(photoId);
    if (!bytes) return null;
    const objectUrl =
      objectUrlsByPhotoId.get(photoId) ??
      URL.createObjectURL(new Blob([bytes], { type: JPEG_MEDIA_TYPE }));
    objectUrlsByPhotoId.set(photoId, objectUrl);
    return objectUrl;
  },
  async deletePhoto(photoId) {
    await del(photoId, store);
    const objectUrl = objectUrlsByPhotoId.get(photoId);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlsByPhotoId.delete(photoId);
  },
};

export const photos: PhotoAdapter = {
  // A phone's browser offers the camera in its own file chooser.
  sources: ['library'],
  async pickPhoto() {
    const [file] = await chooseFiles({ accept: 'image/*' });
    return file ? URL.createObjectURL(await shrinkToJpeg(file)) : null;
  },
  unsentPhotos,
  // A page cannot clear the HTTP cache. Its entries are keyed by the token, which sign-out ends.
  clearCache: () => Promise.resolve(),
};

async function shrinkToJpeg(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file).catch((cause: unknown) => {
    throw new Error("That file couldn't be opened as a photo. Choose a JPEG, PNG or WebP image.", {
      cause,
    });
  });
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(scaleLength(bitmap.width), scaleLength(bitmap.height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error("This browser can't resize photos");

  // JPEG has no transparency, and an unpainted pixel would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: JPEG_MEDIA_TYPE, quality: PICKED_PHOTO_QUALITY });
}
