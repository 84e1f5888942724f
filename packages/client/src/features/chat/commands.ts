import type { ResponseOf } from '@turnout/domain/api/contract.ts';
import { isAccessError } from '@turnout/domain/api/errors.ts';
import type { MessageContent } from '@turnout/domain/chat/message.ts';
import type { ThreadView, UnreadThread } from '@turnout/domain/chat/thread.ts';
import type { Command } from '../../core/outbox/command.ts';
import { getQueryKey, setCachedResponse } from '../../core/query/cache.ts';
import { updateCachedEntities } from '../../core/query/update-entities.ts';
import type { SessionServices } from '../../core/session/services.ts';
import { addPhotoUpload } from '../photos/upload.ts';
import type { ChatReference } from './chat-reference.ts';
import { getThreadSync } from './sync/thread-sync.ts';

const MAX_DESCRIBED_TEXT_LENGTH = 60;

type MessageReference = ChatReference & { messageId: string };

export type OutgoingMessage = MessageReference & MessageContent;

function getMessageSubject({ messageId }: MessageReference): string {
  return `message:${messageId}`;
}

export const sendMessageCommand = addPhotoUpload<OutgoingMessage>({
  type: 'chat.send-message',
  describe: ({ text }) =>
    text === '' || text.length > MAX_DESCRIBED_TEXT_LENGTH ? 'Send a message' : `Send “${text}”`,
  // The outbox already keeps the order. A subject for the thread would let one refusal hold up the rest.
  getSubject: getMessageSubject,
  async send({ session }, message) {
    const { messageId, text, photoUrl } = message;
    const threadId = await resolveThreadId(session, message);
    await getThreadSync(session, threadId).sendMessage(messageId, { text, photoUrl });
  },
});

export const deleteMessageCommand: Command<MessageReference> = {
  type: 'chat.delete-message',
  describe: () => 'Delete a message',
  getSubject: getMessageSubject,
  async send({ api, session }, { messageId, ...chat }) {
    try {
      const threadId = await resolveThreadId(session, chat);
      const message = await api.deleteMessage({ params: { id: threadId, messageId } });
      getThreadSync(session, threadId).storeMessage(message);
    } catch (error) {
      // A message that was deleted before it was sent does not exist on the server.
      if (!isAccessError(error)) throw error;
    }
  },
};

/** Has the server create the thread of a direct chat that was started without a connection. */
async function resolveThreadId(
  { api, queryClient }: SessionServices,
  chat: ChatReference,
): Promise<string> {
  if (chat.threadId !== null) return chat.threadId;
  const input = { params: { userId: chat.peerId } };
  const thread = await api.openDirectThread(input);
  await setCachedResponse(queryClient, 'openDirectThread', input, thread);
  return thread.id;
}

interface ReadMarker {
  threadId: string;
  throughSeq: number;
}

export function isCoveredBy(thread: UnreadThread, { threadId, throughSeq }: ReadMarker): boolean {
  return thread.id === threadId && thread.lastSeq <= throughSeq;
}

export const markThreadReadCommand: Command<ReadMarker> = {
  type: 'chat.mark-read',
  describe: () => 'Mark a chat as read',
  getSubject: ({ threadId }) => `read-marker:${threadId}`,
  isCollapsible: true,
  async send({ api, queryClient }, marker) {
    const { threadId, throughSeq } = marker;
    await api.markThreadRead({ params: { id: threadId }, body: { throughSeq } });
    updateCachedEntities(queryClient, isThreadView, (thread) =>
      isCoveredBy(thread, marker) ? { ...thread, unreadCount: 0 } : thread,
    );
    queryClient.setQueryData<ResponseOf<'listUnreadThreads'>>(
      getQueryKey('listUnreadThreads', {}),
      (page) =>
        page && { ...page, items: page.items.filter((thread) => !isCoveredBy(thread, marker)) },
    );
  },
};

export const setThreadMutedCommand: Command<{ threadId: string; isMuted: boolean }> = {
  type: 'chat.set-muted',
  describe: ({ isMuted }) => `${isMuted ? 'Mute' : 'Unmute'} a chat`,
  getSubject: ({ threadId }) => `mute:${threadId}`,
  isCollapsible: true,
  async send({ api, queryClient }, { threadId, isMuted }) {
    await api.setThreadMuted({ params: { id: threadId }, body: { isMuted } });
    updateCachedEntities(queryClient, isThreadView, (thread) =>
      thread.id === threadId ? { ...thread, isMuted } : thread,
    );
  },
};

function isThreadView(value: object): value is ThreadView {
  return 'lastSeq' in value && 'unreadCount' in value;
}

export const chatCommands: Command[] = [
  sendMessageCommand,
  deleteMessageCommand,
  setThreadMutedCommand,
  markThreadReadCommand,
];
