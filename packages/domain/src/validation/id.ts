import { z } from 'zod';

/** Lower-cased, so that ids compare equal to the ones that PostgreSQL returns. */
export const idSchema = z.guid('This is not a valid id').toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });
export const userIdParamsSchema = z.object({ userId: idSchema });
