import type { Fix } from '@turnout/domain/activities/route.ts';
import type { RecordingStore } from './recording-store.ts';

/** While it runs, it passes every fix to `RecordingStore.receiveFixes`. */
export interface GpsAdapter {
  /** False when fixes stop as soon as the app is out of sight. */
  runsInBackground: boolean;
  isRunning: () => Promise<boolean>;
  /** Safe to repeat. Call it only in the foreground. A rejection's message is for users. */
  start: () => Promise<void>;
  /** Safe to repeat. */
  stop: () => Promise<void>;
  /** Opens the system's permission settings for the app. Null where an app cannot. */
  openSettings: (() => Promise<void>) | null;
}

/** Durable and append-only, so the cost of a write does not grow with the recording. */
export interface FixTable {
  /** Skips each fix whose `getSampleIndex` is already stored. */
  insertFixes: (recordingId: string, fixes: Fix[]) => Promise<void>;
  /** In order of time. */
  readFixes: (recordingId: string) => Promise<Fix[]>;
  deleteFixes: (recordingId: string) => Promise<void>;
}

export interface TrackingAdapter {
  gps: GpsAdapter;
  recordings: RecordingStore;
}
