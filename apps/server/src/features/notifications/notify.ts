import type { NotificationView } from '@turnout/domain/notifications/notification.ts';
import { sql } from 'kysely';
import type { SystemWriteContext } from '../../core/context.ts';

export type NotificationContent = Pick<NotificationView, 'kind' | 'title' | 'body' | 'path'>;

/** Stores one notification for each user, in the transaction of the change that it reports. */
export async function notifyUsers(
  ctx: SystemWriteContext,
  userIds: string[],
  { kind, title, body, path }: NotificationContent,
): Promise<void> {
  if (userIds.length === 0) return;
  await sql`
    insert into notifications (user_id, kind, title, body, path, created_at)
    select unnest(${userIds}::uuid[]), ${kind}, ${title}, ${body}, ${path}, ${ctx.now}
  `.execute(ctx.db);
}
