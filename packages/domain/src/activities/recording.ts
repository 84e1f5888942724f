import { sumBy } from 'es-toolkit/math/sumBy';
import type { MovementType } from './movement-type.ts';
import type { Fix } from './route.ts';

/** An activity that is being recorded, or has been and is not saved yet. Its fixes are stored apart. */
export interface Recording {
  /** Becomes the id of the saved activity, so saving twice creates one. */
  id: string;
  userId: string;
  type: MovementType;
  /** `interrupted` means that the app was closed while it was recording. */
  status: 'recording' | 'paused' | 'stopped' | 'interrupted';
  /** The periods between pauses, in Unix ms. The last is open while `status` is `recording`. */
  intervals: { startMs: number; endMs: number | null }[];
  /** As typed so far on the Summary. */
  notes?: string;
}

export function openInterval(recording: Recording, nowMs: number): Recording {
  const intervals = [...recording.intervals, { startMs: nowMs, endMs: null }];
  return { ...recording, status: 'recording', intervals };
}

export function closeInterval(
  recording: Recording,
  status: Exclude<Recording['status'], 'recording'>,
  nowMs: number,
): Recording {
  const intervals = recording.intervals.map(({ startMs, endMs }) => ({
    startMs,
    endMs: endMs ?? Math.max(startMs, nowMs),
  }));
  return { ...recording, status, intervals };
}

export function getRecordedSec({ intervals }: Recording, nowMs: number): number {
  const totalMs = sumBy(intervals, ({ startMs, endMs }) => Math.max(0, (endMs ?? nowMs) - startMs));
  return Math.floor(totalMs / 1000);
}

/**
 * Numbers each fix by the interval that holds its time, and drops those from before the start or
 * from a pause. A fix that arrives late is thus judged by when it was taken.
 */
export function assignSegments({ intervals }: Recording, fixes: Fix[]): Fix[] {
  return fixes.flatMap((fix) => {
    const segment = intervals.findIndex(
      ({ startMs, endMs }) => startMs <= fix.t && fix.t <= (endMs ?? Infinity),
    );
    return segment === -1 ? [] : { ...fix, segment };
  });
}
