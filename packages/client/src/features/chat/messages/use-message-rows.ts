import type { Message } from '@turnout/domain/chat/message.ts';
import { useMemo } from 'react';
import { useOutboxEntries } from '../../../core/outbox/hooks.ts';
import { useMe } from '../../../core/session/me.ts';
import { useNow } from '../../../ui/hooks/use-now.ts';
import { useBlockedUsers } from '../../safety/use-blocked-users.ts';
import { isSameChat, type ChatReference } from '../chat-reference.ts';
import { deleteMessageCommand, sendMessageCommand } from '../commands.ts';
import { applyUnsentChanges, groupMessages, type MessageRow } from './message-rows.ts';

export function useMessageRows(chat: ChatReference, messages: Message[]): MessageRow[] {
  const sender = useMe();
  const now = useNow();
  const isInChat = (payload: ChatReference): boolean => isSameChat(payload, chat);
  const sendEntries = useOutboxEntries(sendMessageCommand, isInChat);
  const deleteEntries = useOutboxEntries(deleteMessageCommand, isInChat);
  const blockedUsers = useBlockedUsers();
  return useMemo(() => {
    const visibleMessages = messages.filter(
      ({ senderId }) => !blockedUsers.some((user) => user.id === senderId),
    );
    return groupMessages(
      applyUnsentChanges(visibleMessages, { sendEntries, deleteEntries, sender, now }),
    );
  }, [messages, sendEntries, deleteEntries, blockedUsers, sender, now]);
}
