import { addHours } from 'date-fns/addHours';
import { buildFixes, createRecordedActivity, TRAILHEAD } from './activities.ts';
import { createHostedEvent } from './hosting.ts';

/** Waypoints for `buildFixes`, in metres from the meeting point. The loop is 4 km long. */
export const CLUB_LOOP = [
  [0, 0],
  [0, 1000],
  [1000, 1000],
  [1000, 0],
  [0, 0],
];
const DOOR_TO_DOOR = [[-1500, 0], ...CLUB_LOOP, [-1500, 0]];

/** The first date of a weekly run from `TRAILHEAD`. Moves the server's clock past its end. */
export async function createFinishedRun(server, fields) {
  const startAt = addHours(server.clock.getNow(), 1).toISOString();
  const recurrence = { everyWeeks: 1, count: 2 };
  const run = await createHostedEvent(server, { ...TRAILHEAD, startAt, recurrence, ...fields });
  await server.advanceClock({ hours: 3 });
  return run;
}

export function buildClubRunFixes(
  event,
  { waypoints = DOOR_TO_DOOR, paceSecPerKm = 250, delayMinutes = -5 } = {},
) {
  const startMs = Date.parse(event.startAt) + delayMinutes * 60_000;
  return buildFixes(waypoints, { startMs, stepM: 5000 / paceSecPerKm });
}

export function recordClubRun(user, event, options) {
  return createRecordedActivity(user, buildClubRunFixes(event, options));
}

export function linkActivity(user, activity, event) {
  return user.api.linkActivity({ params: { id: activity.id }, body: { eventId: event.id } });
}

export async function createLinkedRun(user, event, options) {
  const activity = await recordClubRun(user, event, options);
  await linkActivity(user, activity, event);
  return activity;
}
