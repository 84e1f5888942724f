import { toDegrees, toRadians, wrapLongitude } from '@turnout/domain/geo/angles.ts';
import { getLongitudeSpan } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox, Coordinates } from '@turnout/domain/geo/coordinates.ts';

/** About 50 points apart on a phone. At this spacing no box has room for more than 200 pins. */
const PINS_PER_SIDE = 12;
const MAX_MERCATOR_LATITUDE = 85;
/** About 1 m. It keeps the grid finite for a box with no area. */
const MIN_PIN_SPACING = 0.00001;

/** One or more points, drawn at `lat` and `lon`, with the box that contains them. */
export interface PointGroup extends Coordinates, BoundingBox {
  count: number;
}

/**
 * The size in degrees of the grid in which the database groups points. It is a power of two, so
 * that panning leaves the cells where they are.
 */
export function getCellSize(bounds: BoundingBox): { width: number; height: number } {
  const width = 2 ** Math.floor(Math.log2(getPinSpacing(bounds)));
  // Such a cell is square on the map at 60° of latitude, and flatter toward the equator.
  return { width, height: width / 2 };
}

/** Merges each group into a larger one whose pin it would overlap on a map of `bounds`. */
export function mergeOverlappingGroups<Group extends PointGroup>(
  groups: Group[],
  bounds: BoundingBox,
): Group[] {
  const spacing = getPinSpacing(bounds);
  const largestFirst = groups.toSorted(
    (left, right) => right.count - left.count || left.lon - right.lon || left.lat - right.lat,
  );
  const clusters: { group: Group; x: number; y: number }[] = [];
  for (const group of largestFirst) {
    const x = group.lon;
    const y = toMercatorY(group.lat);
    const cluster = clusters.find(
      (other) => wrapLongitude(other.x - x) ** 2 + (other.y - y) ** 2 < spacing ** 2,
    );
    if (cluster) cluster.group = mergeGroups(cluster.group, group);
    else clusters.push({ group, x, y });
  }
  return clusters.map(({ group }) => group);
}

/** Keeps the position of `target`, so that pins stay apart. */
function mergeGroups<Group extends PointGroup>(target: Group, source: Group): Group {
  return {
    ...target,
    count: target.count + source.count,
    west: wrapLongitude(source.west - target.west) < 0 ? source.west : target.west,
    south: Math.min(target.south, source.south),
    east: wrapLongitude(source.east - target.east) > 0 ? source.east : target.east,
    north: Math.max(target.north, source.north),
  };
}

/** The minimum distance between pins, in degrees of longitude. */
function getPinSpacing(bounds: BoundingBox): number {
  const height = toMercatorY(bounds.north) - toMercatorY(bounds.south);
  return Math.max(MIN_PIN_SPACING, Math.max(getLongitudeSpan(bounds), height) / PINS_PER_SIDE);
}

/** The Web Mercator y coordinate, on the same scale as degrees of longitude. */
function toMercatorY(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return toDegrees(Math.asinh(Math.tan(toRadians(clampedLat))));
}
