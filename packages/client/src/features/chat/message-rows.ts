import type { Message } from '@turnout/domain/chat/message.ts';
import type { UserSummary } from '@turnout/domain/users/user.ts';
import { millisecondsInMinute } from 'date-fns/constants';
import type { OutboxEntry } from '../../core/outbox/entry.ts';
import type { OutgoingMessage } from './commands.ts';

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
  const storedIds = new Set(messages.map((message) => message.id));
  const unsentMessages = sendEntries
    .filter((entry) => !storedIds.has(entry.payload.messageId))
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

export function groupMessages(messages: ShownMessage[]): MessageRow[] {
  return messages.map((message, index) => {
    const previousMessage = messages[index - 1];
    return {
      message,
      startsDay: !previousMessage || !isSameDay(previousMessage, message),
      startsGroup: !isSameGroup(previousMessage, message),
      endsGroup: !isSameGroup(message, messages[index + 1]),
    };
  });
}

function isSameGroup(earlier: ShownMessage | undefined, later: ShownMessage | undefined): boolean {
  return (
    earlier?.kind === 'user' &&
    later?.kind === 'user' &&
    earlier.senderId === later.senderId &&
    getSendTime(later).unixMs - getSendTime(earlier).unixMs < MAX_GROUP_GAP_MS &&
    isSameDay(earlier, later)
  );
}

function isSameDay(earlier: ShownMessage, later: ShownMessage): boolean {
  return getSendTime(earlier).localDate === getSendTime(later).localDate;
}

interface SendTime {
  unixMs: number;
  localDate: string;
}

/** Each new message regroups the whole loaded history, so each date is parsed only once. */
const sendTimesByMessage = new WeakMap<ShownMessage, SendTime>();

function getSendTime(message: ShownMessage): SendTime {
  let sendTime = sendTimesByMessage.get(message);
  if (!sendTime) {
    const date = new Date(message.sentAt);
    sendTime = { unixMs: date.getTime(), localDate: date.toDateString() };
    sendTimesByMessage.set(message, sendTime);
  }
  return sendTime;
}
