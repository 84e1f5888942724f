import { z } from 'zod';

/** Lower-cased, so that ids compare equal to the ones that PostgreSQL returns. */
export const idSchema = z.guid('This is not a valid id').toLowerCase();

/** Users read this message when they open a truncated link. */
const pathIdSchema = z.guid('This link is incomplete or mistyped').toLowerCase();

export const idParamsSchema = z.object({ id: pathIdSchema });
export const userIdParamsSchema = z.object({ userId: pathIdSchema });
