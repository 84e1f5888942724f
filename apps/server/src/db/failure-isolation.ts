import { ApiError } from '@turnout/domain/api/errors.ts';
import { DatabaseOutageError } from './outages.ts';

/**
 * Returns a result or an error for each item. A failed batch is split in halves and run again, so an
 * item that PostgreSQL rejects fails alone. `runBatch` must be atomic.
 */
export function isolateFailures<Item, Result>(
  items: Item[],
  runBatch: (items: Item[]) => Promise<(Result | Error)[]>,
): Promise<(Result | Error)[]> {
  return runBatch(items).catch(async (error: Error) => {
    const appliesToAllItems = error instanceof ApiError || error instanceof DatabaseOutageError;
    if (appliesToAllItems || items.length === 1) return items.map(() => error);
    const middleIndex = Math.ceil(items.length / 2);
    const firstResults = await isolateFailures(items.slice(0, middleIndex), runBatch);
    return [...firstResults, ...(await isolateFailures(items.slice(middleIndex), runBatch))];
  });
}
