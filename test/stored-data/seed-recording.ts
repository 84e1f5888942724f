import { mock } from 'node:test';
import { createRecorder } from '@turnout/client/features/tracking/recorder.ts';
import { buildFixes } from '../support/activities.ts';

export const SHORT_LINE = [
  [0, 0],
  [0, 100],
];

/** Leaves a recording running in its second interval, and returns its totals. `Date` must be mocked. */
export async function seedRecording({ platform: { tracking }, session }) {
  const recorder = createRecorder(tracking, session);
  async function recordLine() {
    for (const fix of buildFixes(SHORT_LINE, { startMs: Date.now() })) {
      mock.timers.setTime(fix.t);
      await tracking.recordings.receiveFixes([{ ...fix, elevationM: 120 }]);
    }
  }

  await recorder.start('run');
  await recordLine();
  await recorder.pause();
  mock.timers.tick(60_000);
  await recorder.resume();
  await recordLine();
  return { type: 'run', distanceM: 200, durationSec: 50, pointCount: 12 };
}
