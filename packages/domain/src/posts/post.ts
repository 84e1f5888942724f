import { z } from 'zod';
import { sharedActivitySchema } from '../activities/activity.ts';
import { communitySummarySchema } from '../communities/community.ts';
import { eventViewSchema } from '../events/event.ts';
import { userSummarySchema } from '../users/user.ts';
import { idSchema } from '../validation/id.ts';
import { photoUrlSchema } from '../validation/photo-url.ts';
import { createTextSchema } from '../validation/text.ts';

const audienceSchema = z.enum(['community', 'connections', 'public'], 'Choose who can see this');
export type Audience = z.infer<typeof audienceSchema>;

/** An update is published by a host in a community's name. Every other post is a moment. */
const postKindSchema = z.enum(['moment', 'update']);
export type PostKind = z.infer<typeof postKindSchema>;

export const postFieldsSchema = z
  .object({
    text: createTextSchema({ label: 'A post', maxLength: 2000 }).default(''),
    photoUrl: photoUrlSchema.nullish(),
    audience: audienceSchema,
    kind: postKindSchema.default('moment'),
    communityId: idSchema.nullish(),
    eventId: idSchema.nullish(),
    activityId: idSchema.nullish(),
    /** Whether the linked activity shows the visible part of its route. */
    hasMap: z.boolean().default(false),
    /** Limits the linked activity to its event stretch, if it has one. */
    isEventStretch: z.boolean().default(false),
  })
  .refine(({ text, photoUrl, activityId }) => [text, photoUrl, activityId].some(Boolean), {
    path: ['text'],
    error: 'Write something or add a photo',
  })
  .refine(
    ({ communityId, audience, kind }) =>
      Boolean(communityId) || (audience !== 'community' && kind !== 'update'),
    { path: ['communityId'], error: 'Choose a community' },
  )
  .refine(({ kind, audience }) => kind !== 'update' || audience !== 'connections', {
    path: ['audience'],
    error: 'An update is for the community or for everyone',
  });
export type PostFields = z.infer<typeof postFieldsSchema>;

export const linkedEventSchema = eventViewSchema.pick({
  id: true,
  title: true,
  activity: true,
  status: true,
  startAt: true,
  endAt: true,
  timeZone: true,
  startOffsetMinutes: true,
  endOffsetMinutes: true,
});
export type LinkedEvent = z.infer<typeof linkedEventSchema>;

/** A post as one user sees it. A community or event that they may not see is null, as is its id. */
export const postViewSchema = z.object({
  id: z.string(),
  kind: postKindSchema,
  authorId: z.string(),
  author: userSummarySchema,
  text: z.string(),
  photoUrl: z.string().nullable(),
  audience: audienceSchema,
  communityId: z.string().nullable(),
  community: communitySummarySchema.nullable(),
  eventId: z.string().nullable(),
  event: linkedEventSchema.nullable(),
  activityId: z.string().nullable(),
  activity: sharedActivitySchema.nullable(),
  /** Both counts omit users behind a block. */
  cheerCount: z.number(),
  commentCount: z.number(),
  hasCheered: z.boolean(),
  createdAt: z.string(),
});
export type PostView = z.infer<typeof postViewSchema>;

/** Selects the posts that match every given field. */
export const postFilterSchema = z
  .object({ authorId: idSchema, communityId: idSchema, eventId: idSchema, kind: postKindSchema })
  .partial();
export type PostFilter = z.infer<typeof postFilterSchema>;
