import { NavigationContainerRefContext, useLinkTo, type Route } from '@react-navigation/native';
import type { ThreadView } from '@turnout/domain/chat/thread.ts';
import { findEventId, getDirectChatPath } from '@turnout/domain/links/screen-paths.ts';
import type { NotificationView } from '@turnout/domain/notifications/notification.ts';
import { use, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { getQueryKey } from '../../core/query/cache.ts';
import { useApiQuery } from '../../core/query/hooks.ts';
import { useSession } from '../../core/session/context.ts';
import type { SessionServices } from '../../core/session/services.ts';
import { NotificationPopup } from '../../ui/overlay/notification-popup.tsx';
import { deliverNotifications, scheduleReminders } from './delivery.ts';
import { useNotifications } from './queries.ts';

/** Shows each new notification through the system, or in the app where the system will not. */
export function NotificationPresenter(): ReactElement | null {
  const session = useSession();
  const adapter = session.platform.notifications;
  const container = use(NavigationContainerRefContext);
  const linkTo = useLinkTo();
  const [popup, setPopup] = useState<NotificationView | null>(null);
  const notifications = useNotifications().data?.pages[0]?.items;
  useScheduledReminders();

  const showNotification = useEffectEvent(async (notification: NotificationView) => {
    if (isAlreadyVisible(session, notification, container?.getCurrentRoute())) return;
    if ((await adapter?.getPermission()) === 'granted')
      await adapter?.showNotification(notification);
    else setPopup(notification);
  });
  useEffect(() => {
    if (!notifications) return;
    deliverNotifications(session, notifications, (item) => showNotification(item)).catch(
      console.warn,
    );
  }, [session, notifications]);

  useEffect(() => {
    adapter?.startPolling().catch(console.warn);
    return adapter?.subscribeToTaps(linkTo);
  }, [adapter, linkTo]);

  const isPopupUnread = notifications?.some(({ id, isRead }) => id === popup?.id && !isRead);
  if (!popup || !isPopupUnread) return null;
  return (
    <NotificationPopup
      key={popup.id}
      title={popup.title}
      body={popup.body}
      onOpen={() => linkTo(popup.path)}
      onClose={() => setPopup(null)}
    />
  );
}

function useScheduledReminders(): void {
  const session = useSession();
  // Not stored: at the next start, a stored list would undo what a background poll had scheduled.
  const { data, dataUpdatedAt } = useApiQuery(
    'listReminders',
    {},
    { enabled: Boolean(session.platform.notifications), isTransient: true },
  );
  useEffect(() => {
    if (data) scheduleReminders(session, data.items).catch(console.warn);
  }, [session, data, dataUpdatedAt]);
}

/** True while the user is looking at the inbox, or at the chat that the notification is about. */
function isAlreadyVisible(
  { queryClient }: SessionServices,
  { path }: NotificationView,
  route: Route<string> | undefined,
): boolean {
  if (!route || AppState.currentState === 'background') return false;
  const { name, params = {} } = route;
  if (name === 'Notifications') return true;
  if (name === 'DirectChat' && 'userId' in params)
    return path === getDirectChatPath(String(params.userId));
  if (!('threadId' in params)) return false;
  const threadKey = getQueryKey('getThread', { params: { id: String(params.threadId) } });
  const thread = queryClient.getQueryData<ThreadView>(threadKey);
  if (thread?.peer) return path === getDirectChatPath(thread.peer.id);
  return thread?.kind === 'event' && thread.refId === findEventId(path);
}
