import { sql, type RawBuilder } from 'kysely';
import { canReadThread } from '../../access/threads.ts';
import type { WriteContext } from '../../core/context.ts';
import { signalUsers } from '../../realtime/signals.ts';

/** Reads the row named `threads`. */
export function isThreadMuted(userId: string): RawBuilder<boolean> {
  return sql`exists (
    select from thread_mutes as mute where mute.user_id = ${userId} and mute.thread_id = threads.id
  )`;
}

/** Muting does nothing for a thread that the user may not read. */
export async function setThreadMuted(
  ctx: WriteContext,
  threadId: string,
  isMuted: boolean,
): Promise<void> {
  if (isMuted) {
    await sql`
      insert into thread_mutes (user_id, thread_id)
      select ${ctx.userId}, ${threadId} where ${canReadThread(ctx.userId, threadId)}
      on conflict do nothing
    `.execute(ctx.db);
  } else {
    await ctx.db
      .deleteFrom('threadMutes')
      .where('userId', '=', ctx.userId)
      .where('threadId', '=', threadId)
      .execute();
  }
  signalUsers(ctx, 'threads', [ctx.userId]);
}
