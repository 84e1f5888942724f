import type { NotificationView, Reminder } from '@turnout/domain/notifications/notification.ts';
import { isFuture } from 'date-fns/isFuture';
import { difference } from 'es-toolkit/array/difference';
import { intersection } from 'es-toolkit/array/intersection';
import { union } from 'es-toolkit/array/union';
import { limitAsync } from 'es-toolkit/promise/limitAsync';
import type { SessionServices } from '../../core/session/services.ts';
import { readJson } from '../../platform/storage.ts';

const RECORD_KEY = 'notification-delivery';
/** Several times the page of notifications and the list of reminders that it is compared with. */
const MAX_SHOWN_ID_COUNT = 200;

type Device = Pick<SessionServices, 'platform' | 'storage'>;

/** What this device has shown one user. It is on disk, because a background poll has no memory. */
interface DeliveryRecord {
  /** Newest first. */
  shownIds: string[];
  scheduledReminders: Pick<Reminder, 'id' | 'remindAt'>[];
  hasSeenInbox: boolean;
}

const EMPTY_RECORD: DeliveryRecord = { shownIds: [], scheduledReminders: [], hasSeenInbox: false };

/** A background poll can run in the same JavaScript context as the open app. */
const updateRecordExclusively = limitAsync(updateRecord, 1);

/**
 * Calls `showNotification`, oldest first, for each unread notification that this device has not
 * shown. Those from before the user signed in here stay in the inbox.
 */
export function deliverNotifications(
  device: Device,
  notifications: NotificationView[],
  showNotification: (notification: NotificationView) => Promise<void>,
): Promise<void> {
  return updateRecordExclusively(device, async (record, pendingIds) => {
    const ids = notifications.map(({ id }) => id);
    // The server's copy of a reminder replaces one that the system is late in showing.
    await cancelReminders(device, intersection(pendingIds, ids));
    const newNotifications = notifications.filter(
      ({ id, isRead }) => record.hasSeenInbox && !isRead && !record.shownIds.includes(id),
    );
    for (const notification of newNotifications.reverse()) await showNotification(notification);
    return { ...record, shownIds: union(ids, record.shownIds), hasSeenInbox: true };
  });
}

/** Makes the system's scheduled notifications match `reminders`. */
export async function scheduleReminders(device: Device, reminders: Reminder[]): Promise<void> {
  const adapter = device.platform.notifications;
  if (!adapter || (await adapter.getPermission()) !== 'granted') return;

  await updateRecordExclusively(device, async (record, pendingIds) => {
    const upcomingReminders = reminders.filter(
      ({ id, remindAt }) => isFuture(remindAt) && !record.shownIds.includes(id),
    );
    const upcomingIds = upcomingReminders.map(({ id }) => id);
    await cancelReminders(device, difference(pendingIds, upcomingIds));
    for (const reminder of upcomingReminders) await adapter.scheduleReminder(reminder);
    const scheduledReminders = upcomingReminders.map(({ id, remindAt }) => ({ id, remindAt }));
    return { ...record, scheduledReminders };
  });
}

async function cancelReminders({ platform }: Device, ids: string[]): Promise<void> {
  for (const id of ids) await platform.notifications?.cancelReminder(id);
}

/** `computeRecord` receives a record whose `shownIds` include the reminders that the system has shown. */
async function updateRecord(
  { platform, storage }: Device,
  computeRecord: (record: DeliveryRecord, pendingIds: string[]) => Promise<DeliveryRecord>,
): Promise<void> {
  const storedRecord = (await readJson<DeliveryRecord>(storage, RECORD_KEY)) ?? EMPTY_RECORD;
  const pendingIds = (await platform.notifications?.listPendingIds()) ?? [];
  const record = await computeRecord(addFiredReminders(storedRecord, pendingIds), pendingIds);
  const shownIds = record.shownIds.slice(0, MAX_SHOWN_ID_COUNT);
  await storage.setItem(RECORD_KEY, JSON.stringify({ ...record, shownIds }));
}

function addFiredReminders(record: DeliveryRecord, pendingIds: string[]): DeliveryRecord {
  const firedIds = record.scheduledReminders
    .filter(({ id, remindAt }) => !isFuture(remindAt) && !pendingIds.includes(id))
    .map(({ id }) => id);
  return { ...record, shownIds: union(firedIds, record.shownIds) };
}
