import type { MovementType } from '@turnout/domain/activities/movement-type.ts';
import {
  assignSegments,
  closeInterval,
  openInterval,
  type Recording,
} from '@turnout/domain/activities/recording.ts';
import type { Fix } from '@turnout/domain/activities/route.ts';
import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TrackingAdapter } from '../../platform/tracking.ts';
import { createLiveRoute, type LiveRoute, type RouteSnapshot } from './live-route.ts';
import { recoverRecording } from './recover-recording.ts';

export interface RecorderState extends RouteSnapshot {
  isRestored: boolean;
  recording: Recording | null;
  /** The newest fix received, whether or not it counted. */
  latestFix: Fix | null;
}

/** Records one user's activity. Its actions run one at a time, in the order of the calls. */
export interface Recorder {
  store: StoreApi<RecorderState>;
  /** The device's time, moved forward when the fixes are ahead of it. */
  getNowMs: () => number;
  listFixes: () => Fix[];
  /** Loads what an earlier run of the app left. Every other action does this first. */
  restore: () => Promise<void>;
  start: (type: MovementType) => Promise<void>;
  pause: () => Promise<void>;
  resume: () => Promise<void>;
  /** Keeps the recording, which can still be resumed, until `discard`. */
  stop: () => Promise<void>;
  setType: (type: MovementType) => Promise<void>;
  setNotes: (notes: string) => Promise<void>;
  discard: () => Promise<void>;
}

type RecorderAction = (recording: Recording | null) => Promise<void> | void;

const IDLE_STATE = { recording: null, latestFix: null, distanceM: 0, lines: [] };

export function createRecorder(
  tracking: TrackingAdapter,
  { userId, createId, signal }: { userId: string; createId: () => string; signal: AbortSignal },
): Recorder {
  const { gps, recordings } = tracking;
  const store = createStore<RecorderState>(() => ({ ...IDLE_STATE, isRestored: false }));
  let liveRoute: LiveRoute | null = null;
  let clockOffsetMs = 0;

  const getNowMs = (): number => Date.now() + clockOffsetMs;
  const listFixes = (): Fix[] => liveRoute?.listFixes() ?? [];

  const enqueueAction = limitAsync(async (runAction: RecorderAction) => {
    await restoreOnce();
    await runAction(store.getState().recording);
  }, 1);

  async function restoreOnce(): Promise<void> {
    if (store.getState().isRestored) return;
    const recovered = await recoverRecording(tracking, userId);
    if (recovered) {
      setRecording(recovered.recording, recovered.fixes);
      setLatestFix(recovered.fixes.at(-1));
    }
    store.setState({ isRestored: true });
  }

  function setRecording(recording: Recording, fixes = listFixes()): void {
    liveRoute = createLiveRoute(recording, fixes);
    store.setState({ recording, ...liveRoute.getSnapshot() });
  }

  function setLatestFix(fix: Fix | undefined): void {
    if (!fix || fix.t <= (store.getState().latestFix?.t ?? 0)) return;
    clockOffsetMs = Math.max(clockOffsetMs, fix.t - Date.now());
    store.setState({ latestFix: fix });
  }

  function addFixes(recording: Recording | null, fixes: Fix[]): void {
    if (!recording || !liveRoute) return;
    setLatestFix(fixes.at(-1));
    if (recording.status === 'recording') {
      liveRoute.addFixes(fixes);
      store.setState(liveRoute.getSnapshot());
    } else if (assignSegments(recording, fixes).length > 0) {
      setRecording(recording, [...listFixes(), ...fixes]);
    }
  }

  /** A failed write leaves the change in memory, so that a full disk cannot prevent Pause or Stop. */
  async function updateRecording(recording: Recording): Promise<void> {
    setRecording(recording);
    await recordings.writeRecording(recording).catch(console.warn);
  }

  /** The GPS starts last, so that its first fix finds the interval open. */
  async function beginInterval(recording: Recording): Promise<void> {
    const openRecording = openInterval(recording, getNowMs());
    await recordings.writeRecording(openRecording).catch((cause: unknown) => {
      throw new Error("There's no room to record on your device. Free some space and try again.", {
        cause,
      });
    });
    await gps.start().catch(async (error: unknown) => {
      if (recording.intervals.length > 0) await recordings.writeRecording(recording);
      else await recordings.deleteRecording(userId);
      throw error;
    });
    setRecording(openRecording);
  }

  const unsubscribe = recordings.subscribeToFixes((fixes) => {
    enqueueAction((recording) => addFixes(recording, fixes)).catch(console.warn);
  });
  // The GPS stays on, so a session that expires during a run loses none of it.
  signal.addEventListener('abort', unsubscribe);

  return {
    store,
    getNowMs,
    listFixes,
    restore: () => enqueueAction(() => undefined),
    start: (type) =>
      enqueueAction(async (recording) => {
        if (recording) return;
        await beginInterval({ id: createId(), userId, type, status: 'paused', intervals: [] });
      }),
    pause: () =>
      enqueueAction(async (recording) => {
        if (recording?.status !== 'recording') return;
        await updateRecording(closeInterval(recording, 'paused', getNowMs()));
      }),
    resume: () =>
      enqueueAction(async (recording) => {
        if (recording && recording.status !== 'recording') await beginInterval(recording);
      }),
    stop: () =>
      enqueueAction(async (recording) => {
        if (recording) await updateRecording(closeInterval(recording, 'stopped', getNowMs()));
        await gps.stop();
      }),
    setType: (type) =>
      enqueueAction(async (recording) => {
        if (recording) await updateRecording({ ...recording, type });
      }),
    setNotes: (notes) =>
      enqueueAction(async (recording) => {
        if (!recording) return;
        // `updateRecording` would filter the whole route again for each keystroke.
        const newRecording = { ...recording, notes };
        store.setState({ recording: newRecording });
        await recordings.writeRecording(newRecording).catch(console.warn);
      }),
    discard: () =>
      enqueueAction(async () => {
        await gps.stop();
        await recordings.deleteRecording(userId);
        liveRoute = null;
        clockOffsetMs = 0;
        store.setState(IDLE_STATE);
      }),
  };
}
