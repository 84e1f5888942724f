import type { SystemWriteContext } from '../../core/context.ts';

export async function postSystemMessage(
  ctx: SystemWriteContext,
  threadId: string,
  text: string,
): Promise<void> {
  const { lastSeq } = await ctx.db
    .updateTable('threads')
    .set((eb) => ({ lastSeq: eb('lastSeq', '+', 1) }))
    .where('id', '=', threadId)
    .returning('lastSeq')
    .executeTakeFirstOrThrow();
  await ctx.db
    .insertInto('messages')
    .values({ threadId, seq: lastSeq, kind: 'system', text, sentAt: ctx.now })
    .execute();
}
