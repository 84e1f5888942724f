import type { FeedFilters } from '@turnout/domain/feed/feed.ts';
import { createBoundsAround, splitAtAntimeridian } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import type { Interest } from '@turnout/domain/interests/interest.ts';
import { LEVELS } from '@turnout/domain/interests/skill.ts';
import {
  computeActivityScore,
  MATCH_WEIGHTS,
  NEAR_DISTANCE_M,
} from '@turnout/domain/matching/score.ts';
import { compact } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { ReadContext } from '../../core/context.ts';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import { toCosine } from '../../db/distance.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import { isRowInBoxes } from '../places/geometry.ts';
import {
  getRadiusM,
  hasNotEnded,
  hideCriteriaFromPlanner,
  IS_PUBLISHED,
  isEligible,
  isFirstMatchingDate,
  isInRange,
  isOfOwnCommunity,
  isPersonalEvent,
  isWithinDistance,
  toFeedCriteria,
  type FeedCriteria,
} from './conditions.ts';
import { listCellsAround } from './grid.ts';
import { listTiers, listTierScans } from './tiers.ts';

/** A circle this small holds so little of its cell that scoring all its events is faster. */
const SMALL_RADIUS_M = 2_000;
/** Cells narrow toward the poles, where a circle spans too many to scan one by one. */
const MAX_CELL_COUNT = 32;

const CANDIDATE_COLUMNS = sql`
  id, host_id, community_id, series_id, activity, level, start_at, end_at, status, visibility,
  unit_x, unit_y, unit_z
`;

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
}

interface RankingInput {
  criteria: FeedCriteria;
  after: EventRank | null;
  /** A JSON object of `computeActivityScore` by "activity level". */
  activityScores: string;
  /** Null when the user has no origin. */
  nearby: NearbySearch | null;
}

type NearbySearch =
  /** A JSON array of `listTierScans`. */
  | { tierScans: string }
  /** `wrappedBox` is the part beyond the antimeridian. */
  | { box: BoundingBox | undefined; wrappedBox: BoundingBox | undefined };

const selectRanks = defineStatement((_db, placeholders: Placeholders<RankingInput>) => {
  const input = { ...placeholders, criteria: hideCriteriaFromPlanner(placeholders.criteria) };
  const { criteria, nearby } = input;
  const sources = [
    selectScoredEvents(input, sql`${isPersonalEvent(criteria)} and ${hasNotEnded(criteria)}`),
  ];
  if (nearby && 'tierScans' in nearby) {
    sources.push(selectEventsByTier(input, nearby.tierScans));
  } else if (nearby) {
    const isInBoxes = isRowInBoxes(compact([nearby.box, nearby.wrappedBox]));
    sources.push(selectScoredEvents(input, sql`${isInBoxes} and ${IS_PUBLISHED}`));
  }
  return sql<EventRank>`
    select score, start_at, id
    from (${sql.join(sources, sql` union `)}) as candidates
    order by score desc, start_at, id
    limit ${PAGE_QUERY_LIMIT}
  `;
});

/** The events of the feed's next page and one more, in one query. */
export function rankEvents(ctx: ReadContext, request: RankingRequest): Promise<EventRank[]> {
  return selectRanks(ctx.db, {
    criteria: toFeedCriteria(ctx, request.filters),
    after: request.after,
    activityScores: JSON.stringify(computeActivityScores(request.interests)),
    nearby: planNearbySearch(ctx, request),
  });
}

function planNearbySearch(
  { origin, now }: ReadContext,
  { interests, filters, after }: RankingRequest,
): NearbySearch | null {
  if (!origin) return null;
  const radiusM = getRadiusM(filters);
  if (radiusM <= SMALL_RADIUS_M || listCellsAround(origin, radiusM).length > MAX_CELL_COUNT) {
    const [box, wrappedBox] = splitAtAntimeridian(createBoundsAround(origin, radiusM));
    return { box, wrappedBox };
  }
  const tiers = listTiers(origin, interests, filters);
  return { tierScans: JSON.stringify(listTierScans(tiers, after, filters.from ?? now)) };
}

function computeActivityScores(interests: Interest[]): Record<string, number> {
  return Object.fromEntries(
    interests.flatMap(({ activity }) =>
      LEVELS.map((level) => [
        `${activity} ${level}`,
        computeActivityScore(interests, activity, level),
      ]),
    ),
  );
}

/**
 * Scores every event that satisfies `isCandidate`, which must select few rows through an index.
 * `offset 0` keeps the other conditions out of that scan: to evaluate them less often, the planner
 * would intersect the index with one of every published event.
 */
function selectScoredEvents(
  input: Placeholders<RankingInput>,
  isCandidate: RawBuilder<SqlBool>,
): RawBuilder<EventRank> {
  const { criteria, after } = input;
  return sql`(
    select score, events.start_at, events.id
    from
      (select ${CANDIDATE_COLUMNS} from events where ${isCandidate} offset 0) as events,
      lateral (select ${selectScore(input)} as score) as scored
    where ${isEligible(criteria)}
      and ${isInRange(criteria)}
      and ${isRankedAfter(after)}
      and ${isFirstMatchingDate(criteria)}
    order by score desc, events.start_at, events.id
    limit ${PAGE_QUERY_LIMIT}
  )`;
}

/**
 * Reads the public events that are not of the user's communities, with one limited index scan for
 * each cell and pair of a tier. A lateral join is a nested loop, so rows arrive in tier order and
 * the outer limit stops it before the lower tiers are read.
 */
function selectEventsByTier(
  { criteria, after }: Placeholders<RankingInput>,
  tierScans: RawBuilder<string>,
): RawBuilder<EventRank> {
  return sql`(
    select tier.score, tier_events.start_at, tier_events.id
    from
      jsonb_to_recordset(${tierScans}) as tier (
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
              and ${isWithinDistance(criteria, sql<number>`tier."minCosine"`)}
              and not ${isWithinDistance(criteria, sql<number>`tier."maxCosine"`)}
              and ${isOfOwnCommunity(criteria)} is not true
              and ${isEligible(criteria)}
              and ${isRankedAfter(after)}
              and ${isFirstMatchingDate(criteria)}
            order by events.start_at, events.id
            limit ${PAGE_QUERY_LIMIT}
          ) as scan
        order by scan.start_at, scan.id
        limit ${PAGE_QUERY_LIMIT}
      ) as tier_events
    limit ${PAGE_QUERY_LIMIT}
  )`;
}

/** `computeMatchScore` for the row named `events`. */
function selectScore({ criteria, activityScores }: Placeholders<RankingInput>): RawBuilder<number> {
  return sql`(
    coalesce((${activityScores}::jsonb -> (events.activity || ' ' || events.level))::integer, 0)
    + case when ${isWithinDistance(criteria, toCosine(NEAR_DISTANCE_M))} then ${MATCH_WEIGHTS.near} else 0 end
    + case when ${isOfOwnCommunity(criteria)} then ${MATCH_WEIGHTS.sharedCommunity} else 0 end
  )`;
}

/** The keyset condition. It reads the enclosing query's `score`, negated since it sorts descending. */
function isRankedAfter(rank: Placeholders<EventRank> | null): RawBuilder<SqlBool> {
  if (!rank) return sql`true`;
  return sql`(-score, events.start_at, events.id) > (-${rank.score}::integer, ${rank.startAt}, ${rank.id})`;
}
