import type { Command } from './command.ts';

/** The stored form of a queued change. */
export interface StoredEntry<Payload = unknown> {
  /** Also the request's `Idempotency-Key`. */
  id: string;
  /** The order of submission. It does not depend on the device's clock. */
  sequence: number;
  type: string;
  payload: Payload;
  /** The server's reason, or null while the entry is waiting to be sent. */
  refusal: string | null;
}

export interface OutboxEntry<Payload = unknown> extends StoredEntry<Payload> {
  command: Command<Payload>;
}

export function isEntryOf<Payload>(
  entry: OutboxEntry,
  command: Command<Payload>,
): entry is OutboxEntry<Payload> {
  return entry.type === command.type;
}

function getSubject({ command, payload }: OutboxEntry): string {
  return command.getSubject(payload);
}

function listPrerequisites(entry: OutboxEntry): string[] {
  return [getSubject(entry), ...(entry.command.getDependencies?.(entry.payload) ?? [])];
}

export type Lane = 'changes' | 'uploads';

function getLane(entry: OutboxEntry): Lane {
  return entry.command.isUpload?.(entry.payload) ? 'uploads' : 'changes';
}

/** The oldest waiting entry of `lane` that depends on no earlier entry. */
export function findNextEntry(entries: OutboxEntry[], lane: Lane): OutboxEntry | undefined {
  const earlierSubjects = new Set<string>();
  for (const entry of entries) {
    const isBlocked = listPrerequisites(entry).some((subject) => earlierSubjects.has(subject));
    if (getLane(entry) === lane && entry.refusal === null && !isBlocked) return entry;
    earlierSubjects.add(getSubject(entry));
  }
  return undefined;
}

/** The collapsible entries that a later entry of the same type and subject replaces. */
export function listSupersededEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const getCollapseKey = (entry: OutboxEntry): string => `${entry.type} ${getSubject(entry)}`;
  const collapsibleEntries = entries.filter((entry) => entry.command.isCollapsible);
  const latestByKey = new Map(collapsibleEntries.map((entry) => [getCollapseKey(entry), entry]));
  return collapsibleEntries.filter((entry) => latestByKey.get(getCollapseKey(entry)) !== entry);
}

/** The entries that cannot succeed without `creation`, because it creates a subject they need. */
export function listDependentEntries(entries: OutboxEntry[], creation: OutboxEntry): OutboxEntry[] {
  if (!creation.command.createsSubject) return [];
  return entries.filter(
    (entry) =>
      entry.sequence > creation.sequence && listPrerequisites(entry).includes(getSubject(creation)),
  );
}
