import { ApiError } from '@turnout/domain/api/errors.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isBannedFromEvent } from '../../access/communities.ts';
import { canManageEvent, selectInvitedEventIds, selectVisibleEvents } from '../../access/events.ts';
import { isNotBlocked } from '../../access/users.ts';
import type { ReadContext, WriteContext } from '../../core/context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { EVENT_COLUMNS, type EventRow } from '../events/columns.ts';
import { insertInvitations } from '../events/invitations.ts';
import {
  assertEventOpen,
  findHostedEvent,
  getHostIds,
  lockEvent,
  lockHostedSeries,
} from '../events/locks.ts';
import { signalRegisterChanged } from '../events/register-signal.ts';
import { createLinkNotFoundError } from './targets.ts';

export async function loadInviteLink(
  ctx: ReadContext,
  eventId: string,
): Promise<{ token: string | null }> {
  await findHostedEvent(ctx, eventId);
  const link = await ctx.db
    .selectFrom('inviteLinks')
    .select('token')
    .where(isDateOfSeries('eventId', eventId))
    .executeTakeFirst();
  return link ?? { token: null };
}

export async function createInviteLink(ctx: WriteContext, eventId: string): Promise<void> {
  const { event } = await lockHostedSeries(ctx, eventId);
  assertEventOpen(event, ctx.now);
  if (event.visibility !== 'invite') {
    throw new ApiError('conflict', 'Only an invite-only event needs an invite link');
  }
  const { token } = await loadInviteLink(ctx, eventId);
  if (!token) await ctx.db.insertInto('inviteLinks').values({ eventId }).execute();
}

export async function revokeInviteLink(ctx: WriteContext, eventId: string): Promise<void> {
  await findHostedEvent(ctx, eventId);
  await ctx.db.deleteFrom('inviteLinks').where(isDateOfSeries('eventId', eventId)).execute();
}

/**
 * Invites the user to each open date of the link's series, and returns the first of them.
 * To a user who is blocked, banned, or removed from every such date, the link is a missing one.
 */
export async function acceptInviteLink(ctx: WriteContext, token: string): Promise<EventRow> {
  const dateIds = await listLinkedDateIds(ctx, token);
  for (const dateId of dateIds) {
    const date = await lockEvent(ctx, dateId);
    if (getClosedReason(date, ctx.now) || getHostIds(date).includes(ctx.userId)) continue;
    const newInviteeIds = await insertInvitations(ctx, date, [ctx.userId]);
    if (newInviteeIds.length > 0) signalRegisterChanged(ctx, date);
  }
  return selectVisibleEvents(ctx)
    .select(EVENT_COLUMNS)
    .where(isAnyOf('id', dateIds))
    .where((eb) => eb('id', 'in', selectInvitedEventIds(ctx.userId)).or(canManageEvent(ctx.userId)))
    .orderBy('startAt')
    .limit(1)
    .executeTakeFirstOrThrow(createLinkNotFoundError);
}

/** In id order, which is the order in which events are locked. */
async function listLinkedDateIds(ctx: WriteContext, token: string): Promise<string[]> {
  const { eventId } = await ctx.db
    .selectFrom('inviteLinks')
    .select('eventId')
    .where('token', '=', token)
    .executeTakeFirstOrThrow(createLinkNotFoundError);
  const dates = await ctx.db
    .selectFrom('events')
    .select('id')
    .where(isDateOfSeries('events.id', eventId))
    .where('status', '=', 'published')
    .where('endAt', '>', ctx.now)
    .where('visibility', 'in', ['invite', 'public'])
    .where(isNotBlocked(ctx.userId, 'hostId'))
    .where((eb) => eb.not(isBannedFromEvent(ctx.userId)))
    .orderBy('id')
    .execute();
  return dates.map((date) => date.id);
}

/** Whether `column` holds `eventId` or the id of another date of its series. */
function isDateOfSeries(column: string, eventId: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} in (
    select ${eventId}::uuid
    union
    select sibling.id from events as linked join events as sibling using (series_id)
    where linked.id = ${eventId}
  )`;
}
