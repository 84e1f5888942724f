import { useNavigation } from '@react-navigation/native';
import type { SeriesScope } from '@turnout/domain/events/event-input.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { canTakeAttendance } from '@turnout/domain/events/lifecycle.ts';
import { isActiveStatus } from '@turnout/domain/events/spots.ts';
import type { Registrant } from '@turnout/domain/hosting/register.ts';
import MailX from 'lucide-react-native/icons/mail-x';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { useAction } from '../../ui/hooks/use-action.ts';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import { useNow } from '../../ui/hooks/use-now.ts';
import { MenuButton, type MenuAction } from '../../ui/overlay/action-menu.tsx';
import {
  setRemovalCommand,
  withdrawInvitationCommand,
  type RegistrantPayload,
} from './commands.ts';
import { addWalkInCommand, setNoShowsCommand } from './door/commands.ts';
import { canMarkNoShows, hasRoomForWalkIn, isUnaccountedFor } from './register.ts';

const SERIES_WITHDRAW_LABELS: Record<SeriesScope, string> = {
  this: 'Withdraw invitation to this date',
  later: 'Withdraw invitation to this and later dates',
};

interface RegistrantMenuProps {
  event: EventView;
  registrant: Registrant;
  payload: RegistrantPayload;
}

export function RegistrantMenu(props: RegistrantMenuProps): ReactElement {
  const navigation = useNavigation();
  const { userId, displayName } = props.payload;
  const actions = [
    { label: 'View profile', icon: User, onPress: () => navigation.navigate('Person', { userId }) },
    useWalkInAction(props),
    useNoShowAction(props),
    useReadmitAction(props),
    useRemoveAction(props),
    useWithdrawAction(props, 'this'),
    useWithdrawAction(props, 'later'),
  ].filter((action) => action !== null);
  return <MenuButton label={`Options for ${displayName}`} actions={actions} />;
}

// Each hook returns null when its action does not apply to the person.

function useWalkInAction({ event, registrant }: RegistrantMenuProps): MenuAction | null {
  const outbox = useOutbox();
  const { id: userId, displayName, status, cardDigest } = registrant;
  const action = useConfirmedAction(
    {
      title: `Let ${displayName} in?`,
      message: 'They get a spot and are checked in. If the event is full, this adds a spot.',
      confirmLabel: 'Let in as a walk-in',
    },
    () =>
      outbox.enqueue(addWalkInCommand, {
        eventId: event.id,
        walkIn: { userId },
        cardDigest,
        displayName,
      }),
  );
  if (status === 'going' || status === 'removed' || !canTakeAttendance(event)) return null;
  return hasRoomForWalkIn(event) ? { ...action, icon: UserCheck } : null;
}

function useNoShowAction({ event, registrant }: RegistrantMenuProps): MenuAction | null {
  const outbox = useOutbox();
  const now = useNow();
  const { onPress } = useAction(() =>
    outbox.enqueue(setNoShowsCommand, {
      eventId: event.id,
      userIds: [registrant.id],
      isNoShow: !registrant.isNoShow,
    }),
  );
  if (registrant.isNoShow) return { label: 'Undo no-show', icon: UserCheck, onPress };
  if (!isUnaccountedFor(registrant) || !canMarkNoShows(event, now)) return null;
  return { label: 'Mark as no-show', icon: UserMinus, onPress };
}

function useReadmitAction({
  registrant: { status },
  payload,
}: RegistrantMenuProps): MenuAction | null {
  const outbox = useOutbox();
  const { onPress } = useAction(() =>
    outbox.enqueue(setRemovalCommand, { ...payload, isRemoved: false }),
  );
  return status === 'removed' ? { label: 'Readmit', icon: UserCheck, onPress } : null;
}

function useRemoveAction({
  event,
  registrant: { status },
  payload,
}: RegistrantMenuProps): MenuAction | null {
  const outbox = useOutbox();
  const { onPress } = useConfirmedAction(
    {
      title: `Remove ${payload.displayName}?`,
      message: "They lose their spot and the chat, and can't rejoin until you readmit them.",
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    () => outbox.enqueue(setRemovalCommand, { ...payload, isRemoved: true }),
  );
  if (!isActiveStatus(status) || payload.userId === event.hostId) return null;
  return { label: 'Remove from event', icon: UserX, isDestructive: true, onPress };
}

function useWithdrawAction(
  { event, registrant: { status }, payload }: RegistrantMenuProps,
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
