import { addMinutes } from 'date-fns/addMinutes';
import { createClub } from '../../support/clubs.ts';
import { joinInOrder } from '../../support/events.ts';

/** A full event that starts in a minute. */
export async function createFullEvent(server) {
  const { cohost, community, members, publishEvent } = await createClub(server, 3);
  const event = await publishEvent({
    capacity: 1,
    startAt: addMinutes(server.clock.getNow(), 1).toISOString(),
  });
  const [attendee, waitlisted, unregistered] = members;
  await joinInOrder(event, [attendee, waitlisted]);
  const addWalkIn = (body) => cohost.api.addWalkIn({ params: event, body });
  return { host: cohost, community, event, attendee, waitlisted, unregistered, addWalkIn };
}
