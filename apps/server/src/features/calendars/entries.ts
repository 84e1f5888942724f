import type { RegistrationStatus } from '@turnout/domain/events/registration.ts';
import { ACTIVE_STATUSES } from '@turnout/domain/events/spots.ts';
import { subDays } from 'date-fns/subDays';
import { sql, type SelectQueryBuilder } from 'kysely';
import { canSeeEvent, isHostedBy } from '../../access/events.ts';
import type { SystemContext } from '../../core/context.ts';
import type { DB } from '../../db/tables.ts';
import type { EventRow } from '../events/columns.ts';
import { createCalendarNotFoundError } from './addresses.ts';

const PAST_DAY_COUNT = 90;
const MAX_ENTRY_COUNT = 1000;

const ENTRY_COLUMNS = [
  'id',
  'title',
  'description',
  'startAt',
  'endAt',
  'lat',
  'lon',
  'placeLabel',
  'status',
] as const;

/** An event as it stands in one user's calendar. */
export interface CalendarEntry extends Pick<EventRow, (typeof ENTRY_COLUMNS)[number]> {
  registrationStatus: RegistrationStatus | null;
  /** Rises whenever any other field changes. */
  sequence: number;
}

/** The events that the user hosts or has joined. A cancelled one stays among them. */
export function listCalendarEntries(ctx: SystemContext, userId: string): Promise<CalendarEntry[]> {
  const hostedIds = ctx.db.selectFrom('events').select('id').where(isHostedBy(userId));
  const joinedIds = ctx.db
    .selectFrom('registrations')
    .select('eventId as id')
    .where('userId', '=', userId)
    .where('status', 'in', ACTIVE_STATUSES);
  return selectEntries(ctx, userId)
    .where('id', 'in', hostedIds.unionAll(joinedIds))
    .where('endAt', '>', subDays(ctx.now, PAST_DAY_COUNT))
    .orderBy('startAt')
    .limit(sql.lit(MAX_ENTRY_COUNT))
    .execute();
}

export function loadCalendarEntry(
  ctx: SystemContext,
  userId: string,
  eventId: string,
): Promise<CalendarEntry> {
  return selectEntries(ctx, userId)
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(createCalendarNotFoundError);
}

function selectEntries(
  ctx: SystemContext,
  userId: string,
): SelectQueryBuilder<DB, 'events', CalendarEntry> {
  const ownRegistration = sql`registrations as own where own.event_id = events.id and own.user_id = ${userId}`;
  const ownStatus = sql<RegistrationStatus | null>`(select own.status from ${ownRegistration})`;
  const sequence = sql<number>`events.revision + coalesce((select own.revision from ${ownRegistration}), 0)`;
  return ctx.db
    .selectFrom('events')
    .select([...ENTRY_COLUMNS, ownStatus.as('registrationStatus'), sequence.as('sequence')])
    .where('status', '<>', 'draft')
    .where(canSeeEvent(userId));
}
