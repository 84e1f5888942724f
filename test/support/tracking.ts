import { createRecordingStore } from '@turnout/client/platform/recording-store.ts';
import { getSampleIndex } from '@turnout/domain/activities/route-points.ts';
import { sortBy, uniqBy } from 'es-toolkit';

/** A tracking adapter in memory. A test supplies fixes through `recordings.receiveFixes`. */
export function createTrackingAdapter(storage) {
  let isRunning = false;
  return {
    recordings: createRecordingStore(storage, createFixTable()),
    gps: {
      isRunning: async () => isRunning,
      start: async () => {
        isRunning = true;
      },
      stop: async () => {
        isRunning = false;
      },
    },
  };
}

function createFixTable() {
  const fixesByRecordingId = new Map();
  const getFixes = (recordingId) => fixesByRecordingId.get(recordingId) ?? [];
  return {
    insertFixes: async (recordingId, fixes) => {
      fixesByRecordingId.set(
        recordingId,
        uniqBy([...getFixes(recordingId), ...fixes], getSampleIndex),
      );
    },
    readFixes: async (recordingId) => sortBy(getFixes(recordingId), ['t']),
    deleteFixes: async (recordingId) => void fixesByRecordingId.delete(recordingId),
  };
}
