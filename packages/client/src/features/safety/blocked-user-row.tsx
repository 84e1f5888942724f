import type { BlockedUser } from '@turnout/domain/safety/endpoints.ts';
import type { ReactElement } from 'react';
import { useOutbox, useOutboxEntries } from '../../core/outbox/hooks.ts';
import { Button } from '../../ui/controls/button.tsx';
import { Avatar } from '../../ui/graphics/avatar.tsx';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { space } from '../../ui/theme/tokens.ts';
import { EntryStatus } from '../sync/entry-status.tsx';
import { setBlockCommand } from './commands.ts';

export function BlockedUserRow({ user }: { user: BlockedUser }): ReactElement {
  const outbox = useOutbox();
  const entry = useOutboxEntries(setBlockCommand, (payload) => payload.user.id === user.id).at(-1);
  const { onPress } = useConfirmedAction(
    {
      title: `Unblock ${user.displayName}?`,
      message: "You'll see each other again, and they can join your events.",
      confirmLabel: 'Unblock',
    },
    () => outbox.enqueue(setBlockCommand, { user, isBlocked: false }),
  );

  return (
    <Stack style={entry && { paddingBottom: space.md }}>
      <ListRow
        leading={<Avatar name={user.displayName} />}
        title={user.displayName}
        actions={
          <Button
            label="Unblock"
            accessibleName={`Unblock ${user.displayName}`}
            variant="neutral"
            size="compact"
            onPress={onPress}
          />
        }
      />
      {entry && <EntryStatus entry={entry} />}
    </Stack>
  );
}
