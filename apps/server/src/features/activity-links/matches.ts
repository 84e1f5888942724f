import type { EventMatch, EventMatchFilter } from '@turnout/domain/activity-links/event-match.ts';
import { getPacedType } from '@turnout/domain/pace/pace.ts';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { sql, type SqlBool } from 'kysely';
import type { ReadContext } from '../../core/context.ts';
import { listVisits, type Meeting } from '../activities/event-stretch.ts';
import { loadRoute, type StoredRoute } from '../activities/stored-route.ts';
import { loadEventViews } from '../events/view.ts';

/** A recording of only the way there ends shortly before the event starts. */
const EARLY_ARRIVAL_MINUTES = 15;
/** Bounds the number of routes that one request reads. */
const MAX_CANDIDATE_COUNT = 10;
/** How far back a request with no filter looks. */
const RECENT_DAY_COUNT = 30;

/** Loose at the event's start, where the route's own times decide. */
const OVERLAPS_EVENT = sql<SqlBool>`(
  activities.started_at < events.end_at
  and activities.started_at + make_interval(hours => 1, secs => activities.elapsed_sec) > events.start_at
)`;

/** The user's recordings that are linked to an event or can be, newest first. */
export async function listEventMatches(
  ctx: ReadContext,
  { activityId, eventId, importId }: EventMatchFilter,
): Promise<EventMatch[]> {
  let query = ctx.db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .innerJoin('activities', 'activities.userId', 'registrations.userId')
    .innerJoin('activityRoutes', 'activityRoutes.activityId', 'activities.id')
    .leftJoin('activityLinks', 'activityLinks.activityId', 'activities.id')
    .select(['activities.id as activityId', 'activities.type', 'events.id as eventId'])
    .select(['events.lat', 'events.lon', 'events.startAt', 'events.endAt'])
    .select('activityLinks.eventId as linkedEventId')
    .where('registrations.userId', '=', ctx.userId)
    .where((eb) =>
      eb.or([
        eb('activityLinks.eventId', '=', eb.ref('events.id')),
        eb.and([
          eb('registrations.status', '=', 'going'),
          eb('events.status', 'in', ['published', 'completed']),
          eb('events.startAt', '<=', ctx.now),
          OVERLAPS_EVENT,
        ]),
      ]),
    )
    .orderBy('activities.startedAt', 'desc')
    .orderBy('events.startAt')
    .limit(MAX_CANDIDATE_COUNT);
  if (activityId) query = query.where('activities.id', '=', activityId);
  if (eventId) query = query.where('events.id', '=', eventId);
  if (importId) {
    const results = ctx.db.selectFrom('importResults').where('importId', '=', importId);
    query = query.where('activities.id', 'in', results.select('importResults.activityId'));
  }
  if (!activityId && !eventId && !importId) {
    const since = subDays(ctx.now, RECENT_DAY_COUNT);
    query = query.where('activities.startedAt', '>', since).where('events.endAt', '>', since);
  }
  const candidates = await query.execute();

  const events = await loadEventViews(
    ctx,
    candidates.map((candidate) => candidate.eventId),
  );
  const matches: EventMatch[] = [];
  for (const candidate of candidates) {
    const event = events.find(({ id }) => id === candidate.eventId);
    if (!event) continue;
    const isLinked = candidate.linkedEventId === event.id;
    if (isLinked || isAtMeeting(await loadRoute(ctx, candidate.activityId), candidate)) {
      const countsTowardPace =
        event.seriesId !== null && getPacedType(event.activity) === candidate.type;
      matches.push({ activityId: candidate.activityId, event, isLinked, countsTowardPace });
    }
  }
  return matches;
}

function isAtMeeting(route: StoredRoute, meeting: Meeting): boolean {
  const startAt = subMinutes(meeting.startAt, EARLY_ARRIVAL_MINUTES);
  return listVisits(route, { ...meeting, startAt }).length > 0;
}
