import { ACTIVITIES } from '@turnout/domain/interests/activity.ts';
import { LEVELS } from '@turnout/domain/interests/skill.ts';
import { MATCH_WEIGHTS } from '@turnout/domain/matching/score.ts';
import { sql, type RawBuilder } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import { ACTIVITY_SCORES, selectActivityScore } from './activity-scores.ts';
import {
  IS_PUBLIC,
  IS_PUBLISHED,
  isEligible,
  isFirstMatchingDate,
  isNear,
  isOfOwnCommunity,
  isWithinRadius,
  type Criteria,
} from './conditions.ts';
import { isRankedAfter, type EventRank, type RankCursor } from './event-rank.ts';

/** The events outside the user's communities, partitioned by score, best first. */
const TIERS = ACTIVITY_SCORES.flatMap((activityScore) => [
  { score: activityScore + MATCH_WEIGHTS.near, activityScore, isNear: true },
  { score: activityScore, activityScore, isNear: false },
]).sort((left, right) => right.score - left.score);

/**
 * A tier is read in windows of start time, where null is unbounded. In a dense area the first fills
 * the page, and no cell is scanned beyond it.
 */
const WINDOWS = [
  { start: null, end: '24 hours' },
  { start: '24 hours', end: '168 hours' },
  { start: '168 hours', end: null },
];

/** The cells that hold the events of the near tiers, and those of the others. */
export interface TierCells<Cells = number[]> {
  nearCells: Cells;
  farCells: Cells;
}

/**
 * Reads the public events that are not of the user's communities, with one limited index scan for
 * each cell and (activity, level) pair of a tier. A lateral join is a nested loop, so rows arrive in
 * tier order and the outer limit stops it before the lower tiers are read.
 */
export function selectEventsByTier(
  criteria: Criteria,
  after: RankCursor,
  { nearCells, farCells }: TierCells<RawBuilder<number[]>>,
): RawBuilder<EventRank> {
  return sql`(
    with pairs as materialized ${selectPairs(criteria)}
    select tier.score, tier_events.start_at, tier_events.id
    from
      ${selectTierWindows(criteria, after)} as tier,
      lateral (
        select scan.start_at, scan.id
        from
          pairs,
          unnest(case when tier.is_near then ${nearCells} else ${farCells} end) as area (cell),
          lateral (
            select events.start_at, events.id
            from events
            where (events.cell, events.activity, events.level) = (area.cell, pairs.activity, pairs.level)
              and events.start_at >= tier.min_start_at
              and events.start_at < tier.max_start_at
              and ${IS_PUBLIC}
              and ${isNear(criteria)} = tier.is_near
              and ${isWithinRadius(criteria)}
              and ${isOfOwnCommunity(criteria)} is not true
              and ${isEligible(criteria)}
              and ${isRankedAfter(after)}
              and ${isFirstMatchingDate(criteria)}
            order by events.start_at, events.id
            limit ${PAGE_QUERY_LIMIT}
          ) as scan
        where pairs.activity_score = tier.activity_score
        order by scan.start_at, scan.id
        limit ${PAGE_QUERY_LIMIT}
      ) as tier_events
    limit ${PAGE_QUERY_LIMIT}
  )`;
}

/** Those of `cells` that hold a public event. Outside a city most hold none, and need no scans. */
export function selectOccupiedCells(cells: RawBuilder<number[]>): RawBuilder<number[]> {
  return sql`array(
    select area.cell
    from
      unnest(${cells}::integer[]) as area (cell),
      lateral (select from events where cell = area.cell and ${IS_PUBLISHED} and ${IS_PUBLIC} order by activity, level limit 1) as sample
  )`;
}

function selectPairs({ activity, interestScores }: Criteria): RawBuilder<unknown> {
  return sql`(
    select activity, level, ${selectActivityScore(interestScores)} as activity_score
    from
      unnest(array[${activity ?? joinLiterals(ACTIVITIES)}]) as activity,
      unnest(array[${joinLiterals(LEVELS)}]::event_level[]) as level
  )`;
}

/** What remains of `TIERS` after the cursor, with a row for each of `WINDOWS`, in rank order. */
function selectTierWindows({ from, now }: Criteria, after: RankCursor): RawBuilder<unknown> {
  const rows = TIERS.flatMap((tier) =>
    WINDOWS.map(
      ({ start, end }) =>
        sql`(${joinLiterals([tier.score, tier.activityScore, tier.isNear, start, end])})`,
    ),
  );
  const resumeAt = after
    ? sql`case score when ${after.score} then ${after.startAt} end`
    : sql`null`;
  const rangeStart = sql`greatest(${resumeAt}, ${from ?? now})`;
  return sql`(
    select
      score, activity_score, is_near,
      coalesce(${rangeStart} + window_start::interval, ${resumeAt}, '-infinity') as min_start_at,
      coalesce(${rangeStart} + window_end::interval, 'infinity') as max_start_at
    from (values ${sql.join(rows)}) as tier (score, activity_score, is_near, window_start, window_end)
    where ${after ? sql`score <= ${after.score}` : sql`true`}
    offset 0
  )`;
}

function joinLiterals(values: readonly unknown[]): RawBuilder<unknown> {
  return sql.join(values.map((value) => sql.lit(value)));
}
