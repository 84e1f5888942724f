import { createApiClient } from '@turnout/domain/api/client.ts';
import { hasErrorCode, type ApiError } from '@turnout/domain/api/errors.ts';
import { scopeStorage } from '../scoped-storage.ts';
import type { SessionServices } from '../session/services.ts';
import type { Command } from './command.ts';
import { loadEntryStore, type EntryStore } from './entry-store.ts';
import {
  findNextEntry,
  listDependentEntries,
  listSupersededEntries,
  type Lane,
  type OutboxEntry,
} from './entry.ts';
import { createOutcomeWaiters, type SubmitOutcome } from './outcome-waiters.ts';
import { createSender } from './sender.ts';

const LANES: Lane[] = ['changes', 'uploads'];

/** The durable queue through which every queueable change goes, online too. */
export interface Outbox {
  store: EntryStore['store'];
  /** Resolves once the change is on disk. A later refusal stays in the queue with its reason. */
  enqueue: <Payload>(command: Command<Payload>, payload: Payload) => Promise<void>;
  /**
   * For forms: also waits for the server. A refusal rejects and leaves the queue, since the form
   * still holds the input. When the server is unreachable or slow it resolves with `queued`.
   */
  submit: <Payload>(command: Command<Payload>, payload: Payload) => Promise<SubmitOutcome>;
  retryEntry: (entry: OutboxEntry) => Promise<void>;
  discardEntry: (entry: OutboxEntry) => Promise<void>;
}

/** Loads the stored entries and starts sending them. */
export async function openOutbox(session: SessionServices, commands: Command[]): Promise<Outbox> {
  const { connectivity, signal } = session;
  const entries = await loadEntryStore(scopeStorage(session.storage, 'outbox'), commands);
  const waiters = createOutcomeWaiters(connectivity);
  const entriesInFlight = new Set<OutboxEntry>();
  const senders = LANES.map((lane) =>
    createSender({
      // A request in the other lane keeps its turn, even if its entry has been discarded since.
      findNextEntry: () => findNextEntry([...entriesInFlight, ...entries.getEntries()], lane),
      sendEntry,
      settleEntry,
      signal,
    }),
  );

  function resumeSending(): void {
    for (const sender of senders) sender.resume();
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    const idempotencyKey = [entry.id, ...(entry.supersededIds ?? [])].join(',');
    const api = createApiClient(session.connection, { idempotencyKey });
    entriesInFlight.add(entry);
    try {
      await entry.command.send({ api, queryClient: session.queryClient, session }, entry.payload);
    } catch (error) {
      if (!hasErrorCode(error, 'gone')) throw error;
      // The change was applied, and there is no response to put in the cache.
      void session.queryClient.invalidateQueries();
    } finally {
      entriesInFlight.delete(entry);
      const wasDiscarded = !entries.getEntries().includes(entry);
      if (wasDiscarded) resumeSending();
    }
  }

  async function settleEntry(entry: OutboxEntry, error: ApiError | null): Promise<void> {
    const reportOutcome = waiters.takeWaiter(entry.id);
    if (error && !reportOutcome) await entries.setRefusal(entry.id, error.message);
    else await removeEntry(entry);
    reportOutcome?.(error);
    // An entry in the other lane may have been waiting for this one.
    resumeSending();
  }

  async function removeEntry({ id, command, payload }: OutboxEntry): Promise<void> {
    await entries.removeEntry(id);
    await command.cleanUp?.(session, payload).catch(console.warn);
  }

  async function discardEntry(entry: OutboxEntry): Promise<void> {
    // The dependents go first, since only `entry` keeps them from being sent.
    await Promise.all(listDependentEntries(entries.getEntries(), entry).map(removeEntry));
    await removeEntry(entry);
    resumeSending();
  }

  async function addEntry(id: string, command: Command, payload: unknown): Promise<void> {
    if (!commands.includes(command)) throw new Error(`Command ${command.type} is not registered`);
    try {
      await entries.appendEntry({ id, command, type: command.type, payload, refusal: null });
    } catch (cause) {
      throw new Error("This couldn't be saved on your device. Free some space and try again.", {
        cause,
      });
    }
    await Promise.all(listSupersededEntries(entries.getEntries()).map(removeEntry));
    resumeSending();
  }

  connectivity.subscribeToReconnect(resumeSending);
  resumeSending();

  return {
    store: entries.store,
    enqueue: (command, payload) => addEntry(session.createId(), command, payload),
    submit: async (command, payload) => {
      const entryId = session.createId();
      await addEntry(entryId, command, payload);
      return waiters.waitForOutcome(entryId);
    },
    retryEntry: (entry) => entries.setRefusal(entry.id, null).then(resumeSending),
    discardEntry,
  };
}
