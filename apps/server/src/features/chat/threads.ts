import type { SystemWriteContext } from '../../core/context.ts';
import { hideFromPlanner, isAnyOf } from '../../db/expressions.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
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

const selectForUpdate = defineStatement(
  (db, { threadIds }: Placeholders<{ threadIds: string[] }>) =>
    db
      .selectFrom('threads')
      .select('kind')
      .where(isAnyOf('id', hideFromPlanner(threadIds, 'uuid[]')))
      .orderBy('id')
      .forNoKeyUpdate(),
);

/** Takes the row locks that serialise changes to these threads' messages. */
export function lockThreads(
  ctx: SystemWriteContext,
  threadIds: string[],
): Promise<{ kind: ThreadKind }[]> {
  return selectForUpdate(ctx.db, { threadIds });
}
