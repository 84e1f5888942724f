import type { Recording } from '@turnout/domain/activities/recording.ts';
import { isAccurateFix } from '@turnout/domain/activities/route-filter.ts';
import type { Fix } from '@turnout/domain/activities/route.ts';

const FIX_TIMEOUT_MS = 30_000;

export type GpsSignal = 'searching' | 'good' | 'weak' | 'lost';

export function getGpsSignal(
  recording: Recording,
  latestFix: Fix | null,
  nowMs: number,
): GpsSignal {
  if (latestFix && nowMs - latestFix.t <= FIX_TIMEOUT_MS)
    return isAccurateFix(latestFix) ? 'good' : 'weak';
  const searchStartMs = recording.intervals.at(-1)?.startMs ?? nowMs;
  return nowMs - searchStartMs <= FIX_TIMEOUT_MS ? 'searching' : 'lost';
}
