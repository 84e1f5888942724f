import { useNavigation } from '@react-navigation/native';
import type { EventView } from '@turnout/domain/events/event.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/button.tsx';
import { useNow } from '../../ui/hooks/use-now.ts';
import { Row } from '../../ui/layout/stack.tsx';

/** "Open chat" for the host and those going, and "Ask the host" while the event is upcoming. */
export function EventChatActions({ event }: { event: EventView }): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const { host, isHost, registration, status, threadId } = event;
  const isMember = status !== 'draft' && (isHost || registration.status === 'going');
  const canAskHost = !isHost && host !== null && getClosedReason(event, now) === null;
  if (!isMember && !canAskHost) return null;

  return (
    <Row wrap>
      {isMember && (
        <Button
          flex
          label="Open chat"
          icon={MessageCircle}
          variant="tinted"
          onPress={() => navigation.navigate('Thread', { threadId })}
        />
      )}
      {canAskHost && (
        <Button
          flex
          label="Ask the host"
          variant="neutral"
          onPress={() =>
            navigation.navigate('DirectChat', { userId: host.id, displayName: host.displayName })
          }
        />
      )}
    </Row>
  );
}
