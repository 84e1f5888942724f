import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useSession } from '../../core/session/context.ts';
import { useMe } from '../../core/session/me.ts';
import type { NotificationAdapter } from '../../platform/notifications.ts';
import { SwitchRow } from '../../ui/controls/switch-row.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { requestNotificationPermission } from '../notifications/permission.ts';
import { useSaveSetting } from './use-save-setting.ts';

export function NotificationSettings(): ReactElement | null {
  const me = useMe();
  const adapter = useSession().platform.notifications;
  const saveSetting = useSaveSetting();
  if (!adapter && me.email === null) return null;

  return (
    <Section title="Notifications">
      <RowGroup>
        {adapter && <PermissionRow adapter={adapter} />}
        {me.email !== null && (
          <SwitchRow
            label="E-mail me about my events"
            hint="A spot given or taken away, a change of plan, a host's message or a community letting you in."
            value={me.receivesEmail}
            onChange={(receivesEmail) => saveSetting({ receivesEmail })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function PermissionRow({ adapter }: { adapter: NotificationAdapter }): ReactElement {
  const session = useSession();
  // As a query, it is read again when the user returns from the system's settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: adapter.getPermission,
    meta: { isTransient: true },
  });
  const { onPress } = useAction(async () => {
    if (permission !== 'requestable') return Linking.openSettings();
    await requestNotificationPermission(session);
    await refetch();
  });

  return (
    <ListRow
      title="Alerts and reminders on this phone"
      subtitle={permission && (permission === 'granted' ? 'On' : 'Off')}
      onPress={onPress}
    />
  );
}
