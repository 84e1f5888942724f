import { assignSegments, type Recording } from '@turnout/domain/activities/recording.ts';
import { createRouteFilter } from '@turnout/domain/activities/route-filter.ts';
import {
  getSampleIndex,
  toRouteLines,
  type Fix,
  type RouteLines,
} from '@turnout/domain/activities/route.ts';

const LIVE_POINT_COUNT = 1000;

export interface RouteSnapshot {
  distanceM: number;
  lines: RouteLines;
}

/** The route of a recording in one state. Build a new one whenever the recording changes. */
export interface LiveRoute {
  /** Constant work for each fix. One that arrives out of order is kept, and counts from the next build. */
  addFixes: (fixes: Fix[]) => void;
  /** Unfiltered, in order of time. */
  listFixes: () => Fix[];
  getSnapshot: () => RouteSnapshot;
}

export function createLiveRoute(recording: Recording, initialFixes: Fix[]): LiveRoute {
  const fixesBySampleIndex = new Map<number, Fix>();
  const filter = createRouteFilter(recording.type);

  function addFixes(fixes: Fix[]): void {
    for (const fix of assignSegments(recording, sortByTime(fixes))) {
      if (fixesBySampleIndex.has(getSampleIndex(fix))) continue;
      fixesBySampleIndex.set(getSampleIndex(fix), fix);
      filter.addFix(fix);
    }
  }

  addFixes(initialFixes);
  if (recording.status !== 'recording') filter.flush();

  return {
    addFixes,
    listFixes: () => sortByTime(fixesBySampleIndex.values()),
    getSnapshot: () => ({
      distanceM: filter.getDistanceM(),
      lines: toRouteLines(filter.route, LIVE_POINT_COUNT),
    }),
  };
}

function sortByTime(fixes: Iterable<Fix>): Fix[] {
  return [...fixes].sort((a, b) => a.t - b.t);
}
