import { z } from 'zod';
import { latitudeSchema, longitudeSchema, type BoundingBox } from '../geo/coordinates.ts';

const BBOX_PATTERN = /^\s*[^,\s]+\s*(,\s*[^,\s]+\s*){3}$/;

/** Parses the `bbox` query parameter. */
export const bboxParameterSchema = z
  .string()
  .regex(BBOX_PATTERN, 'bbox must be four numbers: west,south,east,north')
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .transform(([west, south, east, north]): BoundingBox => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, 'bbox south must not be greater than north');
