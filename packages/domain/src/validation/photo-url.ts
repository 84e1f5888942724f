import { z } from 'zod';
import { PHOTO_URL_PREFIX, toPhotoId } from '../photos/photo.ts';
import { idSchema } from './id.ts';

/** Checks the form only. The server also checks that the URL names the sender's own upload. */
export const photoUrlSchema = z
  .string()
  .toLowerCase()
  .refine(
    (url) => url.startsWith(PHOTO_URL_PREFIX) && idSchema.safeParse(toPhotoId(url)).success,
    `photoUrl must be ${PHOTO_URL_PREFIX}{id} of a photo that you uploaded`,
  );
