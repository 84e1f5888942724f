import type { BlockedUser } from '@turnout/domain/safety/endpoints.ts';
import type { ReactElement } from 'react';
import { useOutbox, useOutboxEntries } from '../../core/outbox/hooks.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Stack } from '../../ui/stack.tsx';
import { space } from '../../ui/tokens.ts';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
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
