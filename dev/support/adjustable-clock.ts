import type { Clock } from '@turnout/server/core/services.ts';

/** Runs at normal speed, and can be moved forward. */
export interface AdjustableClock extends Clock {
  advanceBy: (durationMs: number) => void;
}

export function createAdjustableClock(startAt = new Date()): AdjustableClock {
  let offsetMs = startAt.getTime() - Date.now();
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advanceBy: (durationMs) => {
      offsetMs += durationMs;
    },
  };
}
