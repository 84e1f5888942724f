import type { NotificationView, Reminder } from '@turnout/domain/notifications/notification.ts';

export type DeviceNotification = Pick<NotificationView, 'id' | 'title' | 'body' | 'path'>;

/** `requestable`: the system would show its prompt. `denied`: only the system's settings can allow it. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

/** The operating system's notifications. */
export interface NotificationAdapter {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<void>;
  showNotification: (notification: DeviceNotification) => Promise<void>;
  /** Replaces any scheduled reminder with the same id. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
  /** The ids of the scheduled reminders that the system has not shown yet. */
  listPendingIds: () => Promise<string[]>;
  /** Also reports the tap that launched the app. Returns an unsubscribe function. */
  subscribeToTaps: (openPath: (path: string) => void) => () => void;
  /** Has the system call `pollNotifications` while the app is closed. */
  startPolling: () => Promise<void>;
  /** Stops polling, cancels every reminder and removes what has been shown. */
  clearAll: () => Promise<void>;
}
