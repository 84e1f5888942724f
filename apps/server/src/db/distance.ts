import { toRadians } from '@turnout/domain/geo/angles.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { EARTH_RADIUS_M } from '@turnout/domain/geo/distance.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Operand } from './expressions.ts';

/** The cosine of the central angle that spans `distanceM`. It falls as the distance grows. */
export function toCosine(distanceM: number): number {
  return Math.cos(distanceM / EARTH_RADIUS_M);
}

/** A position on the unit sphere. */
export type UnitVector<Component = number> = Record<'x' | 'y' | 'z', Component>;

export function toUnitVector(position: Coordinates): UnitVector {
  const lat = toRadians(position.lat);
  const lon = toRadians(position.lon);
  return { x: Math.cos(lat) * Math.cos(lon), y: Math.cos(lat) * Math.sin(lon), z: Math.sin(lat) };
}

/** `toCosine` of a row's distance from a position, as the dot product of two unit vectors. */
export function selectCosine(
  table: 'events' | 'matchProfiles',
  { x, y, z }: UnitVector<Operand<number>>,
): RawBuilder<number> {
  const row = sql.table(table);
  return sql`(${row}.unit_x * ${x} + ${row}.unit_y * ${y} + ${row}.unit_z * ${z})`;
}
