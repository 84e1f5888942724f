const MAX_BATCH_SIZE = 1000;

/** Returns one result for each item, in order. An `Error` result rejects that item alone. */
export type BatchHandler<Item, Result> = (
  key: string,
  items: Item[],
) => Promise<(Result | Error)[]>;

interface QueuedItem<Item, Result> extends PromiseWithResolvers<Result> {
  item: Item;
}

/**
 * Keeps at most one batch in flight for each key. An item that arrives while its key is idle runs
 * at once; items that arrive meanwhile share the next batch. Requests that would otherwise each
 * hold a pooled connection while waiting for one row lock thus share a single transaction.
 */
export function createBatcher<Item, Result>(
  handleBatch: BatchHandler<Item, Result>,
): (key: string, item: Item) => Promise<Result> {
  const queuesByKey = new Map<string, QueuedItem<Item, Result>[]>();

  async function runBatch(key: string, batch: QueuedItem<Item, Result>[]): Promise<void> {
    try {
      const results = await handleBatch(
        key,
        batch.map(({ item }) => item),
      );
      results.forEach((result, index) => {
        if (result instanceof Error) batch[index]?.reject(result);
        else batch[index]?.resolve(result);
      });
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }

  async function drainQueue(key: string, queue: QueuedItem<Item, Result>[]): Promise<void> {
    queuesByKey.set(key, queue);
    while (queue.length > 0) await runBatch(key, queue.splice(0, MAX_BATCH_SIZE));
    queuesByKey.delete(key);
  }

  return (key, item) => {
    const queuedItem = { item, ...Promise.withResolvers<Result>() };
    const queue = queuesByKey.get(key);
    if (queue) queue.push(queuedItem);
    else void drainQueue(key, [queuedItem]);
    return queuedItem.promise;
  };
}
