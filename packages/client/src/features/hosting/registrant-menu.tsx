import { useNavigation } from '@react-navigation/native';
import type { SeriesScope } from '@turnout/domain/events/event-input.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { isActiveStatus } from '@turnout/domain/events/registration.ts';
import type { RegisterStatus } from '@turnout/domain/hosting/register.ts';
import MailX from 'lucide-react-native/icons/mail-x';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { MenuButton, type MenuAction } from '../../ui/overlay/action-menu.tsx';
import { useConfirm } from '../../ui/overlay/confirm.tsx';
import { useAction } from '../../ui/use-action.ts';
import { setRemovalCommand, withdrawInvitationCommand, type RegistrantPayload } from './commands.ts';

const SERIES_WITHDRAW_LABELS: Record<SeriesScope, string> = {
  this: 'Withdraw invitation to this date',
  later: 'Withdraw invitation to this and later dates',
};

interface RegistrantMenuProps {
  event: EventView;
  status: RegisterStatus;
  payload: RegistrantPayload;
}

export function RegistrantMenu(props: RegistrantMenuProps): ReactElement {
  const navigation = useNavigation();
  const { userId, displayName } = props.payload;
  const actions = [
    { label: 'View profile', icon: User, onPress: () => navigation.navigate('Person', { userId }) },
    useReadmitAction(props),
    useRemoveAction(props),
    useWithdrawAction(props, 'this'),
    useWithdrawAction(props, 'later'),
  ].filter((action) => action !== null);
  return <MenuButton label={`Options for ${displayName}`} actions={actions} />;
}

// Each hook returns null when its action does not apply to the person.

function useReadmitAction({ status, payload }: RegistrantMenuProps): MenuAction | null {
  const outbox = useOutbox();
  const { onPress } = useAction(() =>
    outbox.enqueue(setRemovalCommand, { ...payload, isRemoved: false }),
  );
  return status === 'removed' ? { label: 'Readmit', icon: UserCheck, onPress } : null;
}

function useRemoveAction({ event, status, payload }: RegistrantMenuProps): MenuAction | null {
  const outbox = useOutbox();
  const confirm = useConfirm();
  const { onPress } = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Remove ${payload.displayName}?`,
      message: "They lose their place and the chat, and can't rejoin until you readmit them.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await outbox.enqueue(setRemovalCommand, { ...payload, isRemoved: true });
  });
  if (!isActiveStatus(status) || payload.userId === event.hostId) return null;
  return { label: 'Remove from event', icon: UserX, isDestructive: true, onPress };
}

function useWithdrawAction(
  { event, status, payload }: RegistrantMenuProps,
  scope: SeriesScope,
): MenuAction | null {
  const outbox = useOutbox();
  const { onPress } = useAction(() =>
    outbox.enqueue(withdrawInvitationCommand, { ...payload, scope }),
  );
  const hasScopes = event.seriesId !== null && event.status !== 'draft';
  if (status !== 'invited' || (scope === 'later' && !hasScopes)) return null;
  const label = hasScopes ? SERIES_WITHDRAW_LABELS[scope] : 'Withdraw invitation';
  return { label, icon: MailX, onPress };
}
