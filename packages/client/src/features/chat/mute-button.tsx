import type { ThreadView } from '@turnout/domain/chat/thread.ts';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { useToast } from '../../ui/overlay/toast.tsx';
import { setThreadMutedCommand } from './commands.ts';
import { useIsThreadMuted } from './mute.ts';

export function MuteButton({ thread }: { thread: ThreadView }): ReactElement {
  const outbox = useOutbox();
  const showToast = useToast();
  const isMuted = useIsThreadMuted(thread);
  const { onPress } = useAction(async () => {
    await outbox.enqueue(setThreadMutedCommand, { threadId: thread.id, isMuted: !isMuted });
    showToast(isMuted ? 'Chat unmuted' : 'Chat muted');
  });
  return (
    <IconButton
      icon={isMuted ? BellOff : Bell}
      label={isMuted ? 'Unmute chat' : 'Mute chat'}
      onPress={onPress}
    />
  );
}
