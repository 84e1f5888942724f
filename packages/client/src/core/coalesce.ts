/**
 * Runs `task` once at a time. Calls that arrive during a run share one further run, and each call's
 * promise resolves when a run that started after it has ended. `task` must not reject.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;
  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      lastRun = lastRun.then(() => {
        isRunWaiting = false;
        return task();
      });
    }
    return lastRun;
  };
}
