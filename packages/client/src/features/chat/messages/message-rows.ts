import type { Message } from '@turnout/domain/chat/message.ts';
import type { UserSummary } from '@turnout/domain/users/user.ts';
import { millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import type { OutboxEntry } from '../../../core/outbox/entry.ts';
import type { OutgoingMessage } from '../commands.ts';

const MAX_GROUP_GAP_MS = 5 * millisecondsInMinute;

/** A stored message, or one that is still in the outbox. */
export interface ShownMessage extends Omit<Message, 'threadId' | 'seq' | 'changedSeq'> {
  /** The outbox entries that will send or delete this message. */
  sendEntry?: OutboxEntry;
  deleteEntry?: OutboxEntry;
}

export interface MessageRow {
  message: ShownMessage;
  startsDay: boolean;
  /** A group is a run of one sender's messages. */
  startsGroup: boolean;
  endsGroup: boolean;
}

interface UnsentChanges {
  sendEntries: OutboxEntry<OutgoingMessage>[];
  deleteEntries: OutboxEntry<{ messageId: string }>[];
  sender: UserSummary;
  now: Date;
}

/** Draws the outbox over the stored messages. A message that is in both shows once, as sent. */
export function applyUnsentChanges(
  messages: Message[],
  { sendEntries, deleteEntries, sender, now }: UnsentChanges,
): ShownMessage[] {
  const storedMessages = messages.map((message) => {
    const deleteEntry = deleteEntries.find((entry) => entry.payload.messageId === message.id);
    return deleteEntry ? { ...message, deleteEntry } : message;
  });
  const unsentMessages = sendEntries
    .filter((entry) => !messages.some(({ id }) => id === entry.payload.messageId))
    .map((sendEntry): ShownMessage => {
      const { messageId: id, text, photoUrl = null } = sendEntry.payload;
      const sentAt = now.toISOString();
      return {
        id,
        kind: 'user',
        senderId: sender.id,
        sender,
        text,
        photoUrl,
        isDeleted: false,
        sentAt,
        sendEntry,
      };
    });
  return [...storedMessages, ...unsentMessages];
}

interface CachedRow {
  row: MessageRow;
  previousMessage: ShownMessage | undefined;
  nextMessage: ShownMessage | undefined;
}

const cachedRowsByMessage = new WeakMap<ShownMessage, CachedRow>();

/** A row keeps its identity until its message or a neighbour changes, so that the list skips it. */
export function groupMessages(messages: ShownMessage[]): MessageRow[] {
  return messages.map((message, index) => {
    const previousMessage = messages[index - 1];
    const nextMessage = messages[index + 1];
    const cached = cachedRowsByMessage.get(message);
    if (cached && cached.previousMessage === previousMessage && cached.nextMessage === nextMessage)
      return cached.row;

    const row = {
      message,
      startsDay: !previousMessage || !isSameDay(previousMessage.sentAt, message.sentAt),
      startsGroup: !isSameGroup(previousMessage, message),
      endsGroup: !isSameGroup(message, nextMessage),
    };
    cachedRowsByMessage.set(message, { row, previousMessage, nextMessage });
    return row;
  });
}

function isSameGroup(earlier: ShownMessage | undefined, later: ShownMessage | undefined): boolean {
  return (
    earlier?.kind === 'user' &&
    later?.kind === 'user' &&
    earlier.senderId === later.senderId &&
    Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < MAX_GROUP_GAP_MS &&
    isSameDay(earlier.sentAt, later.sentAt)
  );
}
