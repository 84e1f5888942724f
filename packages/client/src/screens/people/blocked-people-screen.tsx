import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { BlockedUserRow } from '../../features/safety/blocked-user-row.tsx';
import { useBlockedUsers, useBlocksQuery } from '../../features/safety/use-blocked-users.ts';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { QueryView } from '../../ui/query/query-view.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { Text } from '../../ui/text.tsx';

export function BlockedPeopleScreen(): ReactElement {
  const query = useBlocksQuery();
  const users = useBlockedUsers();
  return (
    <Screen header={<ScreenHeader title="Blocked people" />}>
      {users.length > 0 ? (
        <Stack gap="md">
          <Text variant="detail" color="muted">
            You and these people can&apos;t see or contact each other. They aren&apos;t told.
          </Text>
          <RowGroup>
            {users.map((user) => (
              <BlockedUserRow key={user.id} user={user} />
            ))}
          </RowGroup>
        </Stack>
      ) : (
        <QueryView query={query} skeleton={<RowsSkeleton count={3} />}>
          {() => (
            <EmptyState
              icon={ShieldCheck}
              message="You haven't blocked anyone"
              hint="Block is in the menu of every profile, post and message."
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
