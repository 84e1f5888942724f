import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState, type ReactElement } from 'react';
import { useOutbox } from '../core/outbox/hooks.ts';
import type { ScreenProps } from '../core/routes.ts';
import { markNotificationsReadCommand } from '../features/notifications/commands.ts';
import { NotificationRow } from '../features/notifications/notification-row.tsx';
import { useNotifications } from '../features/notifications/queries.ts';
import { ScreenHeader } from '../ui/layout/screen-header.tsx';
import { Screen } from '../ui/layout/screen.tsx';
import { QueryList } from '../ui/query/query-list.tsx';
import { EmptyState } from '../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../ui/status/skeleton.tsx';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const outbox = useOutbox();
  const query = useNotifications();
  const notifications = query.data?.pages.flatMap((page) => page.items) ?? [];
  const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);

  // Opening the inbox marks everything as read, but the rows stay marked as new during this visit.
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  const [throughId] = unreadIds;
  useEffect(() => {
    if (throughId) outbox.enqueue(markNotificationsReadCommand, { throughId }).catch(console.warn);
  }, [outbox, throughId]);

  return (
    <Screen layout="fixed" header={<ScreenHeader title="Notifications" />}>
      <QueryList
        query={query}
        variant="rows"
        getKey={(notification) => notification.id}
        renderItem={(notification) => (
          <NotificationRow notification={notification} isNew={newIds.has(notification.id)} />
        )}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            icon={Bell}
            message="News about your events will show up here"
            action={{
              label: 'Find an event',
              onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
            }}
          />
        }
      />
    </Screen>
  );
}
