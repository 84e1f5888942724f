import { sql, type RawBuilder } from 'kysely';
import { canReadThread, createThreadNotFoundError } from '../../access/threads.ts';
import type { UserIdOperand } from '../../access/users.ts';
import type { WriteContext } from '../../core/context.ts';
import { signalUsers } from '../../realtime/signals.ts';

/** Reads the row named `threads`. */
export function isThreadMuted(userId: UserIdOperand): RawBuilder<boolean> {
  return sql`exists (
    select from thread_mutes as mute where mute.user_id = ${userId} and mute.thread_id = threads.id
  )`;
}

export async function setThreadMuted(
  ctx: WriteContext,
  threadId: string,
  isMuted: boolean,
): Promise<void> {
  const { canRead } = await ctx.db
    .selectNoFrom(canReadThread(ctx.userId, threadId).as('canRead'))
    .executeTakeFirstOrThrow();
  if (!canRead) throw createThreadNotFoundError();

  if (isMuted) {
    await ctx.db
      .insertInto('threadMutes')
      .values({ userId: ctx.userId, threadId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await ctx.db
      .deleteFrom('threadMutes')
      .where('userId', '=', ctx.userId)
      .where('threadId', '=', threadId)
      .execute();
  }
  signalUsers(ctx, 'threads', [ctx.userId]);
}
