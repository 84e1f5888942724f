import { splitAtAntimeridian } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import { compact } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { canSeeCommunity, hasPersonalCommunityVisibility } from '../../access/communities.ts';
import { hasPersonalEventVisibility } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { preventIndexUse } from '../../db/expressions.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import { isRowInBoxes } from '../places/geometry.ts';
import { getCellSize, type PointGroup } from './clustering.ts';
import {
  FIRST_LEAF_TILE_ID,
  getFirstTileId,
  IS_CHILD_OF_PARENT,
  LEAF_DEPTH,
  ROOT_TILE_ID,
  selectAffectedPositions,
} from './tiles.ts';
import {
  hideReaderFromPlanner,
  isUpcomingFor,
  selectFirstMatches,
  type Reader,
} from './upcoming.ts';

const PIN_COLUMNS = sql`pin_count, any_pin_id, lat_sum, lon_sum, west, south, east, north`;

export interface GridCell extends PointGroup {
  /** The id of one pin, which identifies a cell that has no other. */
  anyPinId: string;
}

interface GridRequest {
  reader: { userId: string; now: Date };
  box: BoundingBox | undefined;
  wrappedBox: BoundingBox | undefined;
  cellSize: { width: number; height: number };
  /** A tile with a lower id is larger than a cell. */
  minTileId: number;
}

type Box = Placeholders<BoundingBox>;

/** The user's pins in `bounds`, grouped by the cells of a grid. */
export function loadGridCells(ctx: ReadContext, bounds: BoundingBox): Promise<GridCell[]> {
  const [box, wrappedBox] = splitAtAntimeridian(bounds);
  const cellSize = getCellSize(bounds);
  const minTileId = getFirstTileId(cellSize.width);
  const reader = { userId: ctx.userId, now: ctx.now };
  return queryGridCells(ctx.db, { reader, box, wrappedBox, cellSize, minTileId });
}

/** It is one statement so that the summaries, the changes and the rows are from one snapshot. */
const queryGridCells = defineStatement<GridRequest, GridCell>((_db, request) => {
  const { reader, cellSize, minTileId } = request;
  const boxes = compact([request.box, request.wrappedBox]);
  return sql`
    with recursive
      inexact_leaves as (${selectInexactLeaves(reader, boxes)}),
      visited_tiles as (${selectVisitedTiles(reader, boxes, minTileId)}),
      live_leaves as (
        select id from inexact_leaves
        union all
        select id from visited_tiles where not is_usable and id >= ${sql.lit(FIRST_LEAF_TILE_ID)}
      )
    select
      sum(pin_count) as count, (array_agg(any_pin_id))[1] as any_pin_id,
      sum(lat_sum) / sum(pin_count) as lat, sum(lon_sum) / sum(pin_count) as lon,
      min(west) as west, min(south) as south, max(east) as east, max(north) as north
    from (
      select ${PIN_COLUMNS} from visited_tiles where is_usable and pin_count > 0
      union all
      select 1, id, lat, lon, lon, lat, lon, lat from (${selectLivePins(reader, boxes)}) as pins
    ) as summaries
    group by floor(west / ${cellSize.width}), floor(south / ${cellSize.height})
  `;
});

/** The leaves that have changed, and those in which this reader sees other pins than everybody. */
function selectInexactLeaves(reader: Reader, boxes: Box[]): RawBuilder<unknown> {
  const { userId, now } = hideReaderFromPlanner(reader);
  return sql`
    with differences as (
      select lat, lon, series_id from map_changes
      union all
      select lat, lon, series_id from events
      where ${hasPersonalEventVisibility(userId)}
        and end_at > ${now} and ${preventIndexUse(sql`status = 'published'`)}
      union all
      select lat, lon, null from communities where ${hasPersonalCommunityVisibility(userId)}
    )
    select to_leaf_tile_id(lat, lon) as id
    from ${selectAffectedPositions('differences')} as positions
    where ${preventIndexUse(isRowInBoxes(boxes))}
  `;
}

/** Descends from the root through the tiles that touch `boxes`, and stops at each usable summary. */
function selectVisitedTiles(
  { now }: Reader,
  boxes: Box[],
  minTileId: RawBuilder<number>,
): RawBuilder<unknown> {
  // The planner takes an array to be short, and so always tests for these ids by hash.
  const inexactTileIds = sql`(select unnest(array(
    select id >> (2 * height) from inexact_leaves, generate_series(0, ${sql.lit(LEAF_DEPTH)}) as height
  )))`;
  const isUsable = sql`(
    child.id >= ${minTileId}
    and ${isExtentWithin(boxes)}
    and expires_at > ${now}
    and child.id not in ${inexactTileIds}
  )`;
  // `offset 0` keeps this a lookup for each parent.
  const children = sql`(
    select id, ${isUsable} as is_usable, ${PIN_COLUMNS} from map_tiles as child
    where ${IS_CHILD_OF_PARENT} and ${preventIndexUse(isExtentOverlapping(boxes))}
    offset 0
  )`;
  return sql`
    select id, false as is_usable, ${PIN_COLUMNS} from map_tiles where id = ${sql.lit(ROOT_TILE_ID)}
    union all
    select children.id, is_usable, ${PIN_COLUMNS}
    from (select id from visited_tiles where not is_usable) as parent, lateral ${children} as children
  `;
}

/** The reader's pins in the leaves that have no usable summary. */
function selectLivePins(reader: Reader, boxes: Box[]): RawBuilder<unknown> {
  const isInLiveLeaf = sql<SqlBool>`to_leaf_tile_id(lat, lon) = any(array(select id from live_leaves))`;
  const isInBounds = preventIndexUse(isRowInBoxes(boxes));
  const { userId } = hideReaderFromPlanner(reader);
  const isMatch = sql<SqlBool>`${isInBounds} and ${isUpcomingFor(reader)}`;
  const events = selectFirstMatches(isInLiveLeaf, isMatch, ['lat', 'lon']);
  // A series whose first date is in another leaf is counted by that leaf's summary.
  return sql`
    select id, lat, lon from ${events} as events where series_id is null or ${isInLiveLeaf}
    union all
    select id, lat, lon from communities
    where ${isInLiveLeaf} and ${isInBounds} and ${canSeeCommunity(userId)}
  `;
}

// PostgreSQL's operators on two boxes have a tolerance, so these compare the edges themselves.

function isExtentWithin(boxes: Box[]): RawBuilder<SqlBool> {
  const conditions = boxes.map(
    ({ west, south, east, north }) =>
      sql`extent_west >= ${west} and extent_south >= ${south} and extent_east <= ${east} and extent_north <= ${north}`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}

function isExtentOverlapping(boxes: Box[]): RawBuilder<SqlBool> {
  const conditions = boxes.map(
    ({ west, south, east, north }) =>
      sql`extent_east >= ${west} and extent_north >= ${south} and extent_west <= ${east} and extent_south <= ${north}`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}
