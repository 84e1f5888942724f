import { uniq } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { canSeeCommunity } from '../../access/communities.ts';
import { ANONYMOUS_USER_ID } from '../../access/users.ts';
import type { SystemContext } from '../../core/context.ts';
import { acquireAdvisoryLock, runInTransaction } from '../../core/transaction.ts';
import type { Database } from '../../db/database.ts';
import { isAnyOf } from '../../db/expressions.ts';
import {
  FIRST_LEAF_TILE_ID,
  getParentTileId,
  IS_CHILD_OF_PARENT,
  ROOT_TILE_ID,
  selectAffectedPositions,
} from './tiles.ts';
import { isUpcomingFor, selectFirstDate } from './upcoming.ts';

const SUMMARY_COLUMNS = sql`
  id, pin_count, any_pin_id, lat_sum, lon_sum, west, south, east, north,
  extent_west, extent_south, extent_east, extent_north, expires_at
`;

/** Summarises again each leaf that has changed or expired, and then its ancestors. */
export function refreshMapTiles(ctx: Pick<SystemContext, 'db' | 'now'>): Promise<void> {
  return runInTransaction(ctx, async (writeContext) => {
    const { db, now } = writeContext;
    await acquireAdvisoryLock(writeContext, 'map-tiles');
    let tileIds = await takeStaleLeafIds(db, now);
    if (tileIds.length === 0) return;

    await replaceTiles(db, tileIds, selectLeafSummaries(tileIds, now));
    while (!tileIds.includes(ROOT_TILE_ID)) {
      tileIds = uniq(tileIds.map(getParentTileId));
      await replaceTiles(db, tileIds, selectParentSummaries(tileIds));
    }
  });
}

/** A change that commits after this statement stays in `map_changes` for the next refresh. */
async function takeStaleLeafIds(db: Database, now: Date): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    with changes as (delete from map_changes returning lat, lon, series_id)
    select to_leaf_tile_id(lat, lon) as id from ${selectAffectedPositions('changes')} as positions
    union
    select id from map_tiles where expires_at <= ${now} and id >= ${FIRST_LEAF_TILE_ID}
  `.execute(db);
  return rows.map((row) => row.id);
}

async function replaceTiles(
  db: Database,
  tileIds: number[],
  summaries: RawBuilder<unknown>,
): Promise<void> {
  await db.deleteFrom('mapTiles').where(isAnyOf('id', tileIds)).execute();
  await sql`insert into map_tiles (${SUMMARY_COLUMNS}) ${summaries}`.execute(db);
}

function selectLeafSummaries(leafIds: number[], now: Date): RawBuilder<unknown> {
  const isInLeaves = sql`to_leaf_tile_id(lat, lon) = any(${leafIds})`;
  const isUpcoming = isUpcomingFor({ userId: ANONYMOUS_USER_ID, now });
  return sql`
    select
      to_leaf_tile_id(point.lat, point.lon) as leaf_id,
      count(pin.id), min(pin.id::text)::uuid, sum(pin.lat), sum(pin.lon),
      min(pin.lon), min(pin.lat), max(pin.lon), max(pin.lat),
      min(least(point.lon, first_date.lon)), min(least(point.lat, first_date.lat)),
      max(greatest(point.lon, first_date.lon)), max(greatest(point.lat, first_date.lat)),
      min(least(point.end_at, first_date.end_at))
    from (
      select id, lat, lon, end_at, series_id from events where ${isInLeaves} and ${isUpcoming}
      union all
      select id, lat, lon, 'infinity', null from communities
      where ${isInLeaves} and ${canSeeCommunity(ANONYMOUS_USER_ID)}
    ) as point
    left join lateral ${selectFirstDate('point.seriesId', isUpcoming)} as first_date on true
    left join lateral (select point.id, point.lat, point.lon) as pin
      on point.series_id is null or point.id = first_date.id
    group by leaf_id
    order by leaf_id
  `;
}

function selectParentSummaries(parentIds: number[]): RawBuilder<unknown> {
  return sql`
    select
      parent.id,
      sum(pin_count), min(any_pin_id::text)::uuid, sum(lat_sum), sum(lon_sum),
      min(west), min(south), max(east), max(north),
      min(extent_west), min(extent_south), max(extent_east), max(extent_north),
      min(expires_at)
    from unnest(${parentIds}::bigint[]) as parent (id)
    join map_tiles as child on ${IS_CHILD_OF_PARENT}
    group by parent.id
    order by parent.id
  `;
}
