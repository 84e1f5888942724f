import { listSteps } from '@turnout/domain/activities/route.ts';
import { sumBy } from 'es-toolkit';
import {
  findEventStretch,
  listFixesBetween,
  listVisits,
  type Meeting,
} from '../activities/event-stretch.ts';
import { toFilteredRoute, type StoredRoute } from '../activities/stored-route.ts';

/** A slower step is a stop, such as for regrouping or at a café. */
const MIN_MOVING_SPEED_M_PER_SEC = 0.5;
/** The pace of a shorter distance is mostly noise. */
export const MIN_PACED_DISTANCE_M = 500;

/** The moving pace of `route` during the event, in seconds per km. Null if it covers too little. */
export function measureEventPace(route: StoredRoute, meeting: Meeting): number | null {
  const eventRoute = findEventStretch(route, meeting) ?? getOneWayRoute(route, meeting);
  const movingSteps = listSteps(toFilteredRoute(eventRoute)).filter(
    ({ distanceM, durationSec }) =>
      durationSec > 0 && distanceM / durationSec >= MIN_MOVING_SPEED_M_PER_SEC,
  );
  const distanceM = sumBy(movingSteps, (step) => step.distanceM);
  if (distanceM < MIN_PACED_DISTANCE_M) return null;
  return sumBy(movingSteps, (step) => step.durationSec) / (distanceM / 1000);
}

/** For an event that finishes elsewhere: from leaving the meeting point until the event's end. */
function getOneWayRoute(route: StoredRoute, meeting: Meeting): StoredRoute {
  const departureMs = listVisits(route, meeting)[0]?.at(-1)?.t ?? meeting.startAt.getTime();
  return { ...route, points: listFixesBetween(route, departureMs, meeting.endAt.getTime()) };
}
