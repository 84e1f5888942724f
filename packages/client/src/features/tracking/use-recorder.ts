import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../core/session/context.ts';
import { createSessionScoped } from '../../core/session/session-scoped.ts';
import { createRecorder, type Recorder, type RecorderState } from './recorder.ts';

const getRecorder = createSessionScoped((session) =>
  createRecorder(session.platform.tracking, session),
);

export function useRecorder(): Recorder {
  return getRecorder(useSession());
}

export function useRecorderState<Value>(selectValue: (state: RecorderState) => Value): Value {
  return useStore(useRecorder().store, selectValue);
}

/** Reconciles the stored recording with the GPS at launch, whichever screen opens first. */
export function useRestoreRecording(): void {
  const recorder = useRecorder();
  useEffect(() => {
    recorder.restore().catch(console.warn);
  }, [recorder]);
}
