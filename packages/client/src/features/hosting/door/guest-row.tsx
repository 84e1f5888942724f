import type { Guest } from '@turnout/domain/hosting/register.ts';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useOutbox } from '../../../core/outbox/hooks.ts';
import { useConfirmedAction } from '../../../ui/hooks/use-confirmed-action.ts';
import { ListRow } from '../../../ui/layout/list-row.tsx';
import { MenuButton } from '../../../ui/overlay/action-menu.tsx';
import { UserAvatar } from '../../users/user-avatar.tsx';
import { setGuestCommand } from './commands.ts';

export function GuestRow({ eventId, guest }: { eventId: string; guest: Guest }): ReactElement {
  const outbox = useOutbox();
  const removeAction = useConfirmedAction(
    { title: `Remove ${guest.name}?`, confirmLabel: 'Remove walk-in', isDestructive: true },
    () => outbox.enqueue(setGuestCommand, { eventId, guest, isPresent: false }),
  );
  return (
    <ListRow
      title={guest.name}
      subtitle="Walk-in · Checked in"
      leading={<UserAvatar user={{ id: guest.id, displayName: guest.name, photoUrl: null }} />}
      actions={
        <MenuButton
          label={`Options for ${guest.name}`}
          actions={[{ ...removeAction, icon: UserX }]}
        />
      }
    />
  );
}
