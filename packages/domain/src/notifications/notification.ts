import { z } from 'zod';

const notificationKindSchema = z.enum(['waitlist-promoted', 'event-changed', 'event-cancelled']);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const notificationViewSchema = z.object({
  id: z.string(),
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string(),
  /** The app path of the notification's subject, such as `/events/{id}`. */
  path: z.string(),
  createdAt: z.string(),
  isRead: z.boolean(),
});
export type NotificationView = z.infer<typeof notificationViewSchema>;
