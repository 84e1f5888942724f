import { useEffect, useState } from 'react';
import { useIsScreenVisible } from '../../platform/screen-focus.ts';
import type { Recorder, RecorderState } from './recorder.ts';
import { useRecorder } from './use-recorder.ts';

/** Under a second, so that timer drift never makes the display skip one. */
const TICK_INTERVAL_MS = 500;

type LiveState = RecorderState & { nowMs: number };

/**
 * The recorder's state and time, frozen while nobody can see them. The GPS keeps the app awake in
 * the background, where drawing for hours would drain the battery.
 */
export function useLiveState(isTicking: boolean): LiveState {
  const recorder = useRecorder();
  const isVisible = useIsScreenVisible();
  const [liveState, setLiveState] = useState(() => readLiveState(recorder));

  useEffect(() => {
    if (!isVisible) return;
    const refreshState = (): void => setLiveState(readLiveState(recorder));
    const unsubscribe = recorder.store.subscribe(refreshState);
    const timer = isTicking ? setInterval(refreshState, TICK_INTERVAL_MS) : undefined;
    refreshState();
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [recorder, isVisible, isTicking]);
  return liveState;
}

function readLiveState(recorder: Recorder): LiveState {
  return { ...recorder.store.getState(), nowMs: recorder.getNowMs() };
}
