import { toRadians, type Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { EARTH_RADIUS_M } from '@turnout/domain/geo/distance.ts';
import { sql, type RawBuilder } from 'kysely';

/** The cosine of the central angle that spans `distanceM`. It falls as the distance grows. */
export function toCosine(distanceM: number): number {
  return Math.cos(distanceM / EARTH_RADIUS_M);
}

/** `toCosine` of a row's distance from `origin`, as the dot product of two unit vectors. */
export function selectCosine(
  table: 'events' | 'matchProfiles',
  origin: Coordinates,
): RawBuilder<number> {
  const row = sql.table(table);
  const lat = toRadians(origin.lat);
  const lon = toRadians(origin.lon);
  return sql`(
    ${row}.unit_x * ${Math.cos(lat) * Math.cos(lon)}
    + ${row}.unit_y * ${Math.cos(lat) * Math.sin(lon)}
    + ${row}.unit_z * ${Math.sin(lat)}
  )`;
}
