import { hasEnded } from '@turnout/domain/events/lifecycle.ts';
import type { Activity } from '@turnout/domain/interests/activity.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { SystemContext } from '../../core/context.ts';
import type { DB } from '../../db/tables.ts';
import { EVENT_COLUMNS, type EventRow } from '../events/columns.ts';
import { countRegistrations } from '../events/registration-view.ts';

// Everything that a signed-out visitor may read is selected here. No query reads `users`.

const MAX_UPCOMING_EVENT_COUNT = 5;

export interface PublicEvent extends EventRow {
  goingCount: number;
  communityName: string | null;
  communityPhotoUrl: string | null;
}

export interface PublicCommunity {
  id: string;
  name: string;
  description: string;
  activities: Activity[];
  lat: number;
  lon: number;
  areaLabel: string;
  photoUrl: string | null;
  memberCount: number;
}

/** A link to a past date of a series leads to its next date, so a printed code keeps working. */
export async function findPublicEvent(
  ctx: SystemContext,
  eventId: string,
): Promise<PublicEvent | undefined> {
  const event = await selectPublicEvents(ctx).where('id', '=', eventId).executeTakeFirst();
  if (!event?.seriesId || !hasEnded(event, ctx.now)) return event;
  const nextDate = await selectUpcomingEvents(ctx)
    .where('seriesId', '=', event.seriesId)
    .orderBy('startAt')
    .limit(sql.lit(1))
    .executeTakeFirst();
  return nextDate ?? event;
}

/** A series is listed once, as its next date. */
export function listUpcomingPublicEvents(
  ctx: SystemContext,
  communityId: string,
): Promise<PublicEvent[]> {
  const seriesOrEventId = sql`coalesce(series_id, id)`;
  const nextDateIds = selectUpcomingEvents(ctx)
    .where('communityId', '=', communityId)
    .clearSelect()
    .select('id')
    .distinctOn(seriesOrEventId)
    .orderBy(seriesOrEventId)
    .orderBy('startAt');
  return selectPublicEvents(ctx)
    .where('id', 'in', nextDateIds)
    .orderBy('startAt')
    .limit(sql.lit(MAX_UPCOMING_EVENT_COUNT))
    .execute();
}

export function findPublicCommunity(
  ctx: SystemContext,
  communityId: string,
): Promise<PublicCommunity | undefined> {
  const memberCount = sql<number>`(select count(*) from memberships where community_id = communities.id)`;
  return ctx.db
    .selectFrom('communities')
    .select(['id', 'name', 'description', 'activities', 'lat', 'lon', 'areaLabel', 'photoUrl'])
    .select(memberCount.as('memberCount'))
    .where('id', '=', communityId)
    .executeTakeFirst();
}

function selectUpcomingEvents(ctx: SystemContext): SelectQueryBuilder<DB, 'events', PublicEvent> {
  return selectPublicEvents(ctx)
    .where('status', '=', sql.lit('published'))
    .where('endAt', '>', ctx.now);
}

function selectPublicEvents(ctx: SystemContext): SelectQueryBuilder<DB, 'events', PublicEvent> {
  return ctx.db
    .selectFrom('events')
    .select(EVENT_COLUMNS)
    .select((eb) => [
      countRegistrations('going').as('goingCount'),
      eb
        .selectFrom('communities')
        .select('name')
        .whereRef('communities.id', '=', 'events.communityId')
        .as('communityName'),
      eb
        .selectFrom('communities')
        .select('communities.photoUrl')
        .whereRef('communities.id', '=', 'events.communityId')
        .as('communityPhotoUrl'),
    ])
    .where('visibility', '=', 'public')
    .where('status', '<>', 'draft');
}
