import { NO_SHOW_PERIOD_DAYS } from '@turnout/domain/events/draw.ts';
import { getStartTime } from '@turnout/domain/events/event-time.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { canTakeAttendance } from '@turnout/domain/events/lifecycle.ts';
import type { Registrant } from '@turnout/domain/hosting/register.ts';
import { formatLocalDate } from '@turnout/domain/time/local-time.ts';
import { formatPeopleCount } from '@turnout/domain/units/count.ts';
import Download from 'lucide-react-native/icons/download';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { downloadFile } from '../../core/download.ts';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { useSession } from '../../core/session/context.ts';
import { useMe } from '../../core/session/me.ts';
import { useAction } from '../../ui/hooks/use-action.ts';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import { useNow } from '../../ui/hooks/use-now.ts';
import { MenuButton, type MenuAction } from '../../ui/overlay/action-menu.tsx';
import { setNoShowsCommand } from './door/commands.ts';
import { canMarkNoShows, isUnaccountedFor } from './register.ts';

interface RegisterMenuProps {
  event: EventView;
  registrants: Registrant[];
  onAddGuest: () => void;
}

export function RegisterMenu({ event, registrants, onAddGuest }: RegisterMenuProps): ReactElement {
  const actions = [
    canTakeAttendance(event) ? { label: 'Add by name', icon: UserPlus, onPress: onAddGuest } : null,
    useNoShowsAction(event, registrants),
    useExportAction(event),
  ].filter((action) => action !== null);
  return <MenuButton label="Register options" actions={actions} />;
}

function useNoShowsAction(event: EventView, registrants: Registrant[]): MenuAction | null {
  const outbox = useOutbox();
  const now = useNow();
  const me = useMe();
  // The host who takes the register is present, whether or not they checked themselves in.
  const userIds = registrants
    .filter((registrant) => isUnaccountedFor(registrant) && registrant.id !== me.id)
    .map((registrant) => registrant.id);
  const { onPress } = useConfirmedAction(
    {
      title: `Mark a no-show for ${formatPeopleCount(userIds.length)}?`,
      message: `This covers everyone else who isn't checked in. They're told, and come last in draws for ${NO_SHOW_PERIOD_DAYS} days. Only they and the hosts see it.`,
      confirmLabel: 'Mark no-shows',
    },
    () => outbox.enqueue(setNoShowsCommand, { eventId: event.id, userIds, isNoShow: true }),
  );
  if (userIds.length === 0 || !canMarkNoShows(event, now)) return null;
  return { label: 'Mark the rest as no-shows', icon: UserMinus, onPress };
}

function useExportAction(event: EventView): MenuAction {
  const session = useSession();
  const fileName = `register-${formatLocalDate(getStartTime(event), 'yyyy-MM-dd')}.csv`;
  const { onPress } = useAction(() =>
    downloadFile(session, 'exportRegister', { params: { id: event.id } }, fileName),
  );
  return { label: 'Export as CSV', icon: Download, onPress };
}
