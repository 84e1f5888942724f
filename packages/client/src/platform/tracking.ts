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

export interface TrackingAdapter {
  gps: GpsAdapter;
  recordings: RecordingStore;
}
