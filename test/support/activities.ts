import { randomUUID } from 'node:crypto';
import { addOffset } from '@turnout/domain/geo/offset.ts';

/** Far from the default user's home. */
export const TRAILHEAD = { lat: 53.9, lon: -1.7 };
const START_MS = Date.parse('2026-06-06T08:00:00Z');

/** Fixes 5 s and `stepM` apart, along straight lines through `[eastM, northM]` waypoints. */
export function buildFixes(waypoints, { origin = TRAILHEAD, stepM = 20, startMs = START_MS } = {}) {
  const offsets = waypoints.flatMap(([eastM, northM], index) => {
    if (index === waypoints.length - 1) return { eastM, northM };
    const [nextEastM, nextNorthM] = waypoints[index + 1];
    const stepCount = Math.round(Math.hypot(nextEastM - eastM, nextNorthM - northM) / stepM);
    return Array.from({ length: stepCount }, (_value, step) => ({
      eastM: eastM + ((nextEastM - eastM) * step) / stepCount,
      northM: northM + ((nextNorthM - northM) * step) / stepCount,
    }));
  });
  return offsets.map((offset, index) => ({
    ...addOffset(origin, offset),
    t: startMs + index * 5000,
    accuracy: 5,
  }));
}

/** A route that goes `distanceM` north. */
export function buildStraightFixes(distanceM, options) {
  const end = [0, distanceM];
  return buildFixes([[0, 0], end], options);
}

export function createRecordedActivity(user, route, fields = {}) {
  const startedAt = new Date(route[0].t).toISOString();
  const durationSec = (route.at(-1).t - route[0].t) / 1000;
  return createManualActivity(user, { manual: false, startedAt, durationSec, route, ...fields });
}

export function createManualActivity(user, fields = {}, id = randomUUID()) {
  const startedAt = new Date(START_MS).toISOString();
  const body = { type: 'run', startedAt, durationSec: 1800, manual: true, ...fields };
  return user.api.createActivity({ params: { id }, body });
}
