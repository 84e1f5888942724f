import { createThreadNotFoundError } from '../../access/threads.ts';
import type { SystemWriteContext } from '../../core/context.ts';
import type { Database } from '../../db/database.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { ThreadKind } from '../../db/tables.ts';

/** Returns the new thread's id. */
export async function createThread(ctx: SystemWriteContext, kind: ThreadKind): Promise<string> {
  const thread = await ctx.db
    .insertInto('threads')
    .values({ kind })
    .returning('id')
    .executeTakeFirstOrThrow();
  return thread.id;
}

export async function deleteThreads(ctx: SystemWriteContext, threadIds: string[]): Promise<void> {
  await ctx.db.deleteFrom('threads').where(isAnyOf('id', threadIds)).execute();
}

/** Takes the row locks that serialise changes to these threads' messages. */
export async function lockThreads(ctx: SystemWriteContext, threadIds: string[]): Promise<void> {
  await ctx.db
    .selectFrom('threads')
    .select('id')
    .where(isAnyOf('id', threadIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function loadThreadKind(db: Database, threadId: string): Promise<ThreadKind> {
  const thread = await db
    .selectFrom('threads')
    .select('kind')
    .where('id', '=', threadId)
    .executeTakeFirstOrThrow(createThreadNotFoundError);
  return thread.kind;
}
