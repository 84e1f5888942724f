import type { Bus } from './bus.ts';

const SWEEP_INTERVAL_MS = 30_000;

/**
 * Calls `catchUp` when the bus reports lost signals, and on a timer for the losses that it cannot
 * detect, until `signal` is aborted.
 */
export function scheduleSweeps(bus: Bus, signal: AbortSignal, catchUp: () => void): void {
  const timer = setInterval(catchUp, SWEEP_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
  bus.subscribeToLoss(catchUp);
}
