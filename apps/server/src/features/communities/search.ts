import { PAGE_SIZE, type Page } from '@turnout/domain/api/page.ts';
import type { CommunityView } from '@turnout/domain/communities/community.ts';
import type { CommunityFilters } from '@turnout/domain/communities/endpoints.ts';
import { createBoundsAround } from '@turnout/domain/geo/bounding-box.ts';
import {
  coordinatesSchema,
  type BoundingBox,
  type Coordinates,
} from '@turnout/domain/geo/coordinates.ts';
import { MAX_DISTANCE_KM } from '@turnout/domain/geo/distance-filter.ts';
import { EARTH_RADIUS_M } from '@turnout/domain/geo/distance.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import {
  sql,
  type Expression,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { selectVisibleCommunities } from '../../access/communities.ts';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from '../../core/paging.ts';
import type { Communities, DB } from '../../db/tables.ts';
import { isRowInBounds, selectPlanarDistance } from '../places/geometry.ts';
import { hasNameWords, hasNameWordsUnindexed } from '../places/name-words.ts';
import { loadCommunityViews } from './view.ts';

/** It holds the last community's position and no distance, which would reveal the user's. */
const cursorSchema = coordinatesSchema.extend({ id: idSchema });

const ROW_POSITION = { lat: sql.ref<number>('lat'), lon: sql.ref<number>('lon') };

const SCANNED_COMMUNITY_COUNT = 1000;
/** Testing a name is slow. Words that fill no page among this many are faster to find by index. */
const TESTED_NAME_COUNT = 250;
const ROUNDING_MARGIN_M = 1;

type Condition = RawBuilder<SqlBool>;

interface SearchPlan {
  /** Selects the candidates by index. */
  isCandidate: Condition;
  /** Keeps the candidates that are results. */
  isResult: Condition;
}

type SearchRow = Pick<Selectable<Communities>, 'id' | 'name' | 'activities' | 'lat' | 'lon'> & {
  distanceM: number;
};

/** Nearest first. */
export async function searchCommunities(
  ctx: ReadContext,
  filters: CommunityFilters,
  cursor: string | undefined,
): Promise<Page<CommunityView>> {
  const { isCandidate, isResult } = await planSearch(ctx, filters, cursor);
  // With `offset 0`, the cursor and the sort share one computation of each distance.
  const candidates = selectSearchRows(ctx).where(isCandidate).offset(sql.lit(0));
  const rows = await ctx.db
    .selectFrom(candidates.as('candidates'))
    .select(['id', 'lat', 'lon'])
    .where(isResult)
    .orderBy('distanceM')
    .orderBy('id')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  const { items, nextCursor } = toPage(rows, (row) => row);
  const communityIds = items.map((row) => row.id);
  return { items: await loadCommunityViews(ctx, communityIds), nextCursor };
}

function selectSearchRows(ctx: ReadContext): SelectQueryBuilder<DB, 'communities', SearchRow> {
  return selectVisibleCommunities(ctx)
    .select(['id', 'name', 'activities', 'lat', 'lon'])
    .select(selectDistanceM(ctx.origin, ROW_POSITION).as('distanceM'));
}

/** PostgreSQL cannot estimate an area or a word, so this offers it only the narrowest index. */
async function planSearch(
  ctx: ReadContext,
  filters: CommunityFilters,
  cursor: string | undefined,
): Promise<SearchPlan> {
  const { q } = filters;
  const isOnLaterPage = isAfterCursor(ctx.origin, cursor);
  const isInFilters = hasActivityAndArea(ctx.origin, filters);
  const hasName: Condition = q ? hasNameWordsUnindexed('name', q) : sql`true`;
  const passesOtherFilters: Condition = sql`${isOnLaterPage} and ${isInFilters}`;

  const pageBounds = await findPageBounds(ctx, passesOtherFilters, hasName);
  if (pageBounds) {
    return {
      isCandidate: isRowInBounds(pageBounds),
      isResult: sql`${passesOtherFilters} and ${hasName}`,
    };
  }
  return q
    ? { isCandidate: hasNameWords('name', q), isResult: passesOtherFilters }
    : { isCandidate: isInFilters, isResult: isOnLaterPage };
}

/** The keyset condition on a `SearchRow`. */
function isAfterCursor(origin: Coordinates | null, cursor: string | undefined): Condition {
  if (!cursor) return sql`true`;
  const last = decodeCursor(cursor, cursorSchema);
  // The subquery is evaluated once, not for each row.
  return sql`(distance_m, id) > ((select ${selectDistanceM(origin, last)}), ${last.id})`;
}

/** Every filter but the name. */
function hasActivityAndArea(
  origin: Coordinates | null,
  { q, activity, distanceKm, bbox }: CommunityFilters,
): Condition {
  const conditions: Condition[] = [sql`true`];
  if (activity) conditions.push(sql`${activity} = any(activities)`);
  if (bbox) conditions.push(isRowInBounds(bbox));
  const radiusKm = distanceKm ?? (q || bbox ? null : MAX_DISTANCE_KM);
  if (radiusKm !== null) conditions.push(isWithinRadius(origin, radiusKm * 1000));
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/**
 * The box around a circle that holds more than a page of results, found among the nearest
 * communities, so that common results need not all be sorted. Null when the results are rarer.
 */
async function findPageBounds(
  ctx: ReadContext,
  passesOtherFilters: Condition,
  hasName: Condition,
): Promise<BoundingBox | null> {
  if (!ctx.origin) return null;
  const nearest = selectSearchRows(ctx)
    .orderBy(selectPlanarDistance(ctx.origin))
    .limit(sql.lit(SCANNED_COMMUNITY_COUNT));
  const tested = ctx.db
    .selectFrom(nearest.as('nearest'))
    .select(['name', 'distanceM'])
    .where(passesOtherFilters)
    .limit(sql.lit(TESTED_NAME_COUNT));
  const results = await ctx.db
    .selectFrom(tested.as('tested'))
    .select('distanceM')
    .where(hasName)
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  if (results.length <= PAGE_SIZE) return null;
  const radiusM = Math.max(...results.map((result) => result.distanceM));
  return createBoundsAround(ctx.origin, radiusM + ROUNDING_MARGIN_M);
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
