import type { Command } from './command.ts';

/** Bounds the `Idempotency-Key` header. */
const MAX_SUPERSEDED_ID_COUNT = 20;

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
  /** The entries that this one replaced, newest first. A request of theirs may still be in transit. */
  supersededIds?: string[];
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

export function isWaitingEntry<Entry extends StoredEntry>(
  entry: Entry | undefined,
): entry is Entry & { refusal: null } {
  return entry?.refusal === null;
}

export function isRefusedEntry(entry: StoredEntry): boolean {
  return entry.refusal !== null;
}

function getSubject({ command, payload }: OutboxEntry): string {
  return command.getSubject(payload);
}

export function listPrerequisites(entry: OutboxEntry): string[] {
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
    if (getLane(entry) === lane && isWaitingEntry(entry) && !isBlocked) return entry;
    earlierSubjects.add(getSubject(entry));
  }
  return undefined;
}

function getCollapseKey(entry: OutboxEntry): string {
  return `${entry.type} ${getSubject(entry)}`;
}

/** The `supersededIds` of `newEntry`, when it is appended to `entries`. */
export function listSupersededIds(entries: OutboxEntry[], newEntry: OutboxEntry): string[] {
  if (!newEntry.command.isCollapsible) return [];
  return entries
    .filter((entry) => getCollapseKey(entry) === getCollapseKey(newEntry))
    .flatMap(({ id, supersededIds = [] }) => [id, ...supersededIds])
    .slice(0, MAX_SUPERSEDED_ID_COUNT);
}

/** The collapsible entries that a later entry of the same type and subject replaces. */
export function listSupersededEntries(entries: OutboxEntry[]): OutboxEntry[] {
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
