import { createRecordingStore } from '@turnout/client/platform/recording-store.ts';
import type { TrackingAdapter } from '@turnout/client/platform/tracking.ts';
import { toElevationM } from '@turnout/domain/activities/elevation.ts';
import { fixTable } from './fix-table.ts';
import { storage } from './storage.ts';
import { keepScreenAwake } from './wake-lock.ts';

const recordings = createRecordingStore(storage, fixTable);

/** Null while the position is not being watched. */
let watchController: AbortController | null = null;

function handlePosition({ coords, timestamp }: GeolocationPosition): void {
  // A watched position is current, yet its `timestamp` can be old: browsers repeat it while the device is still.
  const t = Math.max(timestamp, Date.now());
  const fix = {
    lat: coords.latitude,
    lon: coords.longitude,
    t,
    accuracy: coords.accuracy,
    elevationM: toElevationM(coords),
  };
  recordings.receiveFixes([fix]).catch(console.warn);
}

function startWatch(): AbortController {
  const controller = new AbortController();
  const { signal } = controller;
  // Errors need no handler: the watch outlives a lost signal, and Track reports the lack of fixes.
  const watchId = navigator.geolocation.watchPosition(handlePosition, null, {
    enableHighAccuracy: true,
  });
  signal.addEventListener('abort', () => navigator.geolocation.clearWatch(watchId));
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  keepScreenAwake(signal);
  return controller;
}

export const tracking: TrackingAdapter = {
  recordings,
  gps: {
    runsInBackground: false,
    isRunning: () => Promise.resolve(watchController !== null),
    start() {
      watchController ??= startWatch();
      return Promise.resolve();
    },
    stop() {
      watchController?.abort();
      watchController = null;
      return Promise.resolve();
    },
    openSettings: null,
  },
};
