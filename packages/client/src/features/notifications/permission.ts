import { invalidateEndpoints } from '../../core/query/cache.ts';
import type { SessionServices } from '../../core/session/services.ts';

const HAS_ASKED_KEY = 'has-asked-notification-permission';

export async function requestNotificationPermission({
  platform,
  queryClient,
}: SessionServices): Promise<void> {
  await platform.storage.setItem(HAS_ASKED_KEY, 'true');
  await platform.notifications?.requestPermission();
  // Reminders are scheduled when they are fetched, and only with the permission.
  void invalidateEndpoints(queryClient, ['listReminders']);
}

/** Asks once on each device. Android would show its prompt again after a first refusal. */
export async function requestNotificationPermissionOnce(session: SessionServices): Promise<void> {
  const { notifications, storage } = session.platform;
  if (notifications && !(await storage.getItem(HAS_ASKED_KEY))) {
    await requestNotificationPermission(session);
  }
}
