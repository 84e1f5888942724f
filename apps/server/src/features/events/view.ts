import type { EventView } from '@turnout/domain/events/event.ts';
import type { Registration } from '@turnout/domain/events/registration.ts';
import { without } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import {
  canManageEvent,
  canSeeAttendee,
  canSeeEvent,
  createEventNotFoundError,
} from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import type { Database } from '../../db/database.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { defineJsonStatement } from '../../db/json-statement.ts';
import { selectIsoString, selectJsonArray, selectJsonObject } from '../../db/json.ts';
import type { Placeholders } from '../../db/statement.ts';
import { USER_SUMMARY_COLUMNS } from '../users/view.ts';
import { EVENT_COLUMNS } from './columns.ts';
import { getCachedOffsetMinutes } from './offset-cache.ts';
import { countRegistrations, NO_REGISTRATION, selectRegistrations } from './registration-view.ts';

const ATTENDEE_PREVIEW_COUNT = 5;

interface ViewInput {
  userId: string;
  eventIds: string[];
}

/** An `EventView` before `toEventView` derives its other fields. */
type EventViewRow = Omit<EventView, 'startOffsetMinutes' | 'endOffsetMinutes' | 'registration'> & {
  ownRegistrations: Registration[] | null;
};

const loadEventViewRows = defineJsonStatement(
  (db, input: Placeholders<ViewInput>, declareVariable) =>
    selectEventViewRows(
      db,
      declareVariable(input.userId, 'uuid'),
      declareVariable(input.eventIds, 'uuid[]'),
    ),
);

/** The start of every event response: a JSON array in no order, which omits hidden events. */
export function selectEventViewRows(
  db: Database,
  userId: RawBuilder<string>,
  eventIds: RawBuilder<string[]>,
): RawBuilder<EventViewRow[]> {
  const registeredIds = db
    .selectFrom('registrations')
    .select('eventId')
    .where('userId', '=', userId)
    .where(isAnyOf('eventId', eventIds));
  const views = db
    .selectFrom('events')
    .where(canSeeEvent(userId))
    .where(isAnyOf('events.id', eventIds))
    .select(without(EVENT_COLUMNS, 'startAt', 'endAt'))
    .select((eb) => [
      selectIsoString('startAt').as('startAt'),
      selectIsoString('endAt').as('endAt'),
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
      selectJsonObject(
        eb
          .selectFrom('users')
          .select(USER_SUMMARY_COLUMNS)
          .whereRef('users.id', '=', 'events.hostId'),
      ).as('host'),
      selectJsonObject(
        eb
          .selectFrom('eventSeries')
          .select(['everyWeeks', 'dateCount as count'])
          .whereRef('eventSeries.id', '=', 'events.seriesId'),
      ).as('recurrence'),
      selectJsonArray(
        eb
          .selectFrom('registrations')
          .innerJoin('users', 'users.id', 'registrations.userId')
          .select(USER_SUMMARY_COLUMNS)
          .whereRef('registrations.eventId', '=', 'events.id')
          .where('registrations.status', '=', sql.lit('going'))
          .where(canSeeAttendee(userId))
          .orderBy('registrations.queueOrder')
          .limit(eb.lit(ATTENDEE_PREVIEW_COUNT)),
      ).as('attendees'),
    ]);
  return selectJsonArray(views);
}

export function toEventView(row: EventViewRow): EventView {
  // A spread would copy 40 properties for each row.
  return Object.assign(row, {
    startOffsetMinutes: getCachedOffsetMinutes(row.startAt, row.timeZone),
    endOffsetMinutes: getCachedOffsetMinutes(row.endAt, row.timeZone),
    registration: row.ownRegistrations?.[0] ?? NO_REGISTRATION,
  });
}

/** Keeps the order of `eventIds` and omits hidden events. */
export async function loadEventViews(ctx: ReadContext, eventIds: string[]): Promise<EventView[]> {
  if (eventIds.length === 0) return [];
  const rows = await loadEventViewRows(ctx.db, { userId: ctx.userId, eventIds });
  const viewsById = new Map(rows.map((row) => [row.id, toEventView(row)]));
  return eventIds.flatMap((eventId) => viewsById.get(eventId) ?? []);
}

export async function loadEventView(ctx: ReadContext, eventId: string): Promise<EventView> {
  const [event] = await loadEventViews(ctx, [eventId]);
  if (!event) throw createEventNotFoundError();
  return event;
}
