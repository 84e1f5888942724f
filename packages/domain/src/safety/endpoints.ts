import { z } from 'zod';
import { emptyResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema } from '../api/page.ts';
import { userSummarySchema } from '../users/user.ts';
import { idParamsSchema, userIdParamsSchema } from '../validation/id.ts';
import { reportFieldsSchema } from './report.ts';

/** A block hides the photo too. */
const blockedUserSchema = userSummarySchema.omit({ photoUrl: true });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

/** One sender's messages in one thread, which the user can no longer read. */
const endedChatSchema = z.object({
  lastMessageId: z.string(),
  lastMessageAt: z.string(),
  isGroup: z.boolean(),
});
export type EndedChat = z.infer<typeof endedChatSchema>;

export const safetyEndpoints = {
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'List everyone whom I have blocked in one page, latest first',
    response: createPageSchema(blockedUserSchema),
  },
  blockUser: {
    method: 'PUT',
    path: '/blocks/{userId}',
    summary: 'Block a person',
    params: userIdParamsSchema,
    response: emptyResponseSchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/blocks/{userId}',
    summary: 'Lift my block of a person',
    params: userIdParamsSchema,
    response: emptyResponseSchema,
  },
  listEndedChats: {
    method: 'GET',
    path: '/ended-chats',
    summary:
      'List up to 50 chats with messages that I can no longer read but can report, latest first',
    response: createPageSchema(endedChatSchema),
  },
  createReport: {
    method: 'PUT',
    path: '/reports/{id}',
    summary: 'Report a post, comment, message, event, community or person to the operator',
    params: idParamsSchema,
    body: reportFieldsSchema,
    response: emptyResponseSchema,
  },
} satisfies EndpointGroup;
