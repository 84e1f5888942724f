import { createBatcher } from './batcher.ts';

/**
 * Runs `task` for one key at a time. Calls that arrive during a run share one further run, which
 * starts after all of them and so sees their changes.
 */
export function createCoalescer(
  task: (key: string) => Promise<void>,
): (key: string) => Promise<void> {
  const runInBatch = createBatcher<undefined, undefined>(async (key, calls) => {
    await task(key);
    return calls;
  });
  return (key) => runInBatch(key, undefined);
}
