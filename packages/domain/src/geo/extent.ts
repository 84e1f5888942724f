import type { BoundingBox, Coordinates } from './coordinates.ts';
import { addOffset, computeOffset } from './offset.ts';

const MARGIN_RATIO = 0.15;
const MIN_MARGIN_M = 60;

/** The box that holds `points` with a margin on every side. `points` must not be empty. */
export function computePaddedBounds(points: Coordinates[]): BoundingBox {
  const [origin] = points;
  if (!origin) throw new Error('points must not be empty');
  // Offsets from one of the points stay continuous across the antimeridian.
  const offsets = points.map((point) => computeOffset(origin, point));
  const eastings = offsets.map(({ eastM }) => eastM);
  const northings = offsets.map(({ northM }) => northM);
  const [westM, eastM] = [Math.min(...eastings), Math.max(...eastings)];
  const [southM, northM] = [Math.min(...northings), Math.max(...northings)];

  const marginM = Math.max(MIN_MARGIN_M, MARGIN_RATIO * Math.max(eastM - westM, northM - southM));
  const southWest = addOffset(origin, { eastM: westM - marginM, northM: southM - marginM });
  const northEast = addOffset(origin, { eastM: eastM + marginM, northM: northM + marginM });
  return {
    west: southWest.lon,
    south: Math.max(-90, southWest.lat),
    east: northEast.lon,
    north: Math.min(90, northEast.lat),
  };
}
