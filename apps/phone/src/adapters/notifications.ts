import { pollNotifications } from '@turnout/client/features/notifications/poll.ts';
import type {
  DeviceNotification,
  NotificationAdapter,
} from '@turnout/client/platform/notifications.ts';
import type { Platform } from '@turnout/client/platform/platform.ts';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform as NativePlatform } from 'react-native';

const POLL_TASK_NAME = 'poll-notifications';
/** The shortest that either system allows. Both can wait much longer. */
const POLL_INTERVAL_MINUTES = 15;
const CHANNEL_ID = 'updates';

/** Call it while the entry point loads: the system unregisters a task that it finds undefined. */
export function definePollingTask(platform: Platform): void {
  defineTask(POLL_TASK_NAME, () =>
    pollNotifications(platform, notifications).then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const notifications: NotificationAdapter = {
  async getPermission() {
    // Android reports the status `denied` even before it has asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'denied';
  },
  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  showNotification: (notification) => scheduleNotification(notification, { channelId: CHANNEL_ID }),
  scheduleReminder: (reminder) =>
    scheduleNotification(reminder, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(reminder.remindAt),
      channelId: CHANNEL_ID,
    }),
  cancelReminder: Notifications.cancelScheduledNotificationAsync,
  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },
  subscribeToTaps(openPath) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      openPath(path);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
  startPolling: () => registerTaskAsync(POLL_TASK_NAME, { minimumInterval: POLL_INTERVAL_MINUTES }),
  async clearAll() {
    await unregisterTaskAsync(POLL_TASK_NAME);
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};

/** Android needs a channel before it prompts or shows anything. Repeating this changes nothing. */
async function createChannel(): Promise<void> {
  if (NativePlatform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Updates and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleNotification(
  { id, title, body, path }: DeviceNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger,
  });
}
