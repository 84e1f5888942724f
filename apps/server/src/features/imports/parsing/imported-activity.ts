import { MAX_NOTES_LENGTH, toOutline } from '@turnout/domain/activities/activity.ts';
import { computeBestTimes } from '@turnout/domain/activities/best-times.ts';
import { downsamplePoints, splitSegments } from '@turnout/domain/activities/route-points.ts';
import {
  chooseTotal,
  MAX_ROUTE_POINT_COUNT,
  measureRoute,
  type Measures,
  type RoutePoint,
} from '@turnout/domain/activities/route.ts';
import { computeSensorFigures } from '@turnout/domain/activities/sensors.ts';
import { exportedActivitySchema, type ExportedActivity } from '../../activities/gpx-extension.ts';
import { FileError } from './file-error.ts';
import { getMovementType } from './sport.ts';
import { toStorableText } from './storable-text.ts';
import { createPlannedRouteError, hasPosition, type Track } from './track.ts';

/** Ready to insert. The JSON is already text, so the main thread does no work for each point. */
export interface ImportedActivity {
  columns: ExportedActivity & { elapsedSec: number; outline: string; bestTimes: string };
  pointsJson: string | null;
  /** False for a manual entry and for an export of ours, which the user kept apart on purpose. */
  canDuplicateSameImport: boolean;
}

export function toImportedActivity(track: Track): ImportedActivity {
  // Numbered again, because a file can have segments with no positions.
  const route = splitSegments(track.samples.filter(hasPosition)).flatMap((points, segment) =>
    points.map((point) => ({ ...point, segment })),
  );
  const timesMs = track.samples.flatMap(({ t }) => t ?? []).sort((a, b) => a - b);
  const startMs = timesMs[0] ?? track.startMs;
  const fields = track.exportedActivity ?? computeFields({ ...track, startMs }, route);
  return {
    columns: {
      ...fields,
      elapsedSec: ((timesMs.at(-1) ?? 0) - (timesMs[0] ?? 0)) / 1000,
      outline: JSON.stringify(toOutline(route)),
      bestTimes: JSON.stringify(computeBestTimes(route, fields)),
    },
    pointsJson:
      route.length > 0 ? JSON.stringify(downsamplePoints(route, MAX_ROUTE_POINT_COUNT)) : null,
    canDuplicateSameImport: !fields.manual && !track.exportedActivity,
  };
}

function computeFields(track: Track, route: RoutePoint[]): ExportedActivity {
  if (!track.startMs) {
    throw route.length > 0 ? createPlannedRouteError() : new FileError('This has no start time');
  }
  const { distanceM, durationSec } = chooseTotals(track, measureRoute(route));
  if (durationSec < 1) throw new FileError('This activity has no duration');

  const sensorFigures = computeSensorFigures(route, track.samples);
  const { data, error } = exportedActivitySchema.safeParse({
    type: getMovementType(route, track.sport),
    startedAt: new Date(track.startMs).toISOString(),
    distanceM,
    durationSec: Math.round(durationSec),
    notes: toStorableText(track.notes ?? '', MAX_NOTES_LENGTH),
    manual: track.isManual ?? false,
    ...sensorFigures,
    ...(track.elevationGainM ? { elevationGainM: Math.round(track.elevationGainM) } : {}),
  });
  if (error) throw new FileError(error.issues[0]?.message);
  return data;
}

function chooseTotals({ distanceM = 0, durationSec = 0 }: Track, measured: Measures): Measures {
  const hasRoute = measured.distanceM > 0;
  if (!hasRoute || chooseTotal(distanceM, measured.distanceM) === distanceM) {
    // The device's timer also knows of the pauses that its route does not mark.
    return { distanceM, durationSec: durationSec || measured.durationSec };
  }
  return { ...measured, durationSec: chooseTotal(durationSec, measured.durationSec) };
}
