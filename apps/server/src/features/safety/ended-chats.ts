import type { EndedChat } from '@turnout/domain/safety/endpoints.ts';
import { sql, type RawBuilder, type SelectQueryBuilder, type Selectable } from 'kysely';
import { canReadThread, canSeeMessage } from '../../access/threads.ts';
import type { ReadContext } from '../../core/context.ts';
import type { DB } from '../../db/tables.ts';

// A block hides a sender's messages, and a removed connection hides a direct thread. They must stay
// reportable, or a sender could prevent a report by ending the chat first.

const MAX_ENDED_CHAT_COUNT = 50;
const MAX_COPIED_MESSAGE_COUNT = 20;

const MESSAGE_COLUMNS = sql`
  messages.id, messages.thread_id, sender_id, seq, sent_at, text, photo_url, is_deleted
`;

type HiddenMessage = Omit<Selectable<DB['messages']>, 'kind' | 'changedSeq'> & { isGroup: boolean };
type CopiedMessage = Pick<HiddenMessage, 'senderId' | 'text' | 'photoUrl' | 'isDeleted'>;

/** One item for each sender and thread. It has neither names nor content, since a block hides both. */
export async function listEndedChats(ctx: ReadContext): Promise<EndedChat[]> {
  const lastMessages = selectHiddenMessages(ctx)
    .select(['id', 'sentAt', 'isGroup'])
    .distinctOn(['threadId', 'senderId'])
    .orderBy('threadId')
    .orderBy('senderId')
    .orderBy('seq', 'desc');
  const rows = await ctx.db
    .selectFrom(lastMessages.as('lastMessages'))
    .select(['id', 'sentAt', 'isGroup'])
    .orderBy('sentAt', 'desc')
    .limit(sql.lit(MAX_ENDED_CHAT_COUNT))
    .execute();
  return rows.map(({ id, sentAt, isGroup }) => ({
    lastMessageId: id,
    lastMessageAt: sentAt.toISOString(),
    isGroup,
  }));
}

/** `messageId` after its sender's preceding messages in the thread. Empty unless it is hidden. */
export async function listEndedChatMessages(
  ctx: ReadContext,
  messageId: string,
): Promise<CopiedMessage[]> {
  const lastMessage = await selectHiddenMessages(ctx)
    .select(['threadId', 'senderId', 'seq'])
    .where('id', '=', messageId)
    .executeTakeFirst();
  if (!lastMessage) return [];
  const messages = await selectHiddenMessages(ctx)
    .select(['senderId', 'text', 'photoUrl', 'isDeleted'])
    .where('threadId', '=', lastMessage.threadId)
    .where('senderId', '=', lastMessage.senderId)
    .where('seq', '<=', lastMessage.seq)
    .orderBy('seq', 'desc')
    .limit(MAX_COPIED_MESSAGE_COUNT)
    .execute();
  return messages.reverse();
}

/** The messages that the user received and can no longer read. */
function selectHiddenMessages({
  db,
  userId,
}: ReadContext): SelectQueryBuilder<DB & { hidden: HiddenMessage }, 'hidden', object> {
  const messages = sql<HiddenMessage>`(
    ${selectHiddenDirectMessages(userId)} union all ${selectHiddenGroupMessages(userId)}
  )`;
  return db.selectFrom(messages.as('hidden'));
}

function selectHiddenDirectMessages(userId: string): RawBuilder<HiddenMessage> {
  // A plain `not` would become a join, which tests each message instead of each thread.
  const isHidden = sql`${canReadThread(userId, sql.ref('recipient.threadId'), 'direct')} is false`;
  return sql`
    select ${MESSAGE_COLUMNS}, false as is_group
    from direct_participants as recipient
    join messages on messages.thread_id = recipient.thread_id and messages.sender_id = recipient.peer_id
    where recipient.user_id = ${userId} and ${isHidden}
  `;
}

/** Omits what was sent after the block, which the user never received. */
function selectHiddenGroupMessages(userId: string): RawBuilder<HiddenMessage> {
  // This subquery and the array have PostgreSQL check rights once for each chat, not for each message.
  const hiddenChats = sql`(
    select thread_id, sender_id
    from (select distinct thread_id, sender_id from blocked_messages offset 0) as messages
    where not ${canSeeMessage(userId, sql.ref('messages.threadId'))}
  )`;
  return sql`(
    with blocked_messages as (
      select ${MESSAGE_COLUMNS}
      from (
        select
          case when blocker_id = ${userId} then blocked_id else blocker_id end as peer_id,
          min(created_at) as created_at
        from blocks
        where ${userId} in (blocker_id, blocked_id)
        group by peer_id
      ) as block
      join messages on messages.sender_id = block.peer_id and messages.sent_at <= block.created_at
    )
    select ${MESSAGE_COLUMNS}, true as is_group
    from blocked_messages as messages
    where ((thread_id, sender_id) in ${hiddenChats}) is true
      and messages.thread_id = any(array(
        select id from threads
        where id = any(array(select distinct thread_id from blocked_messages))
          and kind <> 'direct'
          and (${canReadThread(userId, sql.ref('threads.id'))} or ${isFormerThreadMember(userId)})
      ))
  )`;
}

/** Reads the row named `threads`. A host can put the user out of a thread as well as block them. */
function isFormerThreadMember(userId: string): RawBuilder<boolean> {
  return sql`exists (
    select from events join registrations on registrations.event_id = events.id
    where events.thread_id = threads.id
      and registrations.user_id = ${userId}
      and registrations.status in ('left', 'removed')
    union all
    select from communities join non_members on non_members.community_id = communities.id
    where communities.thread_id = threads.id
      and non_members.user_id = ${userId}
      and non_members.standing = 'banned'
  )`;
}
