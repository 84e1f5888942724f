import type { CommentView } from '@turnout/domain/posts/comment.ts';
import { formatAge } from '@turnout/domain/time/age.ts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useOutbox, useOutboxEntries } from '../../../core/outbox/hooks.ts';
import { useConfirmedAction } from '../../../ui/hooks/use-confirmed-action.ts';
import { useNow } from '../../../ui/hooks/use-now.ts';
import { Row, Stack } from '../../../ui/layout/stack.tsx';
import { MenuButton } from '../../../ui/overlay/action-menu.tsx';
import { Text } from '../../../ui/text.tsx';
import { space } from '../../../ui/theme/tokens.ts';
import { useSafetyActions } from '../../safety/use-safety-actions.ts';
import { EntryStatus } from '../../sync/entry-status.tsx';
import { ProfileLink } from '../../users/profile-link.tsx';
import { createCommentCommand, deleteCommentCommand } from '../commands.ts';

export function CommentRow({ comment }: { comment: CommentView }): ReactElement {
  const { id, author, text, createdAt, canDelete } = comment;
  const now = useNow();
  const outbox = useOutbox();
  const safetyActions = useSafetyActions({ kind: 'comment', id, author });
  const [creationEntry] = useOutboxEntries(
    createCommentCommand,
    ({ preview }) => preview.id === id,
  );
  const [deletionEntry] = useOutboxEntries(deleteCommentCommand, (payload) => payload.id === id);
  const entry = creationEntry ?? deletionEntry;

  const deleteAction = useConfirmedAction(
    {
      title: 'Delete this comment?',
      message: "It will be gone for everyone. You can't undo this.",
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    async () => {
      // An unsent comment is deleted on the server too, since only the response may have been lost.
      await outbox.enqueue(deleteCommentCommand, { id });
      if (creationEntry) await outbox.discardEntry(creationEntry);
    },
  );

  return (
    <Row gap="md" align="flex-start" style={{ paddingVertical: space.md }}>
      <ProfileLink user={author} />
      <Stack flex>
        <Row>
          <Text variant="detailStrong" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="caption" color="muted" style={{ flexShrink: 0 }}>
            {formatAge(createdAt, now)}
          </Text>
        </Row>
        <Text selectable>{text}</Text>
        {entry && <EntryStatus entry={entry} />}
      </Stack>
      <MenuButton
        label="Comment options"
        actions={canDelete ? [{ ...deleteAction, icon: Trash2 }, ...safetyActions] : safetyActions}
      />
    </Row>
  );
}
