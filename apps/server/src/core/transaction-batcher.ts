import { ApiError } from '@turnout/domain/api/errors.ts';
import { DatabaseOutageError } from '../db/outages.ts';
import { createBatcher } from './batcher.ts';
import { createSystemContext, type SystemWriteContext } from './context.ts';
import type { Services } from './services.ts';
import { runInTransaction } from './transaction.ts';

/**
 * A batcher that runs each batch in one transaction. A failed batch is split in halves and run
 * again, so an item that breaks a constraint, such as that of a user just deleted, fails alone.
 */
export function createTransactionBatcher<Item, Result>(
  services: Services,
  handleBatch: (ctx: SystemWriteContext, key: string, items: Item[]) => Promise<(Result | Error)[]>,
): (key: string, item: Item) => Promise<Result> {
  function runBatch(key: string, items: Item[]): Promise<(Result | Error)[]> {
    return runInTransaction(createSystemContext(services), (ctx) =>
      handleBatch(ctx, key, items),
    ).catch(async (error: Error) => {
      const appliesToAllItems = error instanceof ApiError || error instanceof DatabaseOutageError;
      if (appliesToAllItems || items.length === 1) return items.map(() => error);
      const middleIndex = Math.ceil(items.length / 2);
      const firstResults = await runBatch(key, items.slice(0, middleIndex));
      return [...firstResults, ...(await runBatch(key, items.slice(middleIndex)))];
    });
  }
  return createBatcher(runBatch);
}
