import { type Page } from '@turnout/domain/api/page.ts';
import type { CommunityView } from '@turnout/domain/communities/community.ts';
import type { CommunityFilters } from '@turnout/domain/communities/endpoints.ts';
import { createBoundsAround } from '@turnout/domain/geo/bounding-box.ts';
import { coordinatesSchema, type Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { MAX_DISTANCE_KM } from '@turnout/domain/geo/distance-filter.ts';
import { EARTH_RADIUS_M } from '@turnout/domain/geo/distance.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { identity } from 'es-toolkit';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { selectVisibleCommunities } from '../../access/communities.ts';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from '../../core/paging.ts';
import { preventIndexUse } from '../../db/expressions.ts';
import { isRowInBounds } from '../places/geometry.ts';
import { hasNameWords } from '../places/word-prefixes.ts';
import { loadCommunityViews } from './view.ts';

/** It holds the last community's position and no distance, which would reveal the user's. */
const cursorSchema = coordinatesSchema.extend({ id: idSchema });

const ROW_POSITION = { lat: sql.ref<number>('lat'), lon: sql.ref<number>('lon') };

/** Nearest first. */
export async function searchCommunities(
  ctx: ReadContext,
  { q, activity, distanceKm, bbox }: CommunityFilters,
  cursor: string | undefined,
): Promise<Page<CommunityView>> {
  const distanceM = selectDistanceM(ctx.origin, ROW_POSITION);
  let query = selectVisibleCommunities(ctx)
    .select(['id', 'lat', 'lon'])
    .orderBy(distanceM)
    .orderBy('id')
    .limit(PAGE_QUERY_LIMIT);

  const radiusKm = distanceKm ?? (q || bbox ? null : MAX_DISTANCE_KM);
  // Testing each name of an area is far slower than testing the position of each match.
  const toAreaCondition = q ? preventIndexUse : identity<RawBuilder<SqlBool>>;
  if (radiusKm !== null) {
    query = query.where(toAreaCondition(isWithinRadius(ctx.origin, radiusKm * 1000)));
  }
  if (q) query = query.where(hasNameWords('name', q));
  if (activity) query = query.where(sql<SqlBool>`${activity} = any(activities)`);
  if (bbox) query = query.where(toAreaCondition(isRowInBounds(bbox)));
  if (cursor) {
    const last = decodeCursor(cursor, cursorSchema);
    const lastDistanceM = selectDistanceM(ctx.origin, last);
    query = query.where(sql<SqlBool>`(${distanceM}, id) > (${lastDistanceM}, ${last.id})`);
  }

  const { items, nextCursor } = toPage(await query.execute(), (row) => row);
  const communityIds = items.map((row) => row.id);
  return { items: await loadCommunityViews(ctx, communityIds), nextCursor };
}

function isWithinRadius(origin: Coordinates | null, radiusM: number): RawBuilder<SqlBool> {
  if (!origin) return sql`false`;
  return sql`(
    ${isRowInBounds(createBoundsAround(origin, radiusM))}
    and ${selectDistanceM(origin, ROW_POSITION)} <= ${radiusM}
  )`;
}

/** The haversine distance. It is 0 for a user with no origin, whose list is then ordered by id. */
function selectDistanceM(
  origin: Coordinates | null,
  { lat, lon }: Record<keyof Coordinates, number | Expression<number>>,
): RawBuilder<number> {
  if (!origin) return sql`0::float8`;
  return sql`(2 * ${sql.lit(EARTH_RADIUS_M)} * asin(least(1, sqrt(
    sind((${lat} - ${origin.lat}::float8) / 2) ^ 2
    + cosd(${origin.lat}) * cosd(${lat}) * sind((${lon} - ${origin.lon}::float8) / 2) ^ 2
  ))))`;
}
