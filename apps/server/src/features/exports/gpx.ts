import { MOVEMENT_LABELS, type MovementType } from '@turnout/domain/activities/movement-type.ts';
import { splitSegments } from '@turnout/domain/activities/route-points.ts';
import type { RoutePoint } from '@turnout/domain/activities/route.ts';
import type { ReadContext } from '../../core/context.ts';
import {
  exportedActivitySchema,
  GPX_EXTENSION_ELEMENT,
  type ExportedActivity,
} from '../activities/gpx-extension.ts';
import { loadRoute, toFilteredRoute } from '../activities/stored-route.ts';

/** The names that Garmin Connect and Strava use. */
const SPORT_NAMES: Record<MovementType, string> = {
  run: 'running',
  walk: 'walking',
  ride: 'cycling',
  other: 'other',
};
/** Markup, and the two characters that JSON leaves as they are and XML forbids. */
const XML_UNSAFE_CHARACTER = /[<>&\uFFFE\uFFFF]/g;
/** GPX forbids the exponent that `String` uses near the equator and the prime meridian. */
const decimalFormat = new Intl.NumberFormat('en', {
  useGrouping: false,
  maximumFractionDigits: 30,
});

/** The caller checks who owns `activity`. */
export async function loadGpx(
  ctx: ReadContext,
  activity: ExportedActivity & { id: string },
): Promise<Buffer> {
  return formatGpx(activity, toFilteredRoute(await loadRoute(ctx, activity.id)));
}

export function formatGpx(activity: ExportedActivity, route: RoutePoint[]): Buffer {
  const segments = splitSegments(route).map(
    (points) => `    <trkseg>\n${points.map(formatPoint).join('')}    </trkseg>\n`,
  );
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Turnout" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"
  xmlns:turnout="urn:turnout:gpx:1">
  <metadata><time>${activity.startedAt}</time></metadata>
  <trk>
    <name>${MOVEMENT_LABELS[activity.type]}</name>
    <type>${SPORT_NAMES[activity.type]}</type>
    <extensions>${formatExtension(activity)}</extensions>
${segments.join('')}  </trk>
</gpx>
`);
}

/** The notes are the only user text in the file. JSON escapes keep them text, and exact. */
function formatExtension(activity: ExportedActivity): string {
  const json = JSON.stringify(activity, Object.keys(exportedActivitySchema.shape)).replace(
    XML_UNSAFE_CHARACTER,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return `<turnout:${GPX_EXTENSION_ELEMENT}>${json}</turnout:${GPX_EXTENSION_ELEMENT}>`;
}

function formatPoint({ lat, lon, t, elevationM, heartRateBpm }: RoutePoint): string {
  let children = '';
  if (elevationM !== undefined) children += `<ele>${decimalFormat.format(elevationM)}</ele>`;
  if (t !== undefined) children += `<time>${new Date(t).toISOString()}</time>`;
  if (heartRateBpm !== undefined) {
    children += `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${heartRateBpm}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`;
  }
  return `      <trkpt lat="${decimalFormat.format(lat)}" lon="${decimalFormat.format(lon)}">${children}</trkpt>\n`;
}
