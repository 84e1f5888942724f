import { ApiError } from '@turnout/domain/api/errors.ts';
import { attempt } from 'es-toolkit/util/attempt';
import { readJson, type KeyValueStorage } from '../../platform/storage.ts';
import type { Command } from './command.ts';
import { listPrerequisites, type OutboxEntry, type StoredEntry } from './entry.ts';

const DAMAGED_MESSAGE = "It was damaged on this device, and can't be sent";

/** Shows an unreadable entry, whose key is the payload, until the user discards it. */
const damagedCommand: Command<string> = {
  type: 'outbox.damaged',
  describe: () => 'A change that was waiting to send',
  getSubject: (key) => `damaged:${key}`,
  send: () => Promise.reject(new ApiError('invalid-input', DAMAGED_MESSAGE)),
};

/** Oldest first. An entry of an unknown type, written by a newer release, stays on disk untouched. */
export async function readEntries(
  storage: KeyValueStorage,
  commands: Command[],
): Promise<OutboxEntry[]> {
  async function readEntry(key: string): Promise<OutboxEntry | null> {
    const storedEntry = await readJson<StoredEntry>(storage, key);
    if (storedEntry?.id !== key) return createDamagedEntry(key);
    const command = commands.find(({ type }) => type === storedEntry.type);
    if (!command) return null;
    const entry = { ...storedEntry, command };
    const [payloadError] = attempt(() => listPrerequisites(entry));
    return payloadError ? createDamagedEntry(key) : entry;
  }

  const entries = await Promise.all((await storage.getAllKeys()).map(readEntry));
  return entries.filter((entry) => entry !== null).sort((a, b) => a.sequence - b.sequence);
}

function createDamagedEntry(key: string): OutboxEntry<string> {
  return {
    id: key,
    sequence: 0,
    type: damagedCommand.type,
    payload: key,
    refusal: DAMAGED_MESSAGE,
    command: damagedCommand,
  };
}
