import { useNavigation } from '@react-navigation/native';
import type { SeriesScope } from '@turnout/domain/events/event-input.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import { isActiveStatus } from '@turnout/domain/events/spots.ts';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { discardEdits } from '../../../core/outbox/edits.ts';
import { useOutbox } from '../../../core/outbox/hooks.ts';
import { useAction } from '../../../ui/hooks/use-action.ts';
import { useConfirmedAction } from '../../../ui/hooks/use-confirmed-action.ts';
import { useGoBack } from '../../../ui/hooks/use-go-back.ts';
import { useNow } from '../../../ui/hooks/use-now.ts';
import { MenuButton, type MenuAction } from '../../../ui/overlay/action-menu.tsx';
import { useSafetyActions } from '../../safety/use-safety-actions.ts';
import { cancelEventCommand, deleteDraftCommand, setRegistrationCommand } from '../commands.ts';
import { useUnsentEdits } from '../unsent-edits.ts';
import { ExtendSeriesSheet } from './extend-series-sheet.tsx';

const SERIES_CANCEL_LABELS: Record<SeriesScope, string> = {
  this: 'Cancel this date',
  later: 'Cancel this and later dates',
};

interface EventMenuProps {
  event: EventView;
  /** Listed for a host only. */
  hostActions: MenuAction[];
}

export function EventMenu({ event, hostActions }: EventMenuProps): ReactElement {
  const [isExtending, setIsExtending] = useState(false);
  const actions = [
    ...(event.isHost ? hostActions : []),
    useDuplicateAction(event),
    getExtendAction(event, () => setIsExtending(true)),
    useCancelAction(event, 'this'),
    useCancelAction(event, 'later'),
    useDeleteDraftAction(event),
    useRemoveCancelledAction(event),
    ...useSafetyActions({ kind: 'event', id: event.id, author: event.host }),
  ].filter((action) => action !== null);
  return (
    <>
      <MenuButton label="Event options" actions={actions} />
      <ExtendSeriesSheet event={event} isOpen={isExtending} onClose={() => setIsExtending(false)} />
    </>
  );
}

// Each function returns null when its action does not apply to the event.

function useDuplicateAction(event: EventView): MenuAction | null {
  const navigation = useNavigation();
  if (!event.isHost) return null;
  return {
    label: 'Duplicate',
    icon: CopyPlus,
    onPress: () => navigation.navigate('DuplicateEvent', { eventId: event.id }),
  };
}

function getExtendAction(event: EventView, onPress: () => void): MenuAction | null {
  if (!event.isHost || !event.seriesId || event.status === 'draft') return null;
  return { label: 'Add more dates', icon: Repeat, onPress };
}

function useCancelAction(event: EventView, scope: SeriesScope): MenuAction | null {
  const outbox = useOutbox();
  const now = useNow();
  const label = event.seriesId ? SERIES_CANCEL_LABELS[scope] : 'Cancel this event';
  const { onPress } = useConfirmedAction(
    {
      title: `${label}?`,
      message: "Everyone who signed up will be told. You can't undo this.",
      confirmLabel: label,
      cancelLabel: 'Keep it',
      isDestructive: true,
    },
    async () => {
      await outbox.enqueue(cancelEventCommand, { eventId: event.id, title: event.title, scope });
    },
  );

  if (!event.isHost || getClosedReason(event, now)) return null;
  if (scope === 'later' && !event.seriesId) return null;
  return { label, icon: CalendarX, isDestructive: true, onPress };
}

function useDeleteDraftAction(event: EventView): MenuAction | null {
  const outbox = useOutbox();
  const goBack = useGoBack();
  const unsentEdits = useUnsentEdits(event.id);
  const { onPress } = useConfirmedAction(
    {
      title: event.seriesId ? 'Delete this draft and all its dates?' : 'Delete this draft?',
      message: "You can't undo this.",
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    async () => {
      await discardEdits(outbox, unsentEdits);
      await outbox.submit(deleteDraftCommand, { eventId: event.id, title: event.title });
      goBack();
    },
  );

  if (event.status !== 'draft') return null;
  return { label: 'Delete draft', icon: Trash, isDestructive: true, onPress };
}

function useRemoveCancelledAction(event: EventView): MenuAction | null {
  const outbox = useOutbox();
  const goBack = useGoBack();
  const { onPress } = useAction(async () => {
    const payload = { eventId: event.id, title: event.title, isJoined: false };
    await outbox.enqueue(setRegistrationCommand, payload);
    goBack();
  });

  if (event.status !== 'cancelled' || event.isHost) return null;
  if (!isActiveStatus(event.registration.status)) return null;
  return { label: 'Remove from my events', icon: CalendarX, onPress };
}
