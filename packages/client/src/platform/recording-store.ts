import { assignSegments, type Recording } from '@turnout/domain/activities/recording.ts';
import type { Fix } from '@turnout/domain/activities/route.ts';
import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { createFixClock } from './fix-clock.ts';
import { readJson, type KeyValueStorage } from './storage.ts';

/** The user whose recording receives the device's fixes. */
const ACTIVE_USER_KEY = 'recording-user';

/** Durable and append-only, so the cost of a write does not grow with the recording. */
export interface FixTable {
  /** Skips each fix whose `getSampleIndex` is already stored. */
  insertFixes: (recordingId: string, fixes: Fix[]) => Promise<void>;
  /** In order of time. */
  readFixes: (recordingId: string) => Promise<Fix[]>;
  deleteFixes: (recordingId: string) => Promise<void>;
}

/** Holds at most one recording for each user. It needs no session, so a background task can use it. */
export interface RecordingStore {
  /** When this process created the store. Earlier fixes were received by a previous process. */
  createdAtMs: number;
  readRecording: (userId: string) => Promise<Recording | null>;
  writeRecording: (recording: Recording) => Promise<void>;
  /** Also deletes its fixes. */
  deleteRecording: (userId: string) => Promise<void>;
  readFixes: FixTable['readFixes'];
  /** Stores the fixes that belong to the active recording. They can be late, repeated and unordered. */
  receiveFixes: (fixes: Fix[]) => Promise<void>;
  /** `listener` gets each received batch in order of time. Returns an unsubscribe function. */
  subscribeToFixes: (listener: (fixes: Fix[]) => void) => () => void;
}

export function createRecordingStore(storage: KeyValueStorage, fixTable: FixTable): RecordingStore {
  const listeners = new Set<(fixes: Fix[]) => void>();
  const fixClock = createFixClock(storage);
  const toKey = (userId: string): string => `recording:${userId}`;

  function readRecording(userId: string): Promise<Recording | null> {
    return readJson<Recording>(storage, toKey(userId));
  }

  async function storeBatch(fixes: Fix[]): Promise<void> {
    let sortedFixes = [...fixes].sort((a, b) => a.t - b.t);
    try {
      const userId = await storage.getItem(ACTIVE_USER_KEY);
      const recording = userId === null ? null : await readRecording(userId);
      if (!recording) return;
      sortedFixes = await fixClock.toDeviceTime(recording, sortedFixes);
      await fixTable.insertFixes(recording.id, assignSegments(recording, sortedFixes));
    } finally {
      // With the disk full, the recording continues in memory.
      for (const listener of listeners) listener(sortedFixes);
    }
  }

  return {
    createdAtMs: Date.now(),
    readRecording,
    readFixes: fixTable.readFixes,
    async writeRecording(recording) {
      if (recording.status === 'recording')
        await storage.setItem(ACTIVE_USER_KEY, recording.userId);
      await storage.setItem(toKey(recording.userId), JSON.stringify(recording));
    },
    async deleteRecording(userId) {
      const recording = await readRecording(userId);
      if (!recording) return;
      await fixTable.deleteFixes(recording.id);
      await fixClock.deleteLead(recording);
      await storage.removeItem(toKey(userId));
    },
    // Calls overlap, and the live filter ignores a batch that a later, smaller one overtakes.
    receiveFixes: limitAsync(storeBatch, 1),
    subscribeToFixes(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
