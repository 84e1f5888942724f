import { ApiError } from '@turnout/domain/api/errors.ts';
import type { SeriesScope } from '@turnout/domain/events/event-input.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import { compact, union } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import {
  canManageEvent,
  createEventNotFoundError,
  selectVisibleEvents,
} from '../../access/events.ts';
import type { ReadContext, SystemWriteContext, WriteContext } from '../../core/context.ts';
import type { DB } from '../../db/tables.ts';
import { EVENT_COLUMNS, type EventRow } from './columns.ts';

/** A row whose lock this transaction holds. Every change to an event's registrations needs one. */
export interface LockedEvent extends EventRow {
  communityHostIds: string[];
  drawnAt: Date | null;
  /** Null unless this date is an exception in its series. */
  originalStartAt: Date | null;
}

const COMMUNITY_HOST_IDS = sql<string[]>`array(
  select user_id::text from memberships where community_id = events.community_id and role = 'host'
)`;

/** Everyone who may manage `event`. */
export function getHostIds({ hostId, communityHostIds }: LockedEvent): string[] {
  return union(compact([hostId]), communityHostIds);
}

/** False for the event's own host once they are no longer a host of its community. */
function isCurrentHost(event: LockedEvent, userId: string): boolean {
  return event.communityId ? event.communityHostIds.includes(userId) : event.hostId === userId;
}

/** The host of a date that is published from `source`: its own if still current, or else the user. */
export function chooseHostId(ctx: WriteContext, source: LockedEvent): string {
  return source.hostId && isCurrentHost(source, source.hostId) ? source.hostId : ctx.userId;
}

/** Locks in id order, so that two transactions on one series cannot deadlock. */
function selectForUpdate(ctx: SystemWriteContext): SelectQueryBuilder<DB, 'events', LockedEvent> {
  return ctx.db
    .selectFrom('events')
    .select(EVENT_COLUMNS)
    .select(['drawnAt', 'originalStartAt', COMMUNITY_HOST_IDS.as('communityHostIds')])
    .orderBy('id')
    .forNoKeyUpdate();
}

/** Checks no access rule: the caller does. */
export function lockEvent(ctx: SystemWriteContext, eventId: string): Promise<LockedEvent> {
  return selectForUpdate(ctx)
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(createEventNotFoundError);
}

export function lockUpcomingHostedEvents(ctx: WriteContext): Promise<LockedEvent[]> {
  return lockUpcomingEvents(ctx, 'hostId', ctx.userId);
}

export function lockUpcomingEvents(
  ctx: SystemWriteContext,
  column: 'hostId' | 'communityId',
  value: string,
): Promise<LockedEvent[]> {
  return selectForUpdate(ctx)
    .where(column, '=', value)
    .where('status', '=', 'published')
    .where('endAt', '>', ctx.now)
    .execute();
}

/** A former co-host can still read the registers of their past events, but cannot act on them. */
export async function lockHostedEvent(ctx: WriteContext, eventId: string): Promise<LockedEvent> {
  await findHostedEvent(ctx, eventId);
  const event = await lockEvent(ctx, eventId);
  if (!isCurrentHost(event, ctx.userId)) {
    throw new ApiError('forbidden', "Only this community's hosts can do that");
  }
  return event;
}

export interface LockedSeries {
  event: LockedEvent;
  /** Every date of the event's series in start order, or only `event` when it has no series. */
  dates: LockedEvent[];
}

export async function lockHostedSeries(ctx: WriteContext, eventId: string): Promise<LockedSeries> {
  const { seriesId } = await findHostedEvent(ctx, eventId);
  const dates = await selectForUpdate(ctx)
    .where((eb) => eb('id', '=', eventId).or('seriesId', '=', seriesId))
    // The dates of one series can differ in host and community.
    .where(canManageEvent(ctx.userId))
    .execute();
  const event = dates.find((date) => date.id === eventId);
  if (!event) throw createEventNotFoundError();
  // A draft's series was replaced while this transaction waited for the lock.
  if (event.seriesId !== seriesId) return lockHostedSeries(ctx, eventId);
  return { event, dates: dates.toSorted((a, b) => a.startAt.getTime() - b.startAt.getTime()) };
}

/** The dates after `event` that a change with this `scope` also applies to. */
export function getLaterDates({ event, dates }: LockedSeries, scope: SeriesScope): LockedEvent[] {
  if (scope === 'this') return [];
  return dates.filter((date) => date.startAt > event.startAt && date.status !== 'cancelled');
}

export function assertEventOpen(event: LockedEvent, now: Date): void {
  const closedReason = getClosedReason(event, now);
  if (closedReason) throw new ApiError('event-closed', closedReason);
}

/** Throws unless the user may manage the event. */
export async function findHostedEvent(
  ctx: ReadContext,
  eventId: string,
): Promise<{ seriesId: string | null }> {
  const event = await selectVisibleEvents(ctx)
    .select(['seriesId', canManageEvent(ctx.userId).as('isHost')])
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(createEventNotFoundError);
  if (!event.isHost) throw new ApiError('forbidden', 'Only the host can do that');
  return event;
}
