import { type Page } from '@turnout/domain/api/page.ts';
import type { NotificationView } from '@turnout/domain/notifications/notification.ts';
import { z } from 'zod';
import { isNotBlocked } from '../../access/users.ts';
import type { ReadContext, WriteContext } from '../../core/context.ts';
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from '../../core/paging.ts';
import { signalUsers } from '../../realtime/signals.ts';

export async function listNotifications(
  ctx: ReadContext,
  cursor: string | undefined,
): Promise<Page<NotificationView>> {
  let query = ctx.db
    .selectFrom('notifications')
    .select(['id', 'seq', 'kind', 'title', 'body', 'path', 'isRead', 'createdAt'])
    .where('userId', '=', ctx.userId)
    .where(isNotBlocked(ctx.userId, 'actorId'))
    .orderBy('seq', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) query = query.where('seq', '<', decodeCursor(cursor, z.int()));

  const { items, nextCursor } = toPage(await query.execute(), (row) => row.seq);
  return {
    items: items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    nextCursor,
  };
}

export async function countUnreadNotifications(ctx: ReadContext): Promise<number> {
  const { unreadCount } = await ctx.db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', ctx.userId)
    .where((eb) => eb.not('isRead'))
    .where(isNotBlocked(ctx.userId, 'actorId'))
    .executeTakeFirstOrThrow();
  return unreadCount;
}

/** Stops at `throughId`, so a request that was queued offline leaves newer notifications unread. */
export async function markNotificationsRead(ctx: WriteContext, throughId: string): Promise<void> {
  const throughSeq = ctx.db
    .selectFrom('notifications')
    .select('seq')
    .where('id', '=', throughId)
    .where('userId', '=', ctx.userId);
  await ctx.db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', ctx.userId)
    .where((eb) => eb.not('isRead'))
    .where('seq', '<=', throughSeq)
    .execute();
  signalUsers(ctx, 'notifications', [ctx.userId]);
}
