import { z } from 'zod';
import type { EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { idSchema } from '../validation/id.ts';
import { notificationViewSchema, reminderSchema } from './notification.ts';

const unreadCountSchema = z.object({ unreadCount: z.number() });

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List my notifications, newest first',
    query: pageQuerySchema,
    response: createPageSchema(notificationViewSchema).extend(unreadCountSchema.shape),
  },
  markNotificationsRead: {
    method: 'PUT',
    path: '/notifications/read',
    summary: 'Mark the notification `throughId` and all older ones as read',
    body: z.object({ throughId: idSchema }),
    response: unreadCountSchema,
  },
  listReminders: {
    method: 'GET',
    path: '/reminders',
    summary: 'List the next 50 reminders of the events that I am going to',
    response: createPageSchema(reminderSchema),
  },
} satisfies EndpointGroup;
