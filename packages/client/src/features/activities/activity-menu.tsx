import { useNavigation } from '@react-navigation/native';
import type { ActivityDetail } from '@turnout/domain/activities/activity.ts';
import { hasTime } from '@turnout/domain/activities/route-points.ts';
import { format } from 'date-fns/format';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { downloadFile } from '../../core/download.ts';
import { isRefusedEntry } from '../../core/outbox/entry.ts';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { useSession } from '../../core/session/context.ts';
import { useAction } from '../../ui/hooks/use-action.ts';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import { useGoBack } from '../../ui/hooks/use-go-back.ts';
import { MenuButton } from '../../ui/overlay/action-menu.tsx';
import { deleteActivityCommand } from './commands.ts';
import { useActivityEntries } from './unsent-activities.ts';

export function ActivityMenu({
  activity: { route, ...activity },
}: {
  activity: ActivityDetail;
}): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const outbox = useOutbox();
  const goBack = useGoBack();
  const entries = useActivityEntries(activity.id);

  const deleteAction = useConfirmedAction(
    {
      title: 'Delete this activity?',
      message:
        "It's removed from your history, totals and moments. A moment with nothing else in it is deleted, with its comments. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    async () => {
      await outbox.enqueue(deleteActivityCommand, { activity });
      // A refused change to the same activity would block the deletion.
      await Promise.all(entries.filter(isRefusedEntry).map(outbox.discardEntry));
      goBack();
    },
  );

  const exportAction = useAction(async () => {
    if (entries.length > 0) throw new Error('You can export this once its changes have been sent');
    const fileName = `${format(activity.startedAt, 'yyyy-MM-dd')}-${activity.type}.gpx`;
    await downloadFile(session, 'exportActivity', { params: { id: activity.id } }, fileName);
  });

  const routeActions = [
    {
      label: 'Trim',
      icon: Scissors,
      onPress: () => navigation.navigate('TrimActivity', { activityId: activity.id }),
    },
    { label: 'Export as GPX', icon: Download, onPress: exportAction.onPress },
  ];

  return (
    <MenuButton
      label="Activity options"
      actions={[
        {
          label: 'Edit',
          icon: Pencil,
          onPress: () => navigation.navigate('EditActivity', { activityId: activity.id }),
        },
        ...(route.some(hasTime) ? routeActions : []),
        { ...deleteAction, icon: Trash2 },
      ]}
    />
  );
}
