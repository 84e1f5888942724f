import type { FeedFilters } from '@turnout/domain/feed/feed.ts';
import { createBoundsAround } from '@turnout/domain/geo/bounding-box.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { Interest } from '@turnout/domain/interests/interest.ts';
import { LEVELS } from '@turnout/domain/interests/skill.ts';
import {
  computeActivityScore,
  MATCH_WEIGHTS,
  NEAR_DISTANCE_M,
} from '@turnout/domain/matching/score.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { ReadContext } from '../../core/context.ts';
import { selectCosine } from '../../db/distance.ts';
import { isRowInBounds } from '../places/geometry.ts';
import {
  getRadiusM,
  isEligible,
  isFirstMatchingDate,
  isInRange,
  isOfOwnCommunity,
  isPersonalEvent,
  isWithinDistance,
} from './conditions.ts';
import { listCellsAround } from './grid.ts';
import { listTiers, listTierScans } from './tiers.ts';

/** A circle this small holds so little of its cell that scoring all its events is faster. */
const SMALL_RADIUS_M = 2_000;
/** Cells narrow toward the poles, where a circle spans too many to scan one by one. */
const MAX_CELL_COUNT = 32;

/** The feed's sort key: `score` descending, then `startAt`, then `id`. */
export interface EventRank {
  score: number;
  startAt: Date;
  id: string;
}

interface RankingRequest {
  interests: Interest[];
  filters: FeedFilters;
  /** The last event of the previous page. */
  after: EventRank | null;
  limit: number;
}

/** The next `limit` events of the feed, in one query. */
export async function rankEvents(ctx: ReadContext, request: RankingRequest): Promise<EventRank[]> {
  const sources = [selectScoredEvents(ctx, request, isPersonalEvent(ctx))];
  if (ctx.origin) sources.push(selectNearbyEvents(ctx, request, ctx.origin));
  const { rows } = await sql<EventRank>`
    select score, start_at, id
    from (${sql.join(sources, sql` union `)}) as candidates
    order by score desc, start_at, id
    limit ${sql.lit(request.limit)}
  `.execute(ctx.db);
  return rows;
}

function selectNearbyEvents(
  ctx: ReadContext,
  request: RankingRequest,
  origin: Coordinates,
): RawBuilder<EventRank> {
  const radiusM = getRadiusM(request.filters);
  if (radiusM <= SMALL_RADIUS_M || listCellsAround(origin, radiusM).length > MAX_CELL_COUNT) {
    return selectScoredEvents(ctx, request, isRowInBounds(createBoundsAround(origin, radiusM)));
  }
  return selectEventsByTier(ctx, request, origin);
}

/** Scores every event that satisfies `isCandidate`, which must select few rows through an index. */
function selectScoredEvents(
  ctx: ReadContext,
  { interests, filters, after, limit }: RankingRequest,
  isCandidate: RawBuilder<SqlBool>,
): RawBuilder<EventRank> {
  return sql`(
    select score, events.start_at, events.id
    from events, lateral (select ${selectScore(ctx, interests)} as score) as scored
    where ${isCandidate}
      and ${isEligible(ctx, filters)}
      and ${isInRange(ctx, filters)}
      and ${isRankedAfter(after)}
      and ${isFirstMatchingDate(ctx, filters)}
    order by score desc, events.start_at, events.id
    limit ${sql.lit(limit)}
  )`;
}

/**
 * Reads the public events that are not of the user's communities, with one limited index scan for
 * each cell and pair of a tier. A lateral join is a nested loop, so rows arrive in tier order and
 * the outer limit stops it before the lower tiers are read.
 */
function selectEventsByTier(
  ctx: ReadContext,
  { interests, filters, after, limit }: RankingRequest,
  origin: Coordinates,
): RawBuilder<EventRank> {
  const scans = listTierScans(
    listTiers(origin, interests, filters),
    after,
    filters.from ?? ctx.now,
  );
  return sql`(
    select tier.score, tier_events.start_at, tier_events.id
    from
      jsonb_to_recordset(${JSON.stringify(scans)}) as tier (
        score integer, activities text[], levels event_level[], cells integer[],
        "minCosine" float8, "maxCosine" float8, "minStartAt" timestamptz, "maxStartAt" timestamptz
      ),
      lateral (
        select scan.start_at, scan.id
        from
          unnest(tier.cells) as area (cell),
          unnest(tier.activities, tier.levels) as pair (activity, level),
          lateral (
            select events.start_at, events.id
            from events
            where (events.cell, events.activity, events.level) = (area.cell, pair.activity, pair.level)
              and events.start_at >= tier."minStartAt"
              and events.start_at < tier."maxStartAt"
              and events.visibility = 'public'
              and ${selectCosine('events', origin)} >= tier."minCosine"
              and ${selectCosine('events', origin)} < tier."maxCosine"
              and ${isOfOwnCommunity(ctx)} is not true
              and ${isEligible(ctx, filters)}
              and ${isRankedAfter(after)}
              and ${isFirstMatchingDate(ctx, filters)}
            order by events.start_at, events.id
            limit ${sql.lit(limit)}
          ) as scan
        order by scan.start_at, scan.id
        limit ${sql.lit(limit)}
      ) as tier_events
    limit ${sql.lit(limit)}
  )`;
}

/** `computeMatchScore` for the row named `events`. */
function selectScore(ctx: ReadContext, interests: Interest[]): RawBuilder<number> {
  const scoresByPair = Object.fromEntries(
    interests.flatMap(({ activity }) =>
      LEVELS.map((level) => [
        `${activity} ${level}`,
        computeActivityScore(interests, activity, level),
      ]),
    ),
  );
  return sql`(
    coalesce((${JSON.stringify(scoresByPair)}::jsonb -> (events.activity || ' ' || events.level))::integer, 0)
    + case when ${isWithinDistance(ctx, NEAR_DISTANCE_M)} then ${MATCH_WEIGHTS.near} else 0 end
    + case when ${isOfOwnCommunity(ctx)} then ${MATCH_WEIGHTS.sharedCommunity} else 0 end
  )`;
}

/** The keyset condition. It reads the enclosing query's `score`, negated since it sorts descending. */
function isRankedAfter(rank: EventRank | null): RawBuilder<SqlBool> {
  if (!rank) return sql`true`;
  return sql`(-score, events.start_at, events.id) > (${-rank.score}, ${rank.startAt}, ${rank.id})`;
}
