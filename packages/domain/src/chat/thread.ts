import { z } from 'zod';
import { userSummarySchema } from '../users/user.ts';
import { activitySchema } from '../validation/choices.ts';
import { messageSchema } from './message.ts';

/** Counting stops here, and the app shows "99+". */
export const MAX_UNREAD_COUNT = 100;
export const DELETED_USER_NAME = 'Deleted user';

/** A thread as one member sees it. */
export const threadViewSchema = z.object({
  id: z.string(),
  kind: z.enum(['event', 'community', 'direct']),
  /** The id of the event or community. Null for a direct thread. */
  refId: z.string().nullable(),
  title: z.string(),
  event: z
    .object({ activity: activitySchema, startAt: z.string(), startOffsetMinutes: z.number() })
    .nullable(),
  /** The other user of a direct thread, until they delete their account. */
  peer: userSummarySchema.nullable(),
  canWrite: z.boolean(),
  /** Whether the reader may delete other people's messages. */
  canModerate: z.boolean(),
  isMuted: z.boolean(),
  /** The thread's counter. A read marker at this value covers every message. */
  lastSeq: z.number(),
  lastMessage: messageSchema.nullable(),
  unreadCount: z.number(),
});
export type ThreadView = z.infer<typeof threadViewSchema>;

export const unreadThreadSchema = threadViewSchema.pick({ id: true, lastSeq: true });
export type UnreadThread = z.infer<typeof unreadThreadSchema>;
