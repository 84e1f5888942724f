import { isActiveStatus } from '@turnout/domain/events/spots.ts';
import { DEFAULT_DISTANCE_KM, type FeedFilters } from '@turnout/domain/feed/feed.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import type { Interest } from '@turnout/domain/interests/interest.ts';
import { computeMatchScore } from '@turnout/domain/matching/score.ts';
import type { Database } from '@turnout/server/db/database.ts';
import type { EventRow } from '@turnout/server/features/events/columns.ts';
import { orderBy, uniqBy } from 'es-toolkit';

// A brute-force feed that shares no SQL with the server. Tests and benchmarks compare against it.

const COLUMNS = [
  'id',
  'hostId',
  'communityId',
  'seriesId',
  'activity',
  'level',
  'startAt',
  'endAt',
  'lat',
  'lon',
  'visibility',
] as const;

type PublishedEvent = Pick<EventRow, (typeof COLUMNS)[number]>;

interface ReferenceUser {
  id: string;
  interests: Interest[];
  communityIds: (string | null)[];
  blockedIds: (string | null)[];
  invitedEventIds: string[];
  joinedEventIds: string[];
}

interface ReferenceRequest {
  user: ReferenceUser;
  origin: Coordinates;
  now: Date;
  filters: FeedFilters;
}

export function loadPublishedEvents(db: Database): Promise<PublishedEvent[]> {
  return db
    .selectFrom('events')
    .select(COLUMNS)
    .where('status', '=', 'published')
    .orderBy('startAt')
    .orderBy('id')
    .execute();
}

export async function loadReferenceUser(db: Database, id: string): Promise<ReferenceUser> {
  const [interests, memberships, registrations, blocks] = await Promise.all([
    db.selectFrom('interests').selectAll().where('userId', '=', id).execute(),
    db.selectFrom('memberships').selectAll().where('userId', '=', id).execute(),
    db.selectFrom('registrations').selectAll().where('userId', '=', id).execute(),
    db.selectFrom('blocks').selectAll().execute(),
  ]);
  return {
    id,
    interests,
    communityIds: memberships.map((membership) => membership.communityId),
    blockedIds: [
      ...blocks.filter((block) => block.blockerId === id).map((block) => block.blockedId),
      ...blocks.filter((block) => block.blockedId === id).map((block) => block.blockerId),
    ],
    invitedEventIds: registrations
      .filter(({ isInvited, status }) => isInvited && status !== 'removed')
      .map(({ eventId }) => eventId),
    joinedEventIds: registrations
      .filter(({ status }) => isActiveStatus(status))
      .map(({ eventId }) => eventId),
  };
}

/** The ids of the whole feed, in order. `events` is the result of `loadPublishedEvents`. */
export function computeReferenceFeed(
  events: PublishedEvent[],
  request: ReferenceRequest,
): string[] {
  const { user, origin } = request;
  const matchingDates = events.filter((event) => isMatchingDate(event, request));
  const scoredEvents = uniqBy(matchingDates, (event) => event.seriesId ?? event.id).map(
    (event) => ({
      ...event,
      score: computeMatchScore(user.interests, {
        activities: [event],
        distanceM: computeDistanceM(origin, event),
        sharedCommunityCount: user.communityIds.includes(event.communityId) ? 1 : 0,
      }),
    }),
  );
  return orderBy(scoredEvents, ['score', 'startAt', 'id'], ['desc', 'asc', 'asc']).map(
    ({ id }) => id,
  );
}

function isMatchingDate(
  event: PublishedEvent,
  { user, origin, now, filters }: ReferenceRequest,
): boolean {
  const isPublic = event.visibility === 'public';
  const isHost = event.hostId === user.id;
  const isInvited = user.invitedEventIds.includes(event.id);
  const isVisible =
    isHost ||
    user.joinedEventIds.includes(event.id) ||
    ((isPublic || isInvited) && !user.blockedIds.includes(event.hostId));
  const isPersonal = isHost || isInvited || user.communityIds.includes(event.communityId);
  const radiusKm = filters.distanceKm ?? (isPersonal ? Infinity : DEFAULT_DISTANCE_KM);
  return (
    isVisible &&
    (isPublic || isPersonal) &&
    computeDistanceM(origin, event) <= radiusKm * 1000 &&
    event.endAt > now &&
    (!filters.activity || event.activity === filters.activity) &&
    (!filters.from || event.startAt >= new Date(filters.from)) &&
    (!filters.to || event.startAt < new Date(filters.to))
  );
}
