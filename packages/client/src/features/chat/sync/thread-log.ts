import type { Page } from '@turnout/domain/api/page.ts';
import { MESSAGE_PAGE_SIZE } from '@turnout/domain/chat/limits.ts';
import type { Message, MessageChanges } from '@turnout/domain/chat/message.ts';
import { takeRightWhile } from 'es-toolkit/array/takeRightWhile';

/** The device's copy of the newest messages of a thread. */
export interface ThreadLog {
  /** Oldest first. From the first one on, no change up to `syncCursor` is missing. */
  messages: Message[];
  hasOlder: boolean;
  /** Both are undefined before the first sync. */
  syncCursor?: number;
  blocksHash?: string;
  /** The last read marker that this device has queued. */
  readSeq: number;
}

export const EMPTY_LOG: ThreadLog = { messages: [], hasOlder: false, readSeq: 0 };

/** Keeps the newest state of each message, and ignores those older than the loaded history. */
export function mergeMessages(log: ThreadLog, incomingMessages: Message[]): ThreadLog {
  const oldestSeq = log.hasOlder ? (log.messages[0]?.seq ?? 0) : 0;
  // Only the end of the log is rebuilt, so that a new message costs little in a long history.
  const minIncomingSeq = Math.min(...incomingMessages.map(({ seq }) => seq));
  const laterMessages = takeRightWhile(log.messages, ({ seq }) => seq >= minIncomingSeq);
  const earlierCount = log.messages.length - laterMessages.length;
  const messagesById = new Map(laterMessages.map((message) => [message.id, message]));
  const newerMessages = incomingMessages.filter(
    ({ id, seq, changedSeq }) =>
      seq >= oldestSeq && changedSeq > (messagesById.get(id)?.changedSeq ?? 0),
  );
  if (newerMessages.length === 0) return log;
  for (const message of newerMessages) messagesById.set(message.id, message);
  const mergedMessages = [...messagesById.values()].sort((a, b) => a.seq - b.seq);
  return { ...log, messages: log.messages.slice(0, earlierCount).concat(mergedMessages) };
}

export function applyChanges(log: ThreadLog, changes: MessageChanges): ThreadLog {
  const { items, syncCursor, blocksHash, snapshot } = changes;
  if (!snapshot) return mergeMessages({ ...log, syncCursor, blocksHash }, items);

  // The server's counter is behind ours only after its database was restored from a backup.
  const { messages, readSeq } = syncCursor < (log.syncCursor ?? 0) ? EMPTY_LOG : log;
  const laterMessages = messages.filter((message) => message.changedSeq > syncCursor);
  const newestPage = [...items].reverse();
  return mergeMessages(
    { ...snapshot, messages: newestPage, syncCursor, blocksHash, readSeq },
    laterMessages,
  );
}

/** Applies the messages of socket frames up to the first gap in their numbering. */
export function applyFrames(
  log: ThreadLog,
  messages: Message[],
): { log: ThreadLog; hasGap: boolean } {
  if (log.syncCursor === undefined) return { log, hasGap: true };
  let { syncCursor } = log;
  const consecutiveMessages: Message[] = [];
  for (const message of messages) {
    if (message.changedSeq !== syncCursor + 1) continue;
    consecutiveMessages.push(message);
    syncCursor += 1;
  }
  return {
    log: mergeMessages({ ...log, syncCursor }, consecutiveMessages),
    hasGap: messages.some((message) => message.changedSeq > syncCursor),
  };
}

export function prependPage(log: ThreadLog, { items, nextCursor }: Page<Message>): ThreadLog {
  return { ...mergeMessages({ ...log, hasOlder: false }, items), hasOlder: nextCursor !== null };
}

/** Keeps the newest page. */
export function trimLog(log: ThreadLog): ThreadLog {
  if (log.messages.length <= MESSAGE_PAGE_SIZE) return log;
  return { ...log, messages: log.messages.slice(-MESSAGE_PAGE_SIZE), hasOlder: true };
}
