import { sql, type RawBuilder } from 'kysely';

// `027-map-tiles.sql` defines the quadtree and its numbering.

export const ROOT_TILE_ID = 1;
const ROOT_TILE_WIDTH = 512;
const LEAF_TILE_WIDTH = 1 / 128;

export const FIRST_LEAF_TILE_ID = getFirstTileId(LEAF_TILE_WIDTH);
export const LEAF_DEPTH = Math.log2(ROOT_TILE_WIDTH / LEAF_TILE_WIDTH);

/** The lowest id among the tiles of `width` degrees, a power of two. Smaller tiles have higher ids. */
export function getFirstTileId(width: number): number {
  return (ROOT_TILE_WIDTH / width) ** 2;
}

export function getParentTileId(tileId: number): number {
  return Math.floor(tileId / 4);
}

/** Whether the row named `child` is a quarter of the row named `parent`. */
export const IS_CHILD_OF_PARENT = sql`child.id between 4 * parent.id and 4 * parent.id + 3`;

/**
 * A subquery of the positions whose pins depend on the rows of `changes`, which have `lat`, `lon` and
 * `series_id`. A change to one date can move the pin of its series to any other date.
 */
export function selectAffectedPositions(changesTable: string): RawBuilder<unknown> {
  const changes = sql.table(changesTable);
  return sql`(
    select lat, lon from ${changes}
    union
    select lat, lon from events
    where status = 'published' and series_id = any(array(select distinct series_id from ${changes}))
  )`;
}
