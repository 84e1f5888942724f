import { useQuery } from '@tanstack/react-query';
import { Card } from '@turnout/client/ui/layout/card.tsx';
import { Stack } from '@turnout/client/ui/layout/stack.tsx';
import { Banner } from '@turnout/client/ui/status/banner.tsx';
import { EmptyState } from '@turnout/client/ui/status/empty-state.tsx';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { fetchMessages } from '../control-client.ts';
import { MessageCard } from './message-card.tsx';

export function MessageList(): ReactElement {
  const { data: messages, isError } = useQuery({ queryKey: ['messages'], queryFn: fetchMessages });
  return (
    <Stack gap="md">
      {isError && <Banner tone="warning" message="No answer. Is npm run dev still running?" />}
      {messages?.length === 0 && (
        <Card>
          <EmptyState
            icon={Inbox}
            message="No messages yet"
            hint="Ask for a sign-in code, and it appears here."
          />
        </Card>
      )}
      {messages?.map((message, index) => (
        // New messages are prepended, so the index from the end is stable.
        <MessageCard key={messages.length - index} message={message} />
      ))}
    </Stack>
  );
}
