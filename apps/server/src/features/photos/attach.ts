import { createFieldError, type ApiError } from '@turnout/domain/api/errors.ts';
import { compact } from 'es-toolkit';
import type { SystemWriteContext, WriteContext } from '../../core/context.ts';
import { isAnyOf } from '../../db/expressions.ts';

type OptionalPhotoUrl = string | null | undefined;

/** Call it before storing a `photoUrl`. Throws unless it is absent or names the user's own upload. */
export async function assertOwnPhoto(ctx: WriteContext, photoUrl: OptionalPhotoUrl): Promise<void> {
  const refusals = await findPhotoRefusals(ctx, [{ senderId: ctx.userId, photoUrl }]);
  const [refusal] = refusals.values();
  if (refusal) throw refusal;
}

/**
 * `assertOwnPhoto` for a batch: returns the refusals, by request. The photos stay locked against
 * the sweep until commit. Another user's photo is refused exactly as a missing one is.
 */
export async function findPhotoRefusals<
  Request extends { senderId: string; photoUrl?: OptionalPhotoUrl },
>(ctx: SystemWriteContext, requests: Request[]): Promise<Map<Request, ApiError>> {
  const photoUrls = compact(requests.map((request) => request.photoUrl));
  if (photoUrls.length === 0) return new Map();

  const photos = await ctx.db
    .selectFrom('photos')
    .select(['url', 'ownerId'])
    .where(isAnyOf('url', photoUrls))
    .where('isStored', '=', true)
    .forKeyShare()
    .execute();
  const ownerIdsByUrl = new Map(photos.map((photo) => [photo.url, photo.ownerId]));
  const refusedRequests = requests.filter(
    ({ photoUrl, senderId }) => photoUrl && ownerIdsByUrl.get(photoUrl) !== senderId,
  );
  return new Map(refusedRequests.map((request) => [request, createNotUploadedError()]));
}

function createNotUploadedError(): ApiError {
  return createFieldError('photoUrl', "You haven't uploaded this photo", 'photo-not-uploaded');
}
