import type {
  NotificationKind,
  NotificationView,
} from '@turnout/domain/notifications/notification.ts';
import { sql } from 'kysely';
import { isNotBlocked } from '../../access/users.ts';
import type { SystemWriteContext } from '../../core/context.ts';
import { signalUsers } from '../../realtime/signals.ts';

/** A closed app can poll hours late, so what changes someone's plans is also e-mailed. */
const EMAILED_KINDS: NotificationKind[] = [
  'waitlist-promoted',
  'event-drawn',
  'event-changed',
  'event-cancelled',
  'event-removal',
  'event-readmission',
  'host-message',
  // Someone who asked to join from a link in a browser has no app that could tell them.
  'membership-approved',
];

export interface NotificationContent extends Pick<
  NotificationView,
  'kind' | 'title' | 'body' | 'path'
> {
  /**
   * The user whom the notification is from. A block between them and a recipient hides it, and it is
   * deleted with their account. Omit it for a notice about an event, which must always arrive.
   */
  actorId?: string;
}

/** Stores a notification, and any e-mail owed, for each user in the transaction of the change. */
export async function notifyUsers(
  ctx: SystemWriteContext,
  userIds: string[],
  { kind, title, body, path, actorId }: NotificationContent,
): Promise<void> {
  if (userIds.length === 0) return;
  await sql`
    with stored as (
      insert into notifications (user_id, actor_id, kind, title, body, path, created_at)
      select recipient.id, ${actorId ?? null}, ${kind}, ${title}, ${body}, ${path}, ${ctx.now}
      from unnest(${userIds}::uuid[]) as recipient (id)
      where ${actorId ? isNotBlocked(actorId, 'recipient.id') : sql`true`}
      returning id, user_id
    )
    insert into owed_emails (notification_id, next_attempt_at, created_at)
    select stored.id, ${ctx.now}, ${ctx.now}
    from stored join users on users.id = stored.user_id
    where ${EMAILED_KINDS.includes(kind)} and users.receives_email and users.email is not null
  `.execute(ctx.db);
  signalUsers(ctx, 'notifications', userIds);
}
