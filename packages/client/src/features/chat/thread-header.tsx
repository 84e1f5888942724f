import { useNavigation } from '@react-navigation/native';
import type { ThreadView } from '@turnout/domain/chat/thread.ts';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactElement } from 'react';
import type { Action } from '../../ui/controls/action.ts';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { useNow } from '../../ui/hooks/use-now.ts';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { formatThreadSubtitle } from './labels.ts';
import { MuteButton } from './mute-button.tsx';

interface ThreadHeaderProps {
  thread: ThreadView | undefined;
  /** Shown until `thread` has loaded. */
  fallbackTitle?: string;
}

export const ThreadHeader = memo(function ThreadHeader({
  thread,
  fallbackTitle = 'Chat',
}: ThreadHeaderProps): ReactElement {
  const now = useNow();
  const subjectAction = useSubjectAction(thread);
  return (
    <ScreenHeader
      title={thread?.title ?? fallbackTitle}
      subtitle={thread && formatThreadSubtitle(thread, now)}
      actions={
        <>
          {thread && <MuteButton thread={thread} />}
          {subjectAction && <IconButton {...subjectAction} icon={Info} />}
        </>
      }
    />
  );
});

/** Opens the event, community or person that the thread belongs to. */
function useSubjectAction(thread: ThreadView | undefined): Action | null {
  const navigation = useNavigation();
  if (!thread) return null;
  const { kind, refId, peer } = thread;
  if (peer)
    return {
      label: 'View profile',
      onPress: () => navigation.navigate('Person', { userId: peer.id }),
    };
  if (!refId) return null;
  return kind === 'event'
    ? { label: 'View event', onPress: () => navigation.navigate('EventDetail', { eventId: refId }) }
    : {
        label: 'View community',
        onPress: () => navigation.navigate('CommunityDetail', { communityId: refId }),
      };
}
