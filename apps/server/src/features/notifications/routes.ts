import { contract } from '@turnout/domain/api/contract.ts';
import { toSinglePage } from '../../core/paging.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './inbox.ts';
import { listReminders } from './reminders.ts';

export const notificationRoutes: Route[] = [
  defineRoute(contract.listNotifications, async (ctx, { query }) => ({
    ...(await listNotifications(ctx, query.cursor)),
    unreadCount: await countUnreadNotifications(ctx),
  })),
  defineWriteRoute(contract.markNotificationsRead, {
    apply: (ctx, { body }) => markNotificationsRead(ctx, body.throughId),
    respond: async (ctx) => ({ unreadCount: await countUnreadNotifications(ctx) }),
  }),
  defineRoute(contract.listReminders, async (ctx) => toSinglePage(await listReminders(ctx))),
];
