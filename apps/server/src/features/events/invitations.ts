import { createFieldError } from '@turnout/domain/api/errors.ts';
import type { SeriesScope } from '@turnout/domain/events/event-input.ts';
import { formatStart } from '@turnout/domain/events/schedule.ts';
import { getEventPath } from '@turnout/domain/links/screen-paths.ts';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { selectConnectedIds } from '../../access/users.ts';
import type { WriteContext } from '../../core/context.ts';
import { consumeRateLimit, type RateLimit } from '../../core/rate-limit.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { loadMe } from '../users/view.ts';
import {
  assertEventOpen,
  getHostIds,
  getLaterDates,
  lockHostedSeries,
  type LockedEvent,
  type LockedSeries,
} from './locks.ts';
import { signalRegisterChanged } from './register-signal.ts';

/** It counts people, however many dates each is invited to. */
const INVITATION_LIMIT: RateLimit = {
  name: 'invitations',
  label: 'invitations',
  maxCount: 1000,
  window: { days: 1 },
};

export async function inviteConnections(
  ctx: WriteContext,
  eventId: string,
  { userIds, scope }: { userIds: string[]; scope: SeriesScope },
): Promise<void> {
  const series = await lockHostedSeries(ctx, eventId);
  if (series.event.status !== 'draft') assertEventOpen(series.event, ctx.now);
  await assertConnected(ctx, userIds);
  await consumeRateLimit(ctx, INVITATION_LIMIT, ctx.userId, userIds.length);
  await inviteUsers(ctx, getDatesInScope(series, scope), userIds);
}

export async function withdrawInvitation(
  ctx: WriteContext,
  eventId: string,
  { userId, scope }: { userId: string; scope: SeriesScope },
): Promise<void> {
  const series = await lockHostedSeries(ctx, eventId);
  const eventIds = getDatesInScope(series, scope).map((date) => date.id);
  const isInScope = sql<boolean>`${isAnyOf('eventId', eventIds)} and user_id = ${userId}`;
  await ctx.db
    .deleteFrom('registrations')
    .where(isInScope)
    .where('status', '=', 'invited')
    .execute();
  await ctx.db.updateTable('registrations').set({ isInvited: false }).where(isInScope).execute();
  signalRegisterChanged(ctx, series.event);
}

/** Issues a draft's invitations anew on publishing, since its dates may have changed meanwhile. */
export async function sendDraftInvitations(ctx: WriteContext, dates: LockedEvent[]): Promise<void> {
  const eventIds = dates.map((date) => date.id);
  const isConnectedToHost = sql<boolean>`exists (
    select from unnest(${uniq(dates.flatMap(getHostIds))}::uuid[]) as host (id)
    where registrations.user_id in ${selectConnectedIds(sql.ref('host.id'))}
  )`;
  const rows = await ctx.db
    .deleteFrom('registrations')
    .where(isAnyOf('eventId', eventIds))
    .returning(['userId', isConnectedToHost.as('isConnected')])
    .execute();
  const userIds = new Set(rows.filter((row) => row.isConnected).map((row) => row.userId));
  const publishedDates = dates.map((date): LockedEvent => ({ ...date, status: 'published' }));
  if (userIds.size > 0) await inviteUsers(ctx, publishedDates, [...userIds]);
}

/** Notifies each user once, about the first of `dates` to which they are newly invited. */
export async function inviteUsers(
  ctx: WriteContext,
  dates: LockedEvent[],
  userIds: string[],
): Promise<void> {
  const { displayName } = await loadMe(ctx, ctx.userId);
  const unnotifiedIds = new Set(userIds);
  for (const date of dates) {
    const newInviteeIds = await insertInvitations(ctx, date, userIds);
    signalRegisterChanged(ctx, date);
    if (date.status === 'draft') continue;
    const recipientIds = newInviteeIds.filter((userId) => unnotifiedIds.has(userId));
    for (const userId of recipientIds) unnotifiedIds.delete(userId);
    await notifyUsers(ctx, recipientIds, {
      kind: 'event-invitation',
      title: `Invitation: ${date.title}`,
      body: `${displayName} invited you for ${formatStart(date)}.`,
      path: getEventPath(date.id),
      actorId: ctx.userId,
    });
  }
}

/** Returns those who were neither invited, registered nor removed before. */
export async function insertInvitations(
  ctx: WriteContext,
  event: LockedEvent,
  userIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ userId: string; isNew: boolean }>`
    insert into registrations as existing (event_id, user_id, status, is_invited, created_at)
    select ${event.id}, unnest(${userIds}::uuid[]), 'invited', true, ${ctx.now}
    on conflict (event_id, user_id) do update
      set is_invited = true,
        status = case when existing.status = 'left' then excluded.status else existing.status end
      where not existing.is_invited and existing.status <> 'removed'
    returning user_id, status = 'invited' as is_new
  `.execute(ctx.db);
  return rows.filter((row) => row.isNew).map((row) => row.userId);
}

/** A draft series is changed as a whole. */
function getDatesInScope(series: LockedSeries, scope: SeriesScope): LockedEvent[] {
  if (series.event.status === 'draft') return series.dates;
  return [series.event, ...getLaterDates(series, scope)];
}

/** A block ends a connection, so this also refuses blocked users. */
async function assertConnected(ctx: WriteContext, userIds: string[]): Promise<void> {
  const { rows } = await sql`
    select unnest(${userIds}::uuid[]) except ${selectConnectedIds(ctx.userId)}
  `.execute(ctx.db);
  if (rows.length > 0) {
    throw createFieldError('userIds', 'You can invite only your connections', 'forbidden');
  }
}
