/** Keeps the screen on until `signal` is aborted, where the browser allows it. */
export function keepScreenAwake(signal: AbortSignal): void {
  async function acquireLock(): Promise<void> {
    const lock = await navigator.wakeLock.request('screen');
    if (signal.aborted) await lock.release();
    else signal.addEventListener('abort', () => void lock.release());
  }

  function acquireLockIfVisible(): void {
    // A refusal, such as in battery saver mode, must not end the recording.
    if (document.visibilityState === 'visible') acquireLock().catch(console.warn);
  }

  // The browser releases the lock whenever the page is hidden.
  document.addEventListener('visibilitychange', acquireLockIfVisible, { signal });
  acquireLockIfVisible();
}
