import { z } from 'zod';

/** Under a micrometre. */
const MIN_NONZERO_DEGREES = 1e-12;

/** PostgreSQL raises an error on underflow, so one tiny stored value would fail every query that reads it. */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < MIN_NONZERO_DEGREES ? 0 : degrees;
}

export const latitudeSchema = z.number().min(-90).max(90).overwrite(flushToZero);
export const longitudeSchema = z.number().min(-180).max(180).overwrite(flushToZero);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** In degrees. `west` is greater than `east` when the box crosses the antimeridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}
