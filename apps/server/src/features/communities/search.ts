import { PAGE_SIZE, type Page } from '@turnout/domain/api/page.ts';
import type { CommunityView } from '@turnout/domain/communities/community.ts';
import type { CommunityFilters } from '@turnout/domain/communities/endpoints.ts';
import { createBoundsAround } from '@turnout/domain/geo/bounding-box.ts';
import { coordinatesSchema, type Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { MAX_DISTANCE_KM } from '@turnout/domain/geo/distance-filter.ts';
import { EARTH_RADIUS_M } from '@turnout/domain/geo/distance.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { selectVisibleCommunities } from '../../access/communities.ts';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from '../../core/paging.ts';
import { preventIndexUse } from '../../db/expressions.ts';
import { isRowInBounds, selectPlanarDistance } from '../places/geometry.ts';
import { hasNameWords, hasNameWordsUnindexed } from '../places/name-words.ts';
import { loadCommunityViews } from './view.ts';

/** It holds the last community's position and no distance, which would reveal the user's. */
const cursorSchema = coordinatesSchema.extend({ id: idSchema });

const ROW_POSITION = { lat: sql.ref<number>('lat'), lon: sql.ref<number>('lon') };

const SCANNED_COMMUNITY_COUNT = 1000;
const ROUNDING_MARGIN_M = 1;

type Condition = RawBuilder<SqlBool>;

/** Nearest first. */
export async function searchCommunities(
  ctx: ReadContext,
  filters: CommunityFilters,
  cursor: string | undefined,
): Promise<Page<CommunityView>> {
  const rows = await selectVisibleCommunities(ctx)
    .select(['id', 'lat', 'lon'])
    .where(await buildPageCondition(ctx, filters, cursor))
    .orderBy(selectDistanceM(ctx.origin, ROW_POSITION))
    .orderBy('id')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  const { items, nextCursor } = toPage(rows, (row) => row);
  const communityIds = items.map((row) => row.id);
  return { items: await loadCommunityViews(ctx, communityIds), nextCursor };
}

/** The planner cannot estimate an area or a word, so this offers it only the narrowest index. */
async function buildPageCondition(
  ctx: ReadContext,
  filters: CommunityFilters,
  cursor: string | undefined,
): Promise<Condition> {
  const { q } = filters;
  const isListed = isListedAfter(ctx.origin, filters, cursor);
  const isMatch: Condition = q
    ? sql`${isListed} and ${hasNameWordsUnindexed('name', q)}`
    : isListed;

  const pageRadiusM = await findPageRadiusM(ctx, isMatch);
  if (pageRadiusM)
    return sql`${isWithinRadius(ctx.origin, pageRadiusM)} and ${preventIndexUse(isMatch)}`;
  return q ? sql`${hasNameWords('name', q)} and ${preventIndexUse(isListed)}` : isListed;
}

/** The row follows `cursor` and passes every filter but the name. */
function isListedAfter(
  origin: Coordinates | null,
  { q, activity, distanceKm, bbox }: CommunityFilters,
  cursor: string | undefined,
): Condition {
  const conditions: Condition[] = [sql`true`];
  if (activity) conditions.push(sql`${activity} = any(activities)`);
  if (bbox) conditions.push(isRowInBounds(bbox));
  const radiusKm = distanceKm ?? (q || bbox ? null : MAX_DISTANCE_KM);
  if (radiusKm !== null) conditions.push(isWithinRadius(origin, radiusKm * 1000));
  if (cursor) {
    const last = decodeCursor(cursor, cursorSchema);
    // The subquery is evaluated once, not for each row.
    const lastDistanceM = sql`(select ${selectDistanceM(origin, last)})`;
    conditions.push(
      sql`(${selectDistanceM(origin, ROW_POSITION)}, id) > (${lastDistanceM}, ${last.id})`,
    );
  }
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/**
 * A radius that holds more than a page of matches, found among the nearest communities, so that
 * common matches need not all be sorted. Null when the matches are rarer.
 */
async function findPageRadiusM(ctx: ReadContext, isMatch: Condition): Promise<number | null> {
  if (!ctx.origin) return null;
  const nearest = selectVisibleCommunities(ctx)
    .select(['id', 'name', 'activities', 'lat', 'lon'])
    .orderBy(selectPlanarDistance(ctx.origin))
    .limit(sql.lit(SCANNED_COMMUNITY_COUNT));
  const matches = await ctx.db
    .selectFrom(nearest.as('nearest'))
    .select(selectDistanceM(ctx.origin, ROW_POSITION).as('distanceM'))
    .where(isMatch)
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  if (matches.length <= PAGE_SIZE) return null;
  return Math.max(...matches.map((match) => match.distanceM)) + ROUNDING_MARGIN_M;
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
    + (select cosd(${origin.lat})) * cosd(${lat}) * sind((${lon} - ${origin.lon}::float8) / 2) ^ 2
  ))))`;
}
