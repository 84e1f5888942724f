import type { Message } from '@turnout/domain/chat/message.ts';
import { useMemo } from 'react';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useMe } from '../../core/session/me.ts';
import { useNow } from '../../ui/use-now.ts';
import { setBlockCommand } from '../safety/commands.ts';
import { deleteMessageCommand, sendMessageCommand } from './commands.ts';
import { applyUnsentChanges, groupMessages, type MessageRow } from './message-rows.ts';

export function useMessageRows(threadId: string, messages: Message[]): MessageRow[] {
  const sender = useMe();
  const now = useNow();
  const isInThread = (payload: { threadId: string }): boolean => payload.threadId === threadId;
  const sendEntries = useOutboxEntries(sendMessageCommand, isInThread);
  const deleteEntries = useOutboxEntries(deleteMessageCommand, isInThread);
  const blockEntries = useOutboxEntries(setBlockCommand, ({ isBlocked }) => isBlocked);
  return useMemo(() => {
    const visibleMessages = messages.filter(
      ({ senderId }) => !blockEntries.some((entry) => entry.payload.user.id === senderId),
    );
    return groupMessages(
      applyUnsentChanges(visibleMessages, { sendEntries, deleteEntries, sender, now }),
    );
  }, [messages, sendEntries, deleteEntries, blockEntries, sender, now]);
}
