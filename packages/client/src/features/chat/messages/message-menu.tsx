import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useApiQuery } from '../../../core/query/hooks.ts';
import { useSession } from '../../../core/session/context.ts';
import { useConfirmedAction } from '../../../ui/hooks/use-confirmed-action.ts';
import { useCopyText } from '../../../ui/hooks/use-copy-text.ts';
import { ActionMenu, type MenuAction } from '../../../ui/overlay/action-menu.tsx';
import { useToast } from '../../../ui/overlay/toast.tsx';
import { useSafetyActions } from '../../safety/use-safety-actions.ts';
import type { ChatReference } from '../chat-reference.ts';
import { deleteMessageCommand } from '../commands.ts';
import { findLinks } from './links.ts';
import type { ShownMessage } from './message-rows.ts';

interface MessageMenuProps {
  chat: ChatReference;
  message: ShownMessage;
  isOpen: boolean;
  onClose: () => void;
}

export function MessageMenu({ chat, message, isOpen, onClose }: MessageMenuProps): ReactElement {
  const isOwn = message.senderId === useSession().userId;
  const canModerate = useCanModerate(chat);
  const textActions = useTextActions(message.text);
  const deleteAction = useDeleteAction(chat, message);
  const senderActions = useSenderActions(message);
  const actions = [
    ...textActions,
    ...(isOwn ? [] : senderActions),
    ...(isOwn || canModerate ? [deleteAction] : []),
  ];
  return <ActionMenu title="Message options" actions={actions} isOpen={isOpen} onClose={onClose} />;
}

/** Reads the thread that the screen has loaded. */
function useCanModerate(chat: ChatReference): boolean {
  const id = chat.threadId ?? '';
  return (
    useApiQuery('getThread', { params: { id } }, { enabled: false }).data?.canModerate ?? false
  );
}

function useTextActions(text: string): MenuAction[] {
  const showToast = useToast();
  const copyText = useCopyText(text);
  if (text === '') return [];

  const linkActions = findLinks(text).map(({ url, host }) => ({
    label: `Open ${host}`,
    icon: ExternalLink,
    onPress: () =>
      void Linking.openURL(url).catch(() => showToast("This link can't be opened", 'error')),
  }));
  return [...linkActions, { label: 'Copy text', icon: Copy, onPress: copyText }];
}

function useSenderActions({ id, sender }: ShownMessage): MenuAction[] {
  const navigation = useNavigation();
  const safetyActions = useSafetyActions({ kind: 'message', id, author: sender });
  if (!sender) return safetyActions;
  const openProfile = (): void => navigation.navigate('Person', { userId: sender.id });
  return [{ label: 'View profile', icon: CircleUser, onPress: openProfile }, ...safetyActions];
}

function useDeleteAction(
  chat: ChatReference,
  { id: messageId, sendEntry }: ShownMessage,
): MenuAction {
  const { outbox } = useSession();
  const { onPress } = useConfirmedAction(
    {
      title: 'Delete this message?',
      message: 'It will be removed for everyone in this chat.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    async () => {
      // An unsent message may have reached the server already, so it is deleted there too.
      await outbox.enqueue(deleteMessageCommand, { ...chat, messageId });
      if (sendEntry) await outbox.discardEntry(sendEntry);
    },
  );
  return { label: 'Delete message', icon: Trash, isDestructive: true, onPress };
}
