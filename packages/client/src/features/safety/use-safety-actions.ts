import { useNavigation } from '@react-navigation/native';
import type { BlockedUser } from '@turnout/domain/safety/endpoints.ts';
import type { SubjectKind } from '@turnout/domain/safety/report.ts';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useSession } from '../../core/session/context.ts';
import { useAction } from '../../ui/hooks/use-action.ts';
import type { MenuAction } from '../../ui/overlay/action-menu.tsx';
import { useConfirm } from '../../ui/overlay/confirm.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';
import { setBlockCommand } from './commands.ts';
import { removeUserFromCache } from './remove-user-from-cache.ts';

interface Subject {
  kind: SubjectKind;
  id: string;
  /** The author, sender, host, owner or person. Null once their account is deleted. */
  author: BlockedUser | null;
}

/** The Report and Block actions for a menu. There are none for the user's own content. */
export function useSafetyActions({ kind, id, author }: Subject): MenuAction[] {
  const navigation = useNavigation();
  const { userId } = useSession();
  const blockAction = useBlockAction(author);
  if (author?.id === userId) return [];

  const reportAction: MenuAction = {
    label: `Report ${kind}`,
    icon: Flag,
    onPress: () => navigation.navigate('Report', { subjectKind: kind, subjectId: id }),
  };
  return blockAction ? [reportAction, blockAction] : [reportAction];
}

function useBlockAction(author: BlockedUser | null): MenuAction | null {
  const { outbox, queryClient } = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const { onPress } = useAction(async () => {
    if (!author) return;
    const { id, displayName } = author;
    const isConfirmed = await confirm({
      title: `Block ${displayName}?`,
      message:
        "You won't see each other's profiles, posts or messages. Comments on each other's posts are hidden, and they lose their spot at your events. They won't be told, but they still see what you write in an event or community that they host.",
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await outbox.submit(setBlockCommand, {
      user: { id, displayName },
      isBlocked: true,
    });
    if (outcome === 'queued') removeUserFromCache(queryClient, id);
    showToast(
      outcome === 'queued' ? 'Hidden. Your block is waiting to send' : `${displayName} is blocked`,
    );
  });
  return (
    author && { label: `Block ${author.displayName}`, icon: Ban, isDestructive: true, onPress }
  );
}
