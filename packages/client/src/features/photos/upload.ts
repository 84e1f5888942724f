import { hasErrorCode, NetworkError } from '@turnout/domain/api/errors.ts';
import { toPhotoId, toPhotoUrl } from '@turnout/domain/photos/photo.ts';
import type { Command } from '../../core/outbox/command.ts';
import type { SessionServices } from '../../core/session/services.ts';

/** Enough for a 1 MB photo at 50 kbit/s. */
const UPLOAD_TIMEOUT_MS = 180_000;

/**
 * Copies a picked photo to durable storage, and returns the `photoUrl` that it will have. Pass that
 * straight to a `addPhotoUpload` command, whose entry then owns the copy.
 */
export async function saveUnsentPhoto(
  { platform, createId }: SessionServices,
  pickedUri: string,
): Promise<string> {
  const photoId = createId();
  try {
    await platform.photos.unsentPhotos.savePhoto(photoId, pickedUri);
  } catch (cause) {
    throw new Error("This photo couldn't be saved on your device. Free some space and try again.", {
      cause,
    });
  }
  return toPhotoUrl(photoId);
}

/**
 * Makes `command` upload its payload's photo when the server reports that it lacks it. The device
 * keeps the file until the change itself is accepted, so it does not matter whether an earlier
 * upload failed, succeeded without a response, or was swept while the device was offline.
 */
export function addPhotoUpload<Payload extends { photoUrl?: string | null }>(
  command: Command<Payload>,
): Command<Payload> {
  return {
    ...command,
    isUpload: ({ photoUrl }) => Boolean(photoUrl),
    async send(ctx, payload) {
      try {
        await command.send(ctx, payload);
      } catch (error) {
        if (!payload.photoUrl || !hasErrorCode(error, 'photo-not-uploaded')) throw error;
        const photoId = toPhotoId(payload.photoUrl);
        const { unsentPhotos } = ctx.session.platform.photos;
        const bytes = await unsentPhotos.readBytes(photoId);
        if (!bytes) throw error;
        await uploadPhoto(ctx.session, photoId, bytes);
        const wasDiscarded = (await unsentPhotos.findUri(photoId)) === null;
        if (!wasDiscarded) await command.send(ctx, payload);
      }
    },
    async cleanUp(session, payload) {
      await command.cleanUp?.(session, payload);
      if (!payload.photoUrl) return;
      await session.platform.photos.unsentPhotos.deletePhoto(toPhotoId(payload.photoUrl));
    },
  };
}

async function uploadPhoto(
  { api }: SessionServices,
  photoId: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  try {
    await api.uploadPhoto(
      { params: { id: photoId }, body: bytes },
      { timeoutMs: UPLOAD_TIMEOUT_MS },
    );
  } catch (cause) {
    if (!(cause instanceof NetworkError)) throw cause;
    // The outbox repeats a `NetworkError` without limit. The server has only just responded, so this
    // counts as a failed upload instead, and ends in Retry before it uses up a data allowance.
    throw new Error(`Upload of photo ${photoId} failed: ${cause.reason}`, { cause });
  }
}
