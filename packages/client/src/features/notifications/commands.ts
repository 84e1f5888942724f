import type { Command } from '../../core/outbox/command.ts';
import { invalidateEndpoints } from '../../core/query/cache.ts';

export const markNotificationsReadCommand: Command<{ throughId: string }> = {
  type: 'notifications.mark-read',
  describe: () => 'Mark notifications as read',
  getSubject: () => 'notifications',
  isCollapsible: true,
  async send({ api, queryClient }, body) {
    await api.markNotificationsRead({ body });
    await invalidateEndpoints(queryClient, ['listNotifications']);
  },
};
