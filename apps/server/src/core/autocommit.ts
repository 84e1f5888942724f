import type { SystemContext, SystemWriteContext } from './context.ts';

/**
 * `runInTransaction` without the round trips of `begin` and `commit`. `work` must write with one
 * statement, and call `runAfterCommit` only after it.
 */
export function runInAutocommit<Result>(
  ctx: SystemContext,
  work: (ctx: SystemWriteContext) => Promise<Result>,
): Promise<Result> {
  return work({ ...ctx, runAfterCommit: (callback) => callback() });
}
