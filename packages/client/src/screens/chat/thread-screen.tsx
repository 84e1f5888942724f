import type { ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { useThread, useThreadLog } from '../../features/chat/use-thread.ts';
import { ChatLayout } from './chat-layout.tsx';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { threadId } = route.params;
  const thread = useThread(threadId);
  const query = useThreadLog(threadId);
  const chat = { threadId, peerId: thread?.peer?.id };
  return <ChatLayout key={threadId} chat={chat} thread={thread} query={query} />;
}
