import type { ThreadView } from '@turnout/domain/chat/thread.ts';
import { uniq } from 'es-toolkit/array/uniq';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useSession } from '../../core/session/context.ts';
import type { SessionServices } from '../../core/session/services.ts';
import { sendMessageCommand } from './commands.ts';

/** A direct chat that the server does not list, because its first message is still in the outbox. */
export interface UnlistedChat {
  kind: 'unlisted';
  peerId: string;
  title: string;
}

export type ChatListItem = ThreadView | UnlistedChat;

/** A queued message holds only its recipient's id, so the stored query cache keeps their name. */
export function savePeerName({ queryClient }: SessionServices, peerId: string, name: string): void {
  queryClient.setQueryData(getPeerNameKey(peerId), name);
}

/** Returns a function that puts the unlisted chats, newest first, before the server's threads. */
export function usePrependUnlistedChats(): (threads: ChatListItem[]) => ChatListItem[] {
  const { queryClient } = useSession();
  const entries = useOutboxEntries(sendMessageCommand);
  const peerIds = uniq(entries.flatMap(({ payload }) => payload.peerId ?? []).reverse());

  function toUnlistedChat(peerId: string): UnlistedChat {
    const title = queryClient.getQueryData<string>(getPeerNameKey(peerId)) ?? 'New chat';
    return { kind: 'unlisted', peerId, title };
  }

  return (threads) => {
    const isListed = (peerId: string): boolean =>
      threads.some((thread) => thread.kind === 'direct' && thread.peer?.id === peerId);
    return [...peerIds.filter((peerId) => !isListed(peerId)).map(toUnlistedChat), ...threads];
  };
}

function getPeerNameKey(peerId: string): string[] {
  return ['peerName', peerId];
}
