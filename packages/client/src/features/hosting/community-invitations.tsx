import type { CommunityView } from '@turnout/domain/communities/community.ts';
import type { SeriesScope } from '@turnout/domain/events/event-input.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { getMainActivity } from '@turnout/domain/interests/activity.ts';
import { formatQuantity } from '@turnout/domain/units/count.ts';
import type { ReactElement } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { Button } from '../../ui/controls/button.tsx';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';
import { useHostedCommunities } from '../users/my-communities.ts';
import { inviteCommunityCommand } from './commands.ts';

interface CommunityInvitationsProps {
  event: EventView;
  scope: SeriesScope;
  onInvited: () => void;
}

/** A row for each community that the user hosts. */
export function CommunityInvitations(props: CommunityInvitationsProps): ReactElement[] {
  return useHostedCommunities().map((community) => (
    <CommunityRow key={community.id} {...props} community={community} />
  ));
}

function CommunityRow({
  event,
  scope,
  onInvited,
  community,
}: CommunityInvitationsProps & { community: CommunityView }): ReactElement {
  const outbox = useOutbox();
  const showToast = useToast();
  const action = useConfirmedAction(
    {
      title: `Invite everyone in ${community.name}?`,
      message: `Its members are invited to ${scope === 'later' ? 'this and later dates' : event.title}, and notified once.`,
      confirmLabel: 'Invite all',
    },
    async () => {
      const outcome = await outbox.submit(inviteCommunityCommand, {
        eventId: event.id,
        title: event.title,
        communityId: community.id,
        communityName: community.name,
        scope,
      });
      if (outcome === 'sent') showToast('Invitations sent');
      onInvited();
    },
  );
  return (
    <ListRow
      leading={<ActivityIcon activity={getMainActivity(community)} size="small" />}
      title={community.name}
      subtitle={formatQuantity(community.memberCount, 'member')}
      actions={
        <Button
          {...action}
          accessibleName={`Invite all of ${community.name}`}
          variant="tinted"
          size="compact"
        />
      }
    />
  );
}
