import { createRecordingStore } from '@turnout/client/platform/recording-store.ts';
import type { TrackingAdapter } from '@turnout/client/platform/tracking.ts';
import { palettes } from '@turnout/client/ui/theme/tokens.ts';
import { toElevationM } from '@turnout/domain/activities/elevation.ts';
import { FIX_INTERVAL_MS } from '@turnout/domain/activities/route-points.ts';
import type { Fix } from '@turnout/domain/activities/route.ts';
import * as Location from 'expo-location';
import { openDatabaseAsync } from 'expo-sqlite';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';
import { createFixTable } from './fix-table.ts';
import { storage } from './storage.ts';

const TASK_NAME = 'record-route';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // iOS ignores this and sends a fix each second, which the fix table thins.
  timeInterval: FIX_INTERVAL_MS,
  distanceInterval: 0,
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, Android needs only the while-in-use permission.
  foregroundService: {
    notificationTitle: 'Activity in progress',
    notificationBody: 'Turnout is using your location. Open it to pause or stop.',
    notificationColor: palettes.light.accent,
  },
};

const recordings = createRecordingStore(storage, createFixTable(openDatabaseAsync));

// This must run while the entry point loads: an event for an undefined task unregisters the task.
TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
  TASK_NAME,
  async ({ data, error }) => {
    // An error, such as a lost signal, does not end the updates.
    if (error) console.warn(`Task ${TASK_NAME} received an error: ${error.message}`);
    await recordings.receiveFixes((data?.locations ?? []).filter(isValidLocation).map(toFix));
  },
);

/** iOS marks invalid coordinates with a negative accuracy. */
function isValidLocation({ coords }: Location.LocationObject): boolean {
  return (coords.accuracy ?? 0) >= 0;
}

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    t: Math.round(timestamp),
    accuracy: coords.accuracy ?? undefined,
    elevationM: toElevationM(coords),
  };
}

function isRunning(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(TASK_NAME);
}

async function startUpdates(): Promise<void> {
  // Android would start without an error, and then send nothing.
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new Error('Location is switched off on your phone. Switch it on to record.');
  }
  await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS).catch((cause: unknown) => {
    throw new Error("The GPS didn't start. Try again.", { cause });
  });
}

async function stopUpdates(): Promise<void> {
  // Stopping a task that is not registered rejects.
  if (await isRunning()) await Location.stopLocationUpdatesAsync(TASK_NAME);
}

export const tracking: TrackingAdapter = {
  recordings,
  gps: {
    runsInBackground: true,
    isRunning,
    start: startUpdates,
    stop: stopUpdates,
    openSettings: () => Linking.openSettings(),
  },
};
