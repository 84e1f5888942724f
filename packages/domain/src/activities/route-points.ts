import type { Fix, RouteLines, RoutePoint } from './route.ts';

export const FIX_INTERVAL_MS = 5_000;

export function hasTime(point: RoutePoint): point is Fix {
  return point.t !== undefined;
}

/** A recording keeps the first fix that it receives for each index, which also drops repeats. */
export function getSampleIndex(fix: Fix): number {
  return Math.floor(fix.t / FIX_INTERVAL_MS);
}

export function splitSegments(route: RoutePoint[]): RoutePoint[][] {
  const segments: RoutePoint[][] = [];
  for (const point of route) {
    const lastSegment = segments.at(-1);
    if (lastSegment && lastSegment[0]?.segment === point.segment) lastSegment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/**
 * At most `maxCount` evenly spaced points, with the first and the last. The cost depends on
 * `maxCount` alone. The stride is a power of two, so a growing route keeps its shape on screen.
 */
export function downsamplePoints<Point>(points: Point[], maxCount: number): Point[] {
  if (points.length <= maxCount) return points;
  const lastIndex = points.length - 1;
  const stride = 2 ** Math.ceil(Math.log2(lastIndex / (maxCount - 1)));
  return Array.from(
    { length: Math.ceil(lastIndex / stride) + 1 },
    (_value, index) => points[Math.min(index * stride, lastIndex)],
  ).filter((point) => point !== undefined);
}

export function toRouteLines(route: RoutePoint[], maxPointCount: number): RouteLines {
  return splitSegments(downsamplePoints(route, maxPointCount))
    .filter((segment) => segment.length > 1)
    .map((segment) =>
      segment.map(({ lat, lon }) => ({ lat: roundDegrees(lat), lon: roundDegrees(lon) })),
    );
}

/** Five decimals are about a metre. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

/** An untimed point goes with the timed point before it, or else with the first. */
export function trimRoute(
  route: RoutePoint[],
  { startMs, endMs }: { startMs: number; endMs: number },
): RoutePoint[] {
  let latestMs = route.find(hasTime)?.t ?? startMs;
  return route.filter(({ t }) => {
    latestMs = t ?? latestMs;
    return startMs <= latestMs && latestMs <= endMs;
  });
}
