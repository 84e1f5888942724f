import { z } from 'zod';

const notificationKindSchema = z.enum([
  'waitlist-promoted',
  'event-changed',
  'event-cancelled',
  'connection-requested',
  'connection-accepted',
  'event-reminder',
  'event-invitation',
  'event-removal',
  'event-readmission',
  'event-drawn',
  'event-walk-in',
  'event-no-show',
  'host-message',
  'membership-requested',
  'membership-approved',
  'membership-changed',
  'direct-message',
  'post-cheered',
  'post-commented',
  'community-transferred',
  'community-closed',
]);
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

/** A notification that the server will store at `remindAt`, under the same id. */
export const reminderSchema = notificationViewSchema
  .pick({ id: true, title: true, body: true, path: true })
  .extend({ remindAt: z.string() });
export type Reminder = z.infer<typeof reminderSchema>;
