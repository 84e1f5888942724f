import type { Standing } from '@turnout/domain/communities/community.ts';
import type { UserSummary } from '@turnout/domain/users/user.ts';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useOutbox } from '../../../core/outbox/hooks.ts';
import { useApiList } from '../../../core/query/hooks.ts';
import { Button } from '../../../ui/controls/button.tsx';
import { useAction } from '../../../ui/hooks/use-action.ts';
import { MenuButton } from '../../../ui/overlay/action-menu.tsx';
import { QueryList } from '../../../ui/query/query-list.tsx';
import { EmptyState } from '../../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../../ui/status/skeleton.tsx';
import { decideMemberCommand, type MemberDecision, type MemberPayload } from './commands.ts';
import { useBanAction } from './member-actions.ts';
import { TeamRow } from './team-row.tsx';

const EMPTY_MESSAGES: Record<Standing, string> = {
  requested: 'No one is waiting to join',
  banned: 'No one is banned',
};

export function NonMemberList({
  communityId,
  standing,
}: {
  communityId: string;
  standing: Standing;
}): ReactElement {
  const query = useApiList('listNonMembers', { params: { id: communityId }, query: { standing } });
  const Controls = standing === 'requested' ? RequestControls : BanControls;
  const renderRow = (user: UserSummary): ReactElement => (
    <TeamRow communityId={communityId} user={user}>
      <Controls communityId={communityId} userId={user.id} displayName={user.displayName} />
    </TeamRow>
  );
  return (
    <QueryList
      query={query}
      variant="rows"
      getKey={(user) => user.id}
      renderItem={renderRow}
      skeleton={<RowsSkeleton />}
      empty={<EmptyState icon={Users} message={EMPTY_MESSAGES[standing]} />}
    />
  );
}

function RequestControls(payload: MemberPayload): ReactElement {
  const approveMember = useDecision(payload, 'approveMember');
  const actions = [
    { label: 'Decline', icon: X, onPress: useDecision(payload, 'declineRequest') },
    useBanAction(payload),
  ];
  return (
    <>
      <Button
        label="Approve"
        accessibleName={`Approve ${payload.displayName}`}
        variant="tinted"
        size="compact"
        onPress={approveMember}
      />
      <MenuButton label={`Options for ${payload.displayName}`} actions={actions} />
    </>
  );
}

function BanControls(payload: MemberPayload): ReactElement {
  const unbanMember = useDecision(payload, 'unbanMember');
  return (
    <Button
      label="Lift ban"
      accessibleName={`Lift ban on ${payload.displayName}`}
      variant="neutral"
      size="compact"
      onPress={unbanMember}
    />
  );
}

function useDecision(payload: MemberPayload, decision: MemberDecision): () => void {
  const outbox = useOutbox();
  return useAction(() => outbox.enqueue(decideMemberCommand, { ...payload, decision })).onPress;
}
