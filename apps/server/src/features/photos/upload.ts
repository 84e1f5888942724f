import { claimClientId } from '../../core/client-id.ts';
import type { ReadContext, WriteContext } from '../../core/context.ts';
import { consumeRateLimit, toNetworkKey, type RateLimit } from '../../core/rate-limit.ts';
import { runInTransaction } from '../../core/transaction.ts';
import type { EncodedPhoto } from './encode.ts';
import { getPhotoFileName } from './file-name.ts';
import { receivePhoto } from './receive.ts';
import { getNextCheckTime } from './sweep.ts';

const ACCOUNT_UPLOAD_LIMIT: RateLimit = {
  name: 'photo-uploads-by-account',
  label: 'photo uploads',
  maxCount: 200,
  window: { hours: 1 },
};

const NETWORK_UPLOAD_LIMIT: RateLimit = {
  name: 'photo-uploads-by-network',
  label: 'photo uploads from this network',
  maxCount: 3000,
  window: { hours: 1 },
};

interface Upload {
  photoId: string;
  chunks: AsyncIterable<Uint8Array>;
  ipAddress: string;
}

/** Repeating an upload keeps the first image, so a photo never changes once others have seen it. */
export async function uploadPhoto(
  ctx: ReadContext,
  { photoId, chunks, ipAddress }: Upload,
): Promise<void> {
  await consumeRateLimit(ctx, ACCOUNT_UPLOAD_LIMIT, ctx.userId);
  await consumeRateLimit(ctx, NETWORK_UPLOAD_LIMIT, toNetworkKey(ipAddress));
  const encodedPhotos = await receivePhoto(chunks);
  await runInTransaction(ctx, (writeCtx) => reservePhotoId(writeCtx, photoId));
  await runInTransaction(ctx, (writeCtx) => storeFiles(writeCtx, photoId, encodedPhotos));
}

async function reservePhotoId(ctx: WriteContext, id: string): Promise<void> {
  await claimClientId(ctx, { table: 'photos', ownerColumn: 'ownerId', id });
  const checkAt = getNextCheckTime(ctx);
  await ctx.db
    .insertInto('photos')
    .values({ id, ownerId: ctx.userId, checkAt })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ checkAt }))
    .execute();
}

/** The row lock keeps out a concurrent upload of the same id. A failed write rolls the flag back. */
async function storeFiles(
  ctx: WriteContext,
  photoId: string,
  encodedPhotos: EncodedPhoto[],
): Promise<void> {
  const newPhoto = await ctx.db
    .updateTable('photos')
    .set({ isStored: true })
    .where('id', '=', photoId)
    .where('isStored', '=', false)
    .returning('id')
    .executeTakeFirst();
  if (!newPhoto) return;
  for (const { size, bytes } of encodedPhotos) {
    await ctx.services.photos.writeFile(getPhotoFileName(photoId, size), bytes);
  }
}
