import { z } from 'zod';
import { placeSchema } from '../places/place.ts';
import { activitySchema } from '../validation/choices.ts';
import { idSchema } from '../validation/id.ts';

const targetKindSchema = z.enum(['event', 'community']);

export const publicLinkSchema = z.object({ kind: targetKindSchema, id: idSchema });
export type PublicLink = z.infer<typeof publicLinkSchema>;

/** The `id` of an invite link is its secret token. */
export const shareLinkSchema = publicLinkSchema.extend({
  kind: z.enum([...targetKindSchema.options, 'invite']),
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

/** The event or community that a link opens. It names no user. */
export const linkTargetSchema = z.object({
  kind: targetKindSchema,
  id: z.string(),
  title: z.string(),
  activity: activitySchema,
  /** When and where, in one line. */
  summary: z.string(),
  canJoin: z.boolean(),
  /** The home area of a user who signs up through the link. */
  area: placeSchema,
});
export type LinkTarget = z.infer<typeof linkTargetSchema>;

/** The server renders this path, unless the phone app claims it. */
export function getSharePath({ kind, id }: ShareLink): string {
  return `/share/${kind}/${id}`;
}

/** The app's own path for the link. The server-rendered page leads to it. */
export function getJoinPath({ kind, id }: ShareLink): string {
  return `/join/${kind}/${id}`;
}
