import { ApiError } from '@turnout/domain/api/errors.ts';
import { DatabaseOutageError } from '../db/outages.ts';
import { createBatcher, type BatchHandler } from './batcher.ts';

/**
 * A batcher for an atomic `writeBatch`. A failed batch is split in halves and run again, so an item
 * that breaks a constraint, such as that of a user just deleted, fails alone.
 */
export function createWriteBatcher<Item, Result>(
  writeBatch: BatchHandler<Item, Result>,
): (key: string, item: Item) => Promise<Result> {
  function runBatch(key: string, items: Item[]): Promise<(Result | Error)[]> {
    return writeBatch(key, items).catch(async (error: Error) => {
      const appliesToAllItems = error instanceof ApiError || error instanceof DatabaseOutageError;
      if (appliesToAllItems || items.length === 1) return items.map(() => error);
      const middleIndex = Math.ceil(items.length / 2);
      const firstResults = await runBatch(key, items.slice(0, middleIndex));
      return [...firstResults, ...(await runBatch(key, items.slice(middleIndex)))];
    });
  }
  return createBatcher(runBatch);
}
