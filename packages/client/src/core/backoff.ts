const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Exponential backoff. The jitter keeps clients from returning together after an outage. */
export function computeBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
  return ceilingMs * (0.5 + Math.random() / 2);
}
