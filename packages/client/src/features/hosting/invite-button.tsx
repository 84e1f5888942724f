import { useMutation } from '@tanstack/react-query';
import type { SeriesScope } from '@turnout/domain/events/event-input.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { REGISTER_STATUS_LABELS, type Registrant } from '@turnout/domain/hosting/register.ts';
import { formatPeopleCount } from '@turnout/domain/units/count.ts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { Button } from '../../ui/controls/button.tsx';
import { SegmentedControl } from '../../ui/controls/segmented-control.tsx';
import { ErrorText } from '../../ui/fields/error-text.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';
import { inviteCommand } from '../events/commands.ts';
import { ConnectionPicker } from '../events/invitations/connection-picker.tsx';
import { SCOPE_OPTIONS } from '../events/labels.ts';
import { CommunityInvitations } from './community-invitations.tsx';

interface InviteButtonProps {
  event: EventView;
  registrants: Registrant[];
}

export function InviteButton({ event, registrants }: InviteButtonProps): ReactElement {
  const outbox = useOutbox();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [userIds, setUserIds] = useState<string[]>([]);
  const [scope, setScope] = useState<SeriesScope>('this');
  const isDraft = event.status === 'draft';
  const invitation = useMutation({
    mutationFn: () =>
      outbox.submit(inviteCommand, { eventId: event.id, title: event.title, userIds, scope }),
    onSuccess: (outcome) => {
      const message = isDraft ? "They'll be notified when you publish" : 'Invitations sent';
      if (outcome === 'sent') showToast(message);
      setIsOpen(false);
      setUserIds([]);
    },
  });

  function getRowState(userId: string): { hint?: string; isDisabled?: boolean } {
    const status = registrants.find((registrant) => registrant.id === userId)?.status;
    if (!status) return {};
    // Someone on this date's register can still be invited to the later dates.
    const isDisabled = scope === 'this' && !userIds.includes(userId);
    return { hint: REGISTER_STATUS_LABELS[status], isDisabled };
  }

  return (
    <>
      <Button
        label="Invite"
        icon={UserPlus}
        variant="tinted"
        flex
        onPress={() => setIsOpen(true)}
      />
      <ConnectionPicker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        selectedIds={userIds}
        onChange={setUserIds}
        getRowState={getRowState}
        header={
          !isDraft && (
            <CommunityInvitations event={event} scope={scope} onInvited={() => setIsOpen(false)} />
          )
        }
        footer={
          <>
            {event.seriesId !== null && !isDraft && (
              <SegmentedControl
                label="Invite to"
                options={SCOPE_OPTIONS}
                value={scope}
                onChange={setScope}
              />
            )}
            {invitation.error && <ErrorText message={invitation.error.message} />}
            <Button
              label={userIds.length > 0 ? `Invite ${formatPeopleCount(userIds.length)}` : 'Invite'}
              isDisabled={userIds.length === 0}
              isBusy={invitation.isPending}
              onPress={invitation.mutate}
            />
          </>
        }
      />
    </>
  );
}
