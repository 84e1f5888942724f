import type { EventView } from '@turnout/domain/events/event.ts';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import {
  canManageEvent,
  canSeeAttendee,
  canSeeEvent,
  createEventNotFoundError,
} from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { hideFromPlanner, isAnyOf } from '../../db/expressions.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import { USER_SUMMARY_COLUMNS } from '../users/view.ts';
import { EVENT_COLUMNS } from './columns.ts';
import { getCachedOffsetMinutes } from './offset-cache.ts';
import { countRegistrations, NO_REGISTRATION, selectRegistrations } from './registration-view.ts';

const ATTENDEE_PREVIEW_COUNT = 5;

interface ViewInput {
  userId: string;
  eventIds: string[];
}

const selectEventViews = defineStatement((db, input: Placeholders<ViewInput>) => {
  const userId = hideFromPlanner(input.userId, 'uuid');
  const eventIds = hideFromPlanner(input.eventIds, 'uuid[]');
  const registeredIds = db
    .selectFrom('registrations')
    .select('eventId')
    .where('userId', '=', userId)
    .where(isAnyOf('eventId', eventIds));
  return db
    .selectFrom('events')
    .where(canSeeEvent(userId))
    .where(isAnyOf('events.id', eventIds))
    .select(EVENT_COLUMNS)
    .select((eb) => [
      canManageEvent(userId).as('isHost'),
      countRegistrations('going').as('goingCount'),
      countRegistrations('waitlist').as('waitlistCount'),
      eb
        .case()
        .when('drawWindowHours', 'is', null)
        .then(eb.lit(0))
        .else(countRegistrations('entered'))
        .end()
        .as('enteredCount'),
      eb
        .case()
        .when('events.id', 'in', registeredIds)
        .then(selectRegistrations(sql<string[]>`array[${userId}]`))
        .end()
        .as('ownRegistrations'),
      eb
        .selectFrom('communities')
        .select('name')
        .whereRef('communities.id', '=', 'events.communityId')
        .as('communityName'),
      jsonObjectFrom(
        eb
          .selectFrom('users')
          .select(USER_SUMMARY_COLUMNS)
          .whereRef('users.id', '=', 'events.hostId'),
      ).as('host'),
      jsonObjectFrom(
        eb
          .selectFrom('eventSeries')
          .select(['everyWeeks', 'dateCount as count'])
          .whereRef('eventSeries.id', '=', 'events.seriesId'),
      ).as('recurrence'),
      jsonArrayFrom(
        eb
          .selectFrom('registrations')
          .innerJoin('users', 'users.id', 'registrations.userId')
          .select(USER_SUMMARY_COLUMNS)
          .whereRef('registrations.eventId', '=', 'events.id')
          .where('registrations.status', '=', 'going')
          .where(canSeeAttendee(userId))
          .orderBy('registrations.queueOrder')
          .limit(eb.lit(ATTENDEE_PREVIEW_COUNT)),
      ).as('attendees'),
    ]);
});

/** Builds every event response, in one query. Keeps the order of `eventIds` and omits hidden events. */
export async function loadEventViews(ctx: ReadContext, eventIds: string[]): Promise<EventView[]> {
  if (eventIds.length === 0) return [];
  const rows = await selectEventViews(ctx.db, { userId: ctx.userId, eventIds });
  const views = rows.map((row) => ({
    ...row,
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    startOffsetMinutes: getCachedOffsetMinutes(row.startAt, row.timeZone),
    endOffsetMinutes: getCachedOffsetMinutes(row.endAt, row.timeZone),
    registration: row.ownRegistrations?.[0] ?? NO_REGISTRATION,
  }));
  const viewsById = new Map(views.map((view) => [view.id, view]));
  return eventIds.flatMap((eventId) => viewsById.get(eventId) ?? []);
}

export async function loadEventView(ctx: ReadContext, eventId: string): Promise<EventView> {
  const [event] = await loadEventViews(ctx, [eventId]);
  if (!event) throw createEventNotFoundError();
  return event;
}
