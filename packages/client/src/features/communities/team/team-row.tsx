import { useNavigation } from '@react-navigation/native';
import type { UserSummary } from '@turnout/domain/users/user.ts';
import type { ReactElement, ReactNode } from 'react';
import { useOutboxEntries } from '../../../core/outbox/hooks.ts';
import { ListRow } from '../../../ui/layout/list-row.tsx';
import { Stack } from '../../../ui/layout/stack.tsx';
import { space } from '../../../ui/theme/tokens.ts';
import { EntryStatus } from '../../sync/entry-status.tsx';
import { UserAvatar } from '../../users/user-avatar.tsx';
import { decideMemberCommand, setRoleCommand, type MemberPayload } from './commands.ts';

interface TeamRowProps {
  communityId: string;
  user: UserSummary;
  subtitle?: string;
  /** The controls beside the name. */
  children: ReactNode;
}

/** A person in one of a community's lists, with a host's unsent changes to them. */
export function TeamRow({ communityId, user, subtitle, children }: TeamRowProps): ReactElement {
  const navigation = useNavigation();
  const isMatch = (payload: MemberPayload): boolean =>
    payload.communityId === communityId && payload.userId === user.id;
  const entries = [
    ...useOutboxEntries(setRoleCommand, isMatch),
    ...useOutboxEntries(decideMemberCommand, isMatch),
  ];
  return (
    <Stack>
      <ListRow
        leading={<UserAvatar user={user} />}
        title={user.displayName}
        subtitle={subtitle}
        numberOfLines={2}
        actions={children}
        onPress={() => navigation.navigate('Person', { userId: user.id })}
      />
      {entries.map((entry) => (
        <Stack key={entry.id} style={{ paddingBottom: space.md }}>
          <EntryStatus entry={entry} />
        </Stack>
      ))}
    </Stack>
  );
}
