import { hasTime } from '@turnout/domain/activities/route-points.ts';
import type { Fix } from '@turnout/domain/activities/route.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { minBy } from 'es-toolkit';
import { toFilteredRoute, type StoredRoute } from './stored-route.ts';

const ARRIVAL_RADIUS_M = 200;
/** Larger than `ARRIVAL_RADIUS_M`, so that GPS drift at the boundary cannot split one visit in two. */
const DEPARTURE_RADIUS_M = 250;
/** All fixes within this radius are equally near, which leaves waiting time out of a stretch. */
const WAITING_RADIUS_M = 30;

/** An event's meeting point and hours. */
export interface Meeting extends Coordinates {
  startAt: Date;
  endAt: Date;
}

/** The unfiltered fixes of each stay at the meeting point within the event's hours, in order. */
export function listVisits(route: StoredRoute, meeting: Meeting): Fix[][] {
  // Only a fix that the filter accepts proves an arrival: a GPS jump must not extend a stretch.
  const arrivalTimes = new Set(
    toFilteredRoute(route)
      .filter((point) => computeDistanceM(meeting, point) <= ARRIVAL_RADIUS_M)
      .map((point) => point.t),
  );
  const visits: Fix[][] = [];
  let wasNear = false;
  for (const fix of listFixesBetween(route, meeting.startAt.getTime(), meeting.endAt.getTime())) {
    const isNear = computeDistanceM(meeting, fix) <= DEPARTURE_RADIUS_M;
    if (isNear && !wasNear) visits.push([]);
    if (isNear) visits.at(-1)?.push(fix);
    wasNear = isNear;
  }
  return visits.filter((visit) => visit.some((fix) => arrivalTimes.has(fix.t)));
}

/**
 * The part of `route` from the meeting point until the last return to it within the event's hours.
 * Null when the route does not both leave and return.
 */
export function findEventStretch(route: StoredRoute, meeting: Meeting): StoredRoute | null {
  const [firstVisit = [], ...laterVisits] = listVisits(route, meeting);
  const start = findFirstNearest(firstVisit.toReversed(), meeting);
  const end = findFirstNearest(laterVisits.at(-1) ?? [], meeting);
  return start && end ? { ...route, points: listFixesBetween(route, start.t, end.t) } : null;
}

export function listFixesBetween({ points }: StoredRoute, startMs: number, endMs: number): Fix[] {
  return points.filter(hasTime).filter(({ t }) => startMs <= t && t <= endMs);
}

function findFirstNearest(fixes: Fix[], meeting: Meeting): Fix | undefined {
  return minBy(fixes, (fix) => Math.max(computeDistanceM(meeting, fix), WAITING_RADIUS_M));
}
