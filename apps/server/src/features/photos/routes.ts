import { contract } from '@turnout/domain/api/contract.ts';
import { ApiError } from '@turnout/domain/api/errors.ts';
import { toPhotoUrl, type PhotoSize } from '@turnout/domain/photos/photo.ts';
import { canSeePhoto } from '../../access/photos.ts';
import type { ReadContext } from '../../core/context.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { getPhotoFileName } from './file-name.ts';
import { uploadPhoto } from './upload.ts';

/** A photo never changes. `Vary` keeps a browser from showing it to the next user who signs in. */
const CACHE_HEADERS = {
  'cache-control': 'private, max-age=31536000, immutable',
  vary: 'Authorization',
};

export const photoRoutes: Route[] = [
  defineRoute(contract.uploadPhoto, async (ctx, { params, body, ipAddress }) => {
    await uploadPhoto(ctx, { photoId: params.id, chunks: body, ipAddress });
    return { photoUrl: toPhotoUrl(params.id) };
  }),
  {
    ...defineRoute(contract.getPhoto, (ctx, { params, query }) =>
      readPhoto(ctx, params.id, query.size),
    ),
    responseHeaders: CACHE_HEADERS,
  },
];

async function readPhoto(ctx: ReadContext, photoId: string, size: PhotoSize): Promise<Uint8Array> {
  await ctx.db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', photoId)
    .where(canSeePhoto(ctx.userId))
    .executeTakeFirstOrThrow(() => new ApiError('not-found', "This photo isn't available"));
  return ctx.services.photos.readFile(getPhotoFileName(photoId, size));
}
