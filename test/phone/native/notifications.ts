// The native side of expo-notifications and expo-background-task.
import { beforeEach } from '@jest/globals';
import { Platform } from 'react-native';
import { installExpoModule } from '../support/expo-modules.ts';
import { registeredTasks } from './task-manager.ts';

const BACKGROUND_TASKS_AVAILABLE = 2;

export const notificationCenter = {};

beforeEach(() => {
  Object.assign(notificationCenter, {
    isGranted: false,
    /** The user's answer to the permission prompt. */
    willGrant: true,
    promptCount: 0,
    channelIds: new Set(),
    scheduledRequests: new Map(),
    /** Oldest first. It keeps repeats, which the real tray would replace with a new alert. */
    shownRequests: [],
    lastResponse: null,
  });
});

function getPermissions() {
  const { isGranted, promptCount } = notificationCenter;
  const maxPromptCount = Platform.OS === 'android' ? 2 : 1;
  return Promise.resolve({ granted: isGranted, canAskAgain: promptCount < maxPromptCount });
}

function showRequest(request) {
  const hasChannel =
    Platform.OS === 'ios' || notificationCenter.channelIds.has(request.trigger?.channelId);
  if (notificationCenter.isGranted && hasChannel) notificationCenter.shownRequests.push(request);
}

installExpoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: getPermissions,
  requestPermissionsAsync() {
    notificationCenter.promptCount += 1;
    notificationCenter.isGranted = notificationCenter.willGrant;
    return getPermissions();
  },
});

installExpoModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: async (id) => void notificationCenter.channelIds.add(id),
});

installExpoModule('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(identifier, content, trigger) {
    const request = { identifier, content, trigger };
    if (trigger?.type === 'date') notificationCenter.scheduledRequests.set(identifier, request);
    else showRequest(request);
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...notificationCenter.scheduledRequests.values()],
  cancelScheduledNotificationAsync: async (id) =>
    void notificationCenter.scheduledRequests.delete(id),
  cancelAllScheduledNotificationsAsync: async () => notificationCenter.scheduledRequests.clear(),
});

installExpoModule('ExpoNotificationPresenter', {
  dismissAllNotificationsAsync: async () => void notificationCenter.shownRequests.splice(0),
});

const emitter = installExpoModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse() {
    notificationCenter.lastResponse = null;
  },
});

installExpoModule('ExpoNotificationChannelGroupManager', {});
installExpoModule('ExpoNotificationsHandlerModule', {});
installExpoModule('ExpoPushTokenManager', {});
installExpoModule('NotificationsServerRegistrationModule', {
  getRegistrationInfoAsync: async () => null,
});

installExpoModule('ExpoBackgroundTask', {
  getStatusAsync: async () => BACKGROUND_TASKS_AVAILABLE,
  registerTaskAsync: async (taskName, options) => void registeredTasks.set(taskName, options),
  unregisterTaskAsync: async (taskName) => void registeredTasks.delete(taskName),
});

export function tapNotification(request) {
  notificationCenter.lastResponse = { notification: { request } };
  emitter.emit('onDidReceiveNotificationResponse', notificationCenter.lastResponse);
}
