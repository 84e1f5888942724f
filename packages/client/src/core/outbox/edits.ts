import { dropWhile } from 'es-toolkit/array/dropWhile';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isWaitingEntry, type OutboxEntry } from './entry.ts';
import type { Outbox } from './outbox.ts';

/** An edit sends only these, so it cannot undo what another device changed meanwhile. */
export function getChangedFields<Fields extends Record<string, unknown>>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  return pickBy(after, (value, name) => !isEqual(value, before[name]));
}

/** The first refused entry, and the later ones that it holds up. */
export function listBlockedEdits<Entry extends OutboxEntry>(entries: Entry[]): Entry[] {
  return dropWhile(entries, isWaitingEntry);
}

export async function discardEdits(outbox: Outbox, entries: OutboxEntry[]): Promise<void> {
  // Newest first: discarding an entry lets the one behind it be sent.
  for (const entry of [...entries].reverse()) await outbox.discardEntry(entry);
}
