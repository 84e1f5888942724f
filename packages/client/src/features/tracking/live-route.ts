import { assignSegments, type Recording } from '@turnout/domain/activities/recording.ts';
import { createRouteFilter } from '@turnout/domain/activities/route-filter.ts';
import { getSampleIndex, toRouteLines } from '@turnout/domain/activities/route-points.ts';
import type { Fix, RouteLines } from '@turnout/domain/activities/route.ts';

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
  let snapshot: RouteSnapshot = { distanceM: 0, lines: [] };

  function addFixes(fixes: Fix[]): void {
    for (const fix of assignSegments(recording, sortByTime(fixes))) {
      if (fixesBySampleIndex.has(getSampleIndex(fix))) continue;
      fixesBySampleIndex.set(getSampleIndex(fix), fix);
      filter.addFix(fix);
    }
  }

  /** Returns the same object until the route grows, so that the map is not drawn again for nothing. */
  function getSnapshot(): RouteSnapshot {
    const distanceM = filter.getDistanceM();
    if (distanceM !== snapshot.distanceM) {
      snapshot = { distanceM, lines: toRouteLines(filter.route, LIVE_POINT_COUNT) };
    }
    return snapshot;
  }

  addFixes(initialFixes);
  if (recording.status !== 'recording') filter.flush();

  return {
    addFixes,
    listFixes: () => sortByTime(fixesBySampleIndex.values()),
    getSnapshot,
  };
}

function sortByTime(fixes: Iterable<Fix>): Fix[] {
  return [...fixes].sort((a, b) => a.t - b.t);
}
