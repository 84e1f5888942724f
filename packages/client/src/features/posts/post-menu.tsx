import { useNavigation } from '@react-navigation/native';
import type { PostView } from '@turnout/domain/posts/post.ts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useOutbox, useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useMe } from '../../core/session/me.ts';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import { MenuButton, type MenuAction } from '../../ui/overlay/action-menu.tsx';
import { useSafetyActions } from '../safety/use-safety-actions.ts';
import { useIsCommunityHost } from '../users/my-communities.ts';
import { createPostCommand, deletePostCommand } from './commands.ts';

export function PostMenu({ post }: { post: PostView }): ReactElement {
  const actions = [
    useCommunityAction(post),
    useDeleteAction(post),
    ...useSafetyActions({ kind: 'post', id: post.id, author: post.author }),
  ].filter((action) => action !== null);
  return <MenuButton label="Post options" actions={actions} />;
}

// Each hook returns null when its action does not apply to the post.

function useCommunityAction({ communityId }: PostView): MenuAction | null {
  const navigation = useNavigation();
  if (!communityId) return null;
  return {
    label: 'View community',
    icon: UsersRound,
    onPress: () => navigation.navigate('CommunityDetail', { communityId }),
  };
}

function useDeleteAction({ id, kind, authorId, communityId }: PostView): MenuAction | null {
  const me = useMe();
  const isCommunityHost = useIsCommunityHost(communityId);
  const outbox = useOutbox();
  const [creationEntry] = useOutboxEntries(createPostCommand, ({ preview }) => preview.id === id);
  const action = useConfirmedAction(
    {
      title: `Delete this ${kind}?`,
      message: "It will be gone for everyone. You can't undo this.",
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    async () => {
      // An unsent post is deleted on the server too, since only the response may have been lost.
      await outbox.enqueue(deletePostCommand, { id, kind });
      if (creationEntry) await outbox.discardEntry(creationEntry);
    },
  );

  if (authorId !== me.id && !isCommunityHost) return null;
  return { ...action, icon: Trash2 };
}
