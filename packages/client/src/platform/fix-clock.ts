import type { Recording } from '@turnout/domain/activities/recording.ts';
import type { Fix } from '@turnout/domain/activities/route.ts';
import { readJson, type KeyValueStorage } from './storage.ts';

/**
 * A recording's intervals are in device time, and its fixes can be in GPS time. On a device whose
 * clock leads, fixes would seem to precede Start or Resume, so their times are moved by that lead.
 */
interface FixClock {
  /** `fixes` must be in order of time. */
  toDeviceTime: (recording: Recording, fixes: Fix[]) => Promise<Fix[]>;
  deleteLead: (recording: Recording) => Promise<void>;
}

interface Arrival {
  fix: Fix;
  receivedAtMs: number;
}

export function createFixClock(storage: KeyValueStorage): FixClock {
  const toKey = (recording: Recording): string => `recording-clock-lead:${recording.id}`;
  let lastArrival: Arrival | undefined;

  return {
    async toDeviceTime(recording, fixes) {
      const fix = fixes.at(-1);
      if (!fix) return fixes;
      const previousArrival = lastArrival;
      const arrival = { fix, receivedAtMs: Date.now() };
      lastArrival = arrival;

      const leadMs = (await readJson<number>(storage, toKey(recording))) ?? 0;
      const isBeforeStart = fix.t + leadMs < (recording.intervals.at(-1)?.startMs ?? 0);
      if (!isBeforeStart || !previousArrival || !areLiveArrivals(previousArrival, arrival)) {
        return shiftFixes(fixes, leadMs);
      }
      const newLeadMs = arrival.receivedAtMs - fix.t;
      await storage.setItem(toKey(recording), JSON.stringify(newLeadMs)).catch(console.warn);
      return shiftFixes([previousArrival.fix, ...fixes], newLeadMs);
    },
    deleteLead: (recording) => storage.removeItem(toKey(recording)),
  };
}

/** Live fixes advance at the pace of the clock, which a cached fix or a backlog does not. */
function areLiveArrivals(first: Arrival, second: Arrival): boolean {
  const advanceMs = second.fix.t - first.fix.t;
  const elapsedMs = second.receivedAtMs - first.receivedAtMs;
  return Math.abs(advanceMs - elapsedMs) < advanceMs / 2;
}

function shiftFixes(fixes: Fix[], durationMs: number): Fix[] {
  return fixes.map((fix) => ({ ...fix, t: fix.t + durationMs }));
}
