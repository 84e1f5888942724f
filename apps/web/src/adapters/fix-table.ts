import type { FixTable } from '@turnout/client/platform/recording-store.ts';
import { getSampleIndex } from '@turnout/domain/activities/route-points.ts';
import type { Fix } from '@turnout/domain/activities/route.ts';
import { createStore, promisifyRequest, update } from 'idb-keyval';

/** Keyed by `[recordingId, sampleIndex]`. */
const store = createStore('turnout-recordings', 'fixes');

function toKeyRange(recordingId: string): IDBKeyRange {
  return IDBKeyRange.bound([recordingId, 0], [recordingId, Infinity]);
}

export const fixTable: FixTable = {
  async insertFixes(recordingId, fixes) {
    // IndexedDB runs these transactions in the order of their creation.
    await Promise.all(
      fixes.map((fix) =>
        update<Fix>([recordingId, getSampleIndex(fix)], (storedFix) => storedFix ?? fix, store),
      ),
    );
  },
  readFixes: (recordingId) =>
    store('readonly', (fixes) => promisifyRequest<Fix[]>(fixes.getAll(toKeyRange(recordingId)))),
  deleteFixes: (recordingId) =>
    store('readwrite', (fixes) => {
      fixes.delete(toKeyRange(recordingId));
      return promisifyRequest(fixes.transaction);
    }),
};
