import type { ApiError } from '@turnout/domain/api/errors.ts';
import type { Connectivity } from '../connectivity.ts';

const OUTCOME_TIMEOUT_MS = 8_000;

/** `queued`: stored on the device, and not yet accepted by the server. */
export type SubmitOutcome = 'sent' | 'queued';

/** Takes null when the server accepted the entry. */
type Waiter = (error: ApiError | null) => void;

/** Tracks the forms that are waiting for the server's response to an entry. */
interface OutcomeWaiters {
  waitForOutcome: (entryId: string) => Promise<SubmitOutcome>;
  /** Removes the waiter, which then can no longer time out. The caller must call it. */
  takeWaiter: (entryId: string) => Waiter | undefined;
}

export function createOutcomeWaiters(connectivity: Connectivity): OutcomeWaiters {
  const waitersByEntryId = new Map<string, Waiter>();

  function waitForOutcome(entryId: string): Promise<SubmitOutcome> {
    if (!connectivity.store.getState().isOnline) return Promise.resolve('queued');

    return new Promise((resolve, reject) => {
      const timer = setTimeout(resolveAsQueued, OUTCOME_TIMEOUT_MS);
      const unsubscribe = connectivity.store.subscribe(({ isOnline }) => {
        if (!isOnline) resolveAsQueued();
      });

      function stopWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
      }

      function resolveAsQueued(): void {
        stopWaiting();
        if (waitersByEntryId.delete(entryId)) resolve('queued');
      }

      waitersByEntryId.set(entryId, (error) => {
        stopWaiting();
        if (error) reject(error);
        else resolve('sent');
      });
    });
  }

  function takeWaiter(entryId: string): Waiter | undefined {
    const waiter = waitersByEntryId.get(entryId);
    waitersByEntryId.delete(entryId);
    return waiter;
  }

  return { waitForOutcome, takeWaiter };
}
