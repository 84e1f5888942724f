import { splitAtAntimeridian } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox, Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Operand } from '../../db/expressions.ts';

// These expressions read the `lon` and `lat` columns of the innermost table, and can use a GiST
// index on `point(lon, lat)`.

export function isRowInBounds(bounds: BoundingBox): RawBuilder<SqlBool> {
  return isRowInBoxes(splitAtAntimeridian(bounds));
}

/** None of `boxes` may cross the antimeridian. */
export function isRowInBoxes(
  boxes: Record<keyof BoundingBox, Operand<number>>[],
): RawBuilder<SqlBool> {
  // The subquery builds the box once, where a prepared statement would build it for each row.
  const conditions = boxes.map(
    ({ west, south, east, north }) =>
      sql`point(lon, lat) <@ (select box(point(${west}, ${south}), point(${east}, ${north})))`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** In degrees on a plane, which is accurate enough to select candidates but not to rank them. */
export function selectPlanarDistance(origin: Coordinates): RawBuilder<number> {
  return sql`point(lon, lat) <-> point(${origin.lon}, ${origin.lat})`;
}
