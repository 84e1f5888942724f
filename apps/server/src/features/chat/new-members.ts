import { sql } from 'kysely';
import { canReadThread } from '../../access/threads.ts';
import type { SystemWriteContext } from '../../core/context.ts';
import { hideFromPlanner, isAnyOf } from '../../db/expressions.ts';

/**
 * Keeps the messages so far out of the unread counts of `userIds`. Call it just before they gain
 * access to `threadIds`, because it skips each thread that a user can already read.
 */
export async function markHistoryRead(
  ctx: SystemWriteContext,
  threadIds: string[],
  userIds: string[],
): Promise<void> {
  if (threadIds.length === 0 || userIds.length === 0) return;
  await sql`
    insert into read_markers (user_id, thread_id, read_seq)
    select new_member.id, threads.id, threads.last_seq
    from threads, unnest(${hideFromPlanner(userIds, 'uuid[]')}) as new_member (id)
    where ${isAnyOf('threads.id', hideFromPlanner(threadIds, 'uuid[]'))}
      and threads.last_seq > 0
      and not ${canReadThread(sql.ref('newMember.id'), sql.ref('threads.id'))}
    on conflict (user_id, thread_id) do update set read_seq = excluded.read_seq
  `.execute(ctx.db);
}
