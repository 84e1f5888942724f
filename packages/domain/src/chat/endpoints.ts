import { z } from 'zod';
import { emptyResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { idParamsSchema, idSchema } from '../validation/id.ts';
import { messageChangesSchema, messageContentSchema, messageSchema } from './message.ts';
import { threadViewSchema, unreadThreadSchema } from './thread.ts';

const seqSchema = z.int32().nonnegative();
const seqParameterSchema = z.coerce.number<number | string>().pipe(seqSchema);
const messageParamsSchema = idParamsSchema.extend({ messageId: idSchema });

export const chatEndpoints = {
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: 'List my threads, most recently active first',
    query: pageQuerySchema,
    response: createPageSchema(threadViewSchema),
  },
  listUnreadThreads: {
    method: 'GET',
    path: '/threads/unread',
    summary: 'List up to 100 of my threads that have unread messages',
    response: createPageSchema(unreadThreadSchema),
  },
  getThread: {
    method: 'GET',
    path: '/threads/{id}',
    summary: 'Get a thread',
    params: idParamsSchema,
    response: threadViewSchema,
  },
  openDirectThread: {
    method: 'PUT',
    path: '/direct-threads/{userId}',
    summary: 'Get or create my thread with a connection, or with the host of an upcoming event',
    params: z.object({ userId: idSchema }),
    response: threadViewSchema,
  },
  markThreadRead: {
    method: 'PUT',
    path: '/threads/{id}/read',
    summary: 'Mark the messages up to `throughSeq` as read',
    params: idParamsSchema,
    body: z.object({ throughSeq: seqSchema }),
    response: emptyResponseSchema,
  },
  setThreadMuted: {
    method: 'PUT',
    path: '/threads/{id}/mute',
    summary: 'Mute or unmute a thread. A muted thread is not among my unread threads',
    params: idParamsSchema,
    body: z.object({ isMuted: z.boolean() }),
    response: threadViewSchema,
  },
  listMessages: {
    method: 'GET',
    path: '/threads/{id}/messages',
    summary: 'List the messages whose `seq` is below `cursor`, newest first',
    params: idParamsSchema,
    query: z.object({ cursor: seqParameterSchema.optional() }),
    response: createPageSchema(messageSchema),
  },
  listMessageChanges: {
    method: 'GET',
    path: '/threads/{id}/changes',
    summary: 'List the messages that were sent or changed since the sync cursor `after`',
    params: idParamsSchema,
    query: z.object({
      after: seqParameterSchema.optional(),
      blocksHash: z.string().max(100).optional(),
    }),
    response: messageChangesSchema,
  },
  sendMessage: {
    method: 'PUT',
    path: '/threads/{id}/messages/{messageId}',
    summary: 'Send a message',
    params: messageParamsSchema,
    body: messageContentSchema,
    response: messageSchema,
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/threads/{id}/messages/{messageId}',
    summary: 'Delete the content of my message',
    params: messageParamsSchema,
    response: messageSchema,
  },
} satisfies EndpointGroup;
