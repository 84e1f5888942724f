import { isolateFailures } from '../db/failure-isolation.ts';
import { createBatcher, type BatchHandler } from './batcher.ts';

/**
 * A batcher for an atomic `writeBatch`. An item that breaks a constraint, such as that of a user just
 * deleted, fails alone.
 */
export function createWriteBatcher<Item, Result>(
  writeBatch: BatchHandler<Item, Result>,
): (key: string, item: Item) => Promise<Result> {
  return createBatcher((key, items) => isolateFailures(items, (batch) => writeBatch(key, batch)));
}
