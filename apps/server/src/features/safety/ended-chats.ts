import type { EndedChat } from '@turnout/domain/safety/endpoints.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { canReadThread } from '../../access/threads.ts';
import type { ReadContext } from '../../core/context.ts';
import type { DB } from '../../db/tables.ts';

// A block or a removed connection hides a direct thread. Its messages must stay reportable, or a
// sender could prevent a report by ending the chat first.

const MAX_ENDED_CHAT_COUNT = 50;
const MAX_COPIED_MESSAGE_COUNT = 20;

interface ReceivedMessage {
  senderId: string | null;
  text: string;
  photoUrl: string | null;
  isDeleted: boolean;
}

/** Returns neither names nor content, since a block hides both. */
export async function listEndedChats(ctx: ReadContext): Promise<EndedChat[]> {
  const rows = await selectEndedChats(ctx)
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('messages')
          .select(['id', 'sentAt'])
          .whereRef('messages.threadId', '=', 'directParticipants.threadId')
          .whereRef('senderId', '=', 'directParticipants.peerId')
          .orderBy('seq', 'desc')
          .limit(1)
          .as('lastMessage'),
      (join) => join.onTrue(),
    )
    .select(['lastMessage.id', 'lastMessage.sentAt'])
    .orderBy('lastMessage.sentAt', 'desc')
    .limit(MAX_ENDED_CHAT_COUNT)
    .execute();
  return rows.map(({ id, sentAt }) => ({ lastMessageId: id, lastMessageAt: sentAt.toISOString() }));
}

/** The newest messages that the user received in the ended chat of `messageId`, oldest first. */
export async function listEndedChatMessages(
  ctx: ReadContext,
  messageId: string,
): Promise<ReceivedMessage[]> {
  const threadId = ctx.db.selectFrom('messages').select('threadId').where('id', '=', messageId);
  const messages = await selectEndedChats(ctx)
    .innerJoin('messages', 'messages.threadId', 'directParticipants.threadId')
    .select(['senderId', 'text', 'photoUrl', 'isDeleted'])
    .where('directParticipants.threadId', '=', threadId)
    .whereRef('senderId', '=', 'directParticipants.peerId')
    .orderBy('seq', 'desc')
    .limit(MAX_COPIED_MESSAGE_COUNT)
    .execute();
  return messages.reverse();
}

function selectEndedChats(ctx: ReadContext): SelectQueryBuilder<DB, 'directParticipants', object> {
  return ctx.db
    .selectFrom('directParticipants')
    .where('directParticipants.userId', '=', ctx.userId)
    .where((eb) => eb.not(canReadThread(ctx.userId, sql.ref('directParticipants.threadId'))));
}
