import type { Recording } from '@turnout/domain/activities/recording.ts';
import type { Fix } from '@turnout/domain/activities/route.ts';
import { readJson, type KeyValueStorage } from './storage.ts';

/** A device clock that trails the GPS by less than this is not corrected. */
const LAG_TOLERANCE_MS = 5_000;

/**
 * A recording's intervals are in device time, and its fixes can be in GPS time. Where the two
 * differ, this adds the device's lead, which can be negative, to the time of each fix.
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

  async function writeLead(recording: Recording, leadMs: number): Promise<number> {
    await storage.setItem(toKey(recording), JSON.stringify(leadMs)).catch(console.warn);
    return leadMs;
  }

  async function toDeviceTime(recording: Recording, fixes: Fix[]): Promise<Fix[]> {
    const [oldestFix, newestFix] = [fixes.at(0), fixes.at(-1)];
    if (!oldestFix || !newestFix) return fixes;
    const nowMs = Date.now();
    const previousArrival = lastArrival;
    const arrival = { fix: newestFix, receivedAtMs: nowMs };
    lastArrival = arrival;
    const storedLeadMs = await readJson<number>(storage, toKey(recording));
    const measuredLeadMs = nowMs - newestFix.t;
    const intervalStartMs = recording.intervals.at(-1)?.startMs ?? 0;

    const isBeforeStart = newestFix.t + (storedLeadMs ?? 0) < intervalStartMs;
    if (isBeforeStart && previousArrival && areLiveArrivals(previousArrival, arrival)) {
      return shiftFixes(
        [previousArrival.fix, ...fixes],
        await writeLead(recording, measuredLeadMs),
      );
    }
    // Only the first fix shows a trailing clock. Later ones can mean that the clock was set back.
    if (!isBeforeStart && storedLeadMs === null) {
      const isInFuture = oldestFix.t > nowMs + LAG_TOLERANCE_MS;
      return shiftFixes(fixes, await writeLead(recording, isInFuture ? measuredLeadMs : 0));
    }
    return shiftFixes(fixes, storedLeadMs ?? 0);
  }

  return { toDeviceTime, deleteLead: (recording) => storage.removeItem(toKey(recording)) };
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
