import { isActiveStatus } from '@turnout/domain/events/spots.ts';
import { isInBounds } from '@turnout/domain/geo/bounding-box.ts';
import { sortBy, uniqBy } from 'es-toolkit';

/** A brute-force map that shares no SQL with the server. The events are in start order. */
export async function loadReferenceMap({ db, userId, now }, bounds) {
  const [events, communities, memberships, registrations, blocks] = await Promise.all([
    db.selectFrom('events').selectAll().execute(),
    db.selectFrom('communities').selectAll().execute(),
    db.selectFrom('memberships').selectAll().where('userId', '=', userId).execute(),
    db.selectFrom('registrations').selectAll().where('userId', '=', userId).execute(),
    db.selectFrom('blocks').selectAll().execute(),
  ]);
  const findRole = (communityId) =>
    memberships.find((row) => row.communityId === communityId)?.role;
  const isBlocked = (otherId) =>
    blocks.some(
      ({ blockerId, blockedId }) =>
        (blockerId === userId && blockedId === otherId) ||
        (blockerId === otherId && blockedId === userId),
    );

  function isEventVisible({ id, hostId, communityId, visibility }) {
    const role = findRole(communityId);
    const registration = registrations.find((row) => row.eventId === id);
    if (hostId === userId || role === 'host' || isActiveStatus(registration?.status)) return true;
    if (isBlocked(hostId)) return false;
    if (registration?.isInvited && registration.status !== 'removed') return true;
    return visibility === 'public' || (visibility === 'members' && role !== undefined);
  }

  const dates = events
    .filter((event) => event.status === 'published' && event.endAt > now)
    .filter((event) => isInBounds(bounds, event) && isEventVisible(event));
  return {
    events: uniqBy(sortBy(dates, ['startAt', 'id']), (event) => event.seriesId ?? event.id),
    communities: communities
      .filter((community) => isInBounds(bounds, community))
      .filter(({ id, ownerId }) => !isBlocked(ownerId) || findRole(id)),
  };
}
