import { createBoundsAround, splitAtAntimeridian } from '@turnout/domain/geo/bounding-box.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { range } from 'es-toolkit';

// These match the definition of the generated column `events.cell`.
const CELLS_PER_DEGREE = 2;
const ROW_STRIDE = 1000;

/** The cells that together contain every point within `radiusM` of `center`. */
export function listCellsAround(center: Coordinates, radiusM: number): number[] {
  return splitAtAntimeridian(createBoundsAround(center, radiusM)).flatMap((bounds) => {
    const rows = listGridIndexes(bounds.south, bounds.north);
    const columns = listGridIndexes(bounds.west, bounds.east);
    return rows.flatMap((row) => columns.map((column) => row * ROW_STRIDE + column));
  });
}

function listGridIndexes(minDegrees: number, maxDegrees: number): number[] {
  return range(
    Math.floor(minDegrees * CELLS_PER_DEGREE),
    Math.floor(maxDegrees * CELLS_PER_DEGREE) + 1,
  );
}
