import { createApiClient } from '@turnout/domain/api/client.ts';
import { hasErrorCode } from '@turnout/domain/api/errors.ts';
import { readCredentials } from '../../core/session/credentials.ts';
import { getUserStorage } from '../../core/session/services.ts';
import type { NotificationAdapter } from '../../platform/notifications.ts';
import type { Platform } from '../../platform/platform.ts';
import { deliverNotifications, scheduleReminders } from './delivery.ts';

/** One background poll. It runs with no React and no session, and rejects when it could not fetch. */
export async function pollNotifications(
  platform: Platform,
  adapter: NotificationAdapter,
): Promise<void> {
  const credentials = await readCredentials(platform);
  if (!credentials || (await adapter.getPermission()) !== 'granted') return;

  const { serverUrl, network } = platform;
  const api = createApiClient({ serverUrl, fetch: network.fetch, token: credentials.token });
  const device = { platform, storage: getUserStorage(platform, credentials.user.id) };
  try {
    const [inbox, reminders] = await Promise.all([api.listNotifications(), api.listReminders()]);
    await deliverNotifications(device, inbox.items, adapter.showNotification);
    await scheduleReminders(device, reminders.items);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
    await adapter.clearAll();
  }
}
