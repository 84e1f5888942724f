import type { Message } from '@turnout/domain/chat/message.ts';
import { DELETED_USER_NAME, type ThreadView } from '@turnout/domain/chat/thread.ts';
import { formatShortStart } from '@turnout/domain/events/event-time.ts';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export const DELETED_MESSAGE_TEXT = 'Message deleted';

export function getSenderName({ sender }: Pick<Message, 'sender'>): string {
  return sender?.displayName ?? DELETED_USER_NAME;
}

/** The last message on one line, after its sender's name where that is not obvious. */
export function formatPreview({ kind, lastMessage }: ThreadView, userId: string): string {
  if (!lastMessage) return 'No messages yet';
  if (lastMessage.isDeleted) return DELETED_MESSAGE_TEXT;
  const text = formatContent(lastMessage.text);
  if (lastMessage.senderId === userId) return `You: ${text}`;
  if (lastMessage.kind === 'system' || kind === 'direct') return text;
  return `${getSenderName(lastMessage)}: ${text}`;
}

/** A message's `text` on one line. A message with no text is a photo. */
export function formatContent(text: string): string {
  return text.replace(/\s+/g, ' ').trim() || 'Photo';
}

export function formatThreadSubtitle({ kind, event }: ThreadView, now: Date): string | undefined {
  if (event) return formatShortStart(event, now);
  return kind === 'community' ? 'Community' : undefined;
}

export function formatDay(instant: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(instant, isSameYear(instant, now) ? 'EEEE d MMMM' : 'd MMMM yyyy');
}

export function formatClockTime(instant: string): string {
  return format(instant, 'H:mm');
}
