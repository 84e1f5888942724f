import { type Page } from '@turnout/domain/api/page.ts';
import type { UserSummary } from '@turnout/domain/users/user.ts';
import { z } from 'zod';
import { assertEventVisible, canSeeAttendee } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from '../../core/paging.ts';
import { USER_SUMMARY_COLUMNS } from '../users/view.ts';

export async function listAttendees(
  ctx: ReadContext,
  eventId: string,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  await assertEventVisible(ctx, eventId);
  let query = ctx.db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .innerJoin('users', 'users.id', 'registrations.userId')
    .select([...USER_SUMMARY_COLUMNS, 'queueOrder'])
    .where('registrations.eventId', '=', eventId)
    .where('registrations.status', '=', 'going')
    .where(canSeeAttendee(ctx.userId))
    .orderBy('queueOrder')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) query = query.where('queueOrder', '>', decodeCursor(cursor, z.int()));
  return toPage(await query.execute(), (row) => row.queueOrder);
}
