import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../platform/storage.ts';
import type { Command } from './command.ts';
import { listSupersededIds, type OutboxEntry } from './entry.ts';
import { readEntries } from './read-entries.ts';

/** The queue in memory and on disk. Each entry has its own key, so one write cannot damage another. */
export interface EntryStore {
  store: StoreApi<{ entries: OutboxEntry[] }>;
  getEntries: () => OutboxEntry[];
  /** Resolves once the entry is on disk. Rejects, and adds nothing, when it cannot be stored. */
  appendEntry: (entry: Omit<OutboxEntry, 'sequence'>) => Promise<void>;
  setRefusal: (entryId: string, refusal: string | null) => Promise<void>;
  removeEntry: (entryId: string) => Promise<void>;
}

export async function loadEntryStore(
  storage: KeyValueStorage,
  commands: Command[],
): Promise<EntryStore> {
  const initialEntries = await readEntries(storage, commands);
  const store = createStore(() => ({ entries: initialEntries }));
  const getEntries = (): OutboxEntry[] => store.getState().entries;

  /** Serialises changes, so that the disk receives them in the order in which they were made. */
  const changeEntries = limitAsync(async (computeEntries: () => Promise<OutboxEntry[]>) => {
    store.setState({ entries: await computeEntries() });
  }, 1);

  function writeEntry({ command, ...storedEntry }: OutboxEntry): Promise<void> {
    return storage.setItem(storedEntry.id, JSON.stringify(storedEntry));
  }

  return {
    store,
    getEntries,
    appendEntry: (fields) =>
      changeEntries(async () => {
        const entry: OutboxEntry = {
          ...fields,
          sequence: (getEntries().at(-1)?.sequence ?? 0) + 1,
        };
        entry.supersededIds = listSupersededIds(getEntries(), entry);
        await writeEntry(entry);
        return [...getEntries(), entry];
      }),
    setRefusal: (entryId, refusal) =>
      changeEntries(async () => {
        const entries = getEntries().map((entry) =>
          entry.id === entryId ? { ...entry, refusal } : entry,
        );
        const changedEntry = entries.find((entry) => entry.id === entryId);
        if (changedEntry) await writeEntry(changedEntry).catch(ignoreStaleCopy);
        return entries;
      }),
    removeEntry: (entryId) =>
      changeEntries(async () => {
        await storage.removeItem(entryId).catch(ignoreStaleCopy);
        return getEntries().filter((entry) => entry.id !== entryId);
      }),
  };
}

function ignoreStaleCopy(): void {
  // A stale copy on disk is replayed at the next start, which its idempotency key makes harmless.
}
