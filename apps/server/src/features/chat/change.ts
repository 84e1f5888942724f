import { ApiError } from '@turnout/domain/api/errors.ts';
import { sql } from 'kysely';
import { canModerateThread } from '../../access/threads.ts';
import type { SystemWriteContext, WriteContext } from '../../core/context.ts';
import { signalMessagesChanged } from '../../realtime/signals.ts';
import { deleteMessageNotification } from './direct-notifications.ts';
import { lockThreads } from './threads.ts';

interface MessageChanges {
  senderId?: null;
  text?: string;
  photoUrl?: null;
  isDeleted?: true;
}

/** A thread's hosts can delete any message, and an author their own even after leaving. */
export async function deleteMessageAsUser(
  ctx: WriteContext,
  threadId: string,
  messageId: string,
): Promise<void> {
  const message = await ctx.db
    .selectFrom('messages')
    .select('isDeleted')
    .where('id', '=', messageId)
    .where('threadId', '=', threadId)
    .where((eb) => eb('senderId', '=', ctx.userId).or(canModerateThread(ctx.userId, threadId)))
    .executeTakeFirstOrThrow(() => new ApiError('not-found', "This message isn't available"));
  if (!message.isDeleted) await deleteMessage(ctx, messageId);
}

/** Removes the content and keeps the row, so that devices which hold the message learn of it. */
export async function deleteMessage(ctx: SystemWriteContext, messageId: string): Promise<void> {
  await updateMessages(ctx, 'id', messageId, { text: '', photoUrl: null, isDeleted: true });
  await deleteMessageNotification(ctx, messageId);
}

/**
 * Applies `changes` to the messages whose `column` equals `value`. Each takes a new `changedSeq`,
 * which carries the change to open sockets and to the copies on devices.
 */
export async function updateMessages(
  ctx: SystemWriteContext,
  column: 'id' | 'senderId',
  value: string,
  changes: MessageChanges,
): Promise<void> {
  const threadRows = await ctx.db
    .selectFrom('messages')
    .select('threadId')
    .distinct()
    .where(column, '=', value)
    .execute();
  const threadIds = threadRows.map((row) => row.threadId);
  await lockThreads(ctx, threadIds);

  await sql`
    with renumbered as (
      update messages set changed_seq = target.changed_seq
      from (
        select
          messages.id,
          threads.last_seq + row_number() over (partition by threads.id order by seq) as changed_seq
        from messages join threads on threads.id = messages.thread_id
        where ${sql.ref(`messages.${column}`)} = ${value} and threads.id = any(${threadIds})
      ) as target
      where messages.id = target.id
      returning messages.thread_id, messages.changed_seq
    )
    update threads set last_seq = latest.changed_seq
    from (select thread_id, max(changed_seq) as changed_seq from renumbered group by 1) as latest
    where threads.id = latest.thread_id
  `.execute(ctx.db);
  await ctx.db.updateTable('messages').set(changes).where(column, '=', value).execute();
  signalMessagesChanged(ctx, threadIds);
}
