import { MAX_UNREAD_COUNT, type UnreadThread } from '@turnout/domain/chat/thread.ts';
import { sql, type RawBuilder } from 'kysely';
import { canReadThread } from '../../access/threads.ts';
import { isNotBlocked, type UserIdOperand } from '../../access/users.ts';
import type { ReadContext, WriteContext } from '../../core/context.ts';
import { signalUsers } from '../../realtime/signals.ts';
import { isThreadMuted } from './mutes.ts';
import { deleteReadNotification } from './direct-notifications.ts';
import { selectOwnThreads } from './own-threads.ts';

/** Bounds the scan where most messages after the read marker are the user's own or hidden. */
const MAX_SCANNED_MESSAGE_COUNT = 1000;

/** Counts up to `maxCount` of the unread messages in the row named `threads`. */
export function countUnreadMessages(userId: UserIdOperand, maxCount: number): RawBuilder<number> {
  // Given a constant limit above the average thread's length, the planner reads and sorts the whole
  // thread. A subquery hides the value, so it walks the index and stops early.
  return sql`(
    select count(*) from (
      select from (
        select sender_id, is_deleted from messages
        where messages.thread_id = threads.id and messages.seq > ${selectReadSeq(userId)}
        order by messages.seq desc
        limit (select ${sql.lit(MAX_SCANNED_MESSAGE_COUNT)})
      ) as recent
      where not recent.is_deleted
        and recent.sender_id is distinct from ${userId}
        and ${isNotBlocked(userId, 'recent.senderId')}
      limit ${sql.lit(maxCount)}
    ) as unread
  )`;
}

function selectReadSeq(userId: UserIdOperand): RawBuilder<number> {
  return sql`coalesce(
    (select read_seq from read_markers where user_id = ${userId} and thread_id = threads.id),
    0
  )`;
}

export function listUnreadThreads(ctx: ReadContext): Promise<UnreadThread[]> {
  return ctx.db
    .selectFrom(selectOwnThreads(ctx.userId))
    .select(['id', 'lastSeq'])
    .where('lastSeq', '>', 0)
    .where((eb) => eb.not(isThreadMuted(ctx.userId)))
    .where(countUnreadMessages(ctx.userId, 1), '>', 0)
    .limit(sql.lit(MAX_UNREAD_COUNT))
    .execute();
}

/**
 * The marker only moves forward. It is ignored for a thread that the user may not read, so that a
 * marker which was queued before leaving is not shown as a failure.
 */
export async function markThreadRead(
  ctx: WriteContext,
  threadId: string,
  throughSeq: number,
): Promise<void> {
  const { numAffectedRows } = await sql`
    insert into read_markers (user_id, thread_id, read_seq)
    select ${ctx.userId}, id, least(${throughSeq}, last_seq)
    from threads
    where id = ${threadId} and ${canReadThread(ctx.userId, threadId)}
    on conflict (user_id, thread_id) do update set read_seq = excluded.read_seq
    where read_markers.read_seq < excluded.read_seq
  `.execute(ctx.db);
  if (numAffectedRows !== 1n) return;
  await deleteReadNotification(ctx, threadId, throughSeq);
  signalUsers(ctx, 'threads', [ctx.userId]);
}
