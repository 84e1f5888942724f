import {
  closeInterval,
  openInterval,
  type Recording,
} from '@turnout/domain/activities/recording.ts';
import type { Fix } from '@turnout/domain/activities/route.ts';
import type { TrackingAdapter } from '../../platform/tracking.ts';

/** A longer silence before this launch means that nothing was recording during it. */
const MAX_LAUNCH_GAP_MS = 60_000;
/** The system can restart the GPS this long before the app's JavaScript runs. */
const NATIVE_STARTUP_MS = 15_000;
/** Fixes that span less than this can have arrived during an ordinary launch. */
const MIN_BACKGROUND_RECORDING_MS = 30_000;

/** Reads the user's recording, and reconciles it with the GPS, which can outlive the app. */
export async function recoverRecording(
  { gps, recordings }: TrackingAdapter,
  userId: string,
): Promise<{ recording: Recording; fixes: Fix[] } | null> {
  const recording = await recordings.readRecording(userId);
  const fixes = recording ? await recordings.readFixes(recording.id) : [];
  if (recording?.status !== 'recording') {
    await gps.stop();
    return recording && { recording, fixes };
  }

  // iOS keeps the task registered while a killed app records nothing, and restarts it at launch.
  const isRunning = await gps.isRunning();
  const launchMs = recordings.createdAtMs - NATIVE_STARTUP_MS;
  const lastFix = (isRunning ? fixes.filter(({ t }) => t < launchMs) : fixes).at(-1);
  const lastActiveMs = Math.max(lastFix?.t ?? 0, recording.intervals.at(-1)?.startMs ?? 0);
  if (isRunning && launchMs - lastActiveMs <= MAX_LAUNCH_GAP_MS) return { recording, fixes };

  const interruptedRecording = closeInterval(recording, 'interrupted', lastActiveMs);
  const restartMs = isRunning ? findBackgroundRestartMs(fixes, launchMs) : null;
  if (restartMs !== null) {
    const resumedRecording = openInterval(interruptedRecording, restartMs);
    await recordings.writeRecording(resumedRecording);
    return { recording: resumedRecording, fixes };
  }

  // With no GPS of its own this may be a second browser tab, which must not end the first one's recording.
  if (isRunning) {
    await recordings.writeRecording(interruptedRecording);
    await gps.stop();
  }
  return { recording: interruptedRecording, fixes };
}

/** When fixes resumed, if this process recorded for a while before any screen mounted. */
function findBackgroundRestartMs(fixes: Fix[], launchMs: number): number | null {
  const firstFix = fixes.find(({ t }) => t >= launchMs);
  const lastFix = fixes.at(-1);
  return firstFix && lastFix && lastFix.t - firstFix.t > MIN_BACKGROUND_RECORDING_MS
    ? firstFix.t
    : null;
}
