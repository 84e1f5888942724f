import type { LocationAdapter } from '@turnout/client/platform/location.ts';
import type { Platform } from '@turnout/client/platform/platform.ts';
import { createRecordingStore } from '@turnout/client/platform/recording-store.ts';
import type { KeyValueStorage } from '@turnout/client/platform/storage.ts';
import type { TrackingAdapter } from '@turnout/client/platform/tracking.ts';
import { FIX_INTERVAL_MS } from '@turnout/domain/activities/route-points.ts';
import { fixTable } from '@turnout/web/adapters/fix-table.ts';
import { WALK_POSITIONS } from './simulated-walk.ts';

const WALK_REAL_DURATION_MS = 20_000;
const TICK_INTERVAL_MS = WALK_REAL_DURATION_MS / WALK_POSITIONS.length;

function toStorageKey(deviceName: string): string {
  return `turnout.walk.${deviceName}`;
}

/** Called by the desk. The change raises a `storage` event in the device's frame. */
export function requestWalk(deviceName: string): void {
  sessionStorage.setItem(toStorageKey(deviceName), crypto.randomUUID());
}

/** A GPS that needs no permission prompt. Blocking the location in the browser still denies it. */
export function createSimulatedGps(
  location: LocationAdapter,
  storage: KeyValueStorage,
  deviceName: string,
): Pick<Platform, 'location' | 'tracking'> {
  return {
    location: {
      ...location,
      getPermission: async () =>
        (await location.getPermission()) === 'denied' ? 'denied' : 'precise',
    },
    tracking: createSimulatedTracking(storage, deviceName),
  };
}

/** The fixes are stamped 5 s apart, so they pass the speed limit, and the recorder's clock follows them. */
function createSimulatedTracking(storage: KeyValueStorage, deviceName: string): TrackingAdapter {
  const recordings = createRecordingStore(storage, fixTable);
  let walk: { startMs: number; emittedCount: number } | null = null;
  let fixTimeMs = 0;
  let isDelivering = false;
  let timer: number | undefined;

  window.addEventListener('storage', ({ key }) => {
    if (key === toStorageKey(deviceName)) walk ??= { startMs: Date.now(), emittedCount: 0 };
  });

  /** Goes by elapsed time, one batch at a time, so a slow computer gets fewer and larger batches. */
  async function emitDueFixes(): Promise<void> {
    if (!walk || isDelivering) return;
    const dueCount = Math.ceil((Date.now() - walk.startMs) / TICK_INTERVAL_MS);
    const fixes = WALK_POSITIONS.slice(walk.emittedCount, dueCount).map((position) => {
      fixTimeMs = Math.max(Date.now(), fixTimeMs + FIX_INTERVAL_MS);
      return { ...position, t: fixTimeMs };
    });
    walk = dueCount < WALK_POSITIONS.length ? { ...walk, emittedCount: dueCount } : null;
    isDelivering = true;
    await recordings.receiveFixes(fixes).catch(console.warn);
    isDelivering = false;
  }

  return {
    recordings: {
      ...recordings,
      writeRecording(recording) {
        // After an earlier walk the recorder's clock is ahead, and the next walk must follow it.
        if (recording.status === 'recording') fixTimeMs = recording.intervals.at(-1)?.startMs ?? 0;
        return recordings.writeRecording(recording);
      },
    },
    gps: {
      runsInBackground: false,
      isRunning: () => Promise.resolve(timer !== undefined),
      start() {
        timer ??= window.setInterval(() => void emitDueFixes(), TICK_INTERVAL_MS);
        return Promise.resolve();
      },
      stop() {
        window.clearInterval(timer);
        timer = undefined;
        walk = null;
        return Promise.resolve();
      },
      openSettings: null,
    },
  };
}
