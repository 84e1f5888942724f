import { z } from 'zod';
import { userSummarySchema } from '../users/user.ts';
import { photoUrlSchema } from '../validation/photo-url.ts';
import { createTextSchema } from '../validation/text.ts';
import { MAX_MESSAGE_LENGTH } from './limits.ts';

export const messageContentSchema = z
  .object({
    text: createTextSchema({ label: 'A message', maxLength: MAX_MESSAGE_LENGTH }).default(''),
    photoUrl: photoUrlSchema.nullish(),
  })
  .refine(({ text, photoUrl }) => text !== '' || Boolean(photoUrl), {
    path: ['text'],
    error: 'Write a message or add a photo',
  });
export type MessageContent = z.infer<typeof messageContentSchema>;

/** The same for every reader, so that the server serialises it once. */
export const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  /** The message's position in its thread. It never changes. */
  seq: z.number(),
  /** The thread's counter at the message's last change: sending, deletion or anonymisation. */
  changedSeq: z.number(),
  kind: z.enum(['user', 'system']),
  /** `senderId` and `sender` are null for a system message, and once the account is deleted. */
  senderId: z.string().nullable(),
  sender: userSummarySchema.nullable(),
  text: z.string(),
  photoUrl: z.string().nullable(),
  isDeleted: z.boolean(),
  sentAt: z.string(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageChangesSchema = z.object({
  items: z.array(messageSchema),
  /** Pass these two back as `after` and `blocksHash`. */
  syncCursor: z.number(),
  blocksHash: z.string(),
  /** When set, `items` is the thread's newest page, and replaces the messages that the client holds. */
  snapshot: z.object({ hasOlder: z.boolean() }).nullable(),
});
export type MessageChanges = z.infer<typeof messageChangesSchema>;
