import { NetworkError } from '@turnout/domain/api/errors.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { computeBackoffMs } from './backoff.ts';

/** Online means that our server responds, whatever the device reports. */
export interface Connectivity {
  store: StoreApi<{ isOnline: boolean }>;
  /** Takes the outcome of every request: null for a success. */
  recordOutcome: (error: Error | null) => void;
  /** Calls `listener` on each change from offline to online. Returns an unsubscribe function. */
  subscribeToReconnect: (listener: () => void) => () => void;
}

/** While offline, calls `sendProbe` with backoff. Its outcome must reach `recordOutcome`. */
export function createConnectivity(sendProbe: () => void, signal: AbortSignal): Connectivity {
  const store = createStore(() => ({ isOnline: true }));
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let probeCount = 0;
  signal.addEventListener('abort', () => clearTimeout(probeTimer));

  function scheduleProbe(): void {
    if (probeTimer !== undefined || signal.aborted) return;
    probeTimer = setTimeout(() => {
      probeTimer = undefined;
      probeCount += 1;
      sendProbe();
    }, computeBackoffMs(probeCount));
  }

  function recordOutcome(error: Error | null): void {
    if (!(error instanceof NetworkError)) {
      probeCount = 0;
      store.setState({ isOnline: true });
      return;
    }
    // One slow request does not show that the server is unreachable.
    if (error.reason === 'unreachable') store.setState({ isOnline: false });
    if (!store.getState().isOnline) scheduleProbe();
  }

  return {
    store,
    recordOutcome,
    subscribeToReconnect: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) listener();
      }),
  };
}
