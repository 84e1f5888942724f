import { LEVELS } from '@turnout/domain/interests/skill.ts';
import { MATCH_WEIGHTS } from '@turnout/domain/matching/score.ts';
import { sql, type RawBuilder } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import type { Database } from '../../db/database.ts';
import type { DeclareVariable } from '../../db/json-statement.ts';
import type { SelectQuery } from '../../db/json.ts';
import type { Placeholders } from '../../db/statement.ts';
import { declareSearchAreas, type Bands, type SearchAreas } from './bands.ts';
import {
  declareCriteria,
  hasNotEnded,
  IS_PUBLIC,
  IS_PUBLISHED,
  isEligible,
  isFirstEligibleDate,
  isInDateRange,
  isNear,
  isOfOwnCommunity,
  isPersonalEvent,
  isWithinRadius,
  type Criteria,
  type FeedCriteria,
} from './conditions.ts';
import { declareRankCursor, isRankedAfter, type EventRank, type RankCursor } from './event-rank.ts';
import { selectScore } from './score.ts';
import { IS_IN_STEP_WINDOW, selectSteps } from './steps.ts';

/** Every column that the conditions read. The index `public_events_by_tier` holds them all. */
const CANDIDATE_COLUMNS = sql`
  id, start_at, end_at, host_id, community_id, series_id, events.activity, events.level, status,
  visibility, unit_x, unit_y, unit_z
`;

/** The tiers with the score of the row named `step`. A near tier is a far one plus `MATCH_WEIGHTS.near`. */
const STEP_TIERS = sql`(
  select activity, level, step.score > far_tiers.score as is_near
  from far_tiers
  where step.score - far_tiers.score in (0, ${sql.lit(MATCH_WEIGHTS.near)})
)`;

export interface RankingInput {
  criteria: FeedCriteria;
  after: EventRank;
  /** Null when the user has no origin. */
  bands: Bands | null;
}

/** A subquery of the events of the feed's next page and one more. */
export function selectEventRanks(
  db: Database,
  input: Placeholders<RankingInput>,
  declareVariable: DeclareVariable,
): SelectQuery<EventRank> {
  const criteria = declareCriteria(input.criteria, declareVariable);
  const after = declareRankCursor(input.after, declareVariable);
  const areas = declareSearchAreas(input.bands, declareVariable);
  return db
    .selectFrom(selectCandidates(criteria, after, areas).as('events'))
    .select(['score', 'startAt', 'id'])
    .where(isRankedAfter(after))
    .where(isFirstEligibleDate(criteria))
    .limit(PAGE_QUERY_LIMIT);
}

/**
 * A superset of the rest of the feed, in rank order. A lateral join is a nested loop, so rows arrive
 * step by step, and a limit stops it before later steps are read. `offset 0` keeps the enclosing
 * query's conditions out of the steps, so they too run only until the page is full.
 */
function selectCandidates(
  criteria: Criteria,
  after: RankCursor,
  areas: SearchAreas,
): RawBuilder<EventRank> {
  return sql`(
    with
      scored_events as materialized ${selectScoredEvents(criteria, areas)},
      far_tiers as materialized ${selectFarTiers(criteria)}
    select step.score, ${CANDIDATE_COLUMNS}
    from ${selectSteps(criteria, after)} as step, lateral ${selectStepEvents(criteria, areas)} as events
    offset 0
  )`;
}

/**
 * The eligible events of the row named `step`, in rank order. Only the step's first date of a series
 * is kept, which saves `isFirstEligibleDate` an index lookup for each of the others. With `offset 0`,
 * both sources share the subqueries of `isEligible`.
 */
function selectStepEvents(criteria: Criteria, areas: SearchAreas): RawBuilder<unknown> {
  return sql`(
    select ${CANDIDATE_COLUMNS}
    from (
      select distinct on (series_key) coalesce(series_id, id) as series_key, ${CANDIDATE_COLUMNS}
      from (
        select ${CANDIDATE_COLUMNS}
        from scored_events as events
        where events.score = step.score and ${IS_IN_STEP_WINDOW}
        union all
        ${selectTierEvents(criteria, areas)}
        offset 0
      ) as events
      where ${isEligible(criteria)}
      order by series_key, start_at, id
    ) as events
    order by start_at, id
  )`;
}

/** Every personal event and every event of a sparse band, which are few, with its score. */
function selectScoredEvents(criteria: Criteria, { sparseBoxes }: SearchAreas): RawBuilder<unknown> {
  const score = selectScore(criteria.interestScores, {
    isNear: isNear(criteria),
    isOfOwnCommunity: isOfOwnCommunity(criteria),
  });
  const isInSparseBand = sql`(point(lon, lat) <@ any(${sparseBoxes}) and ${IS_PUBLISHED})`;
  return sql`(
    select ${score} as score, ${CANDIDATE_COLUMNS}
    from events
    where (${isPersonalEvent(criteria)} or ${isInSparseBand}) and ${hasNotEnded(criteria)}
  )`;
}

/** The score of each activity and level in the far band, outside the user's communities. */
function selectFarTiers({ activities, interestScores }: Criteria): RawBuilder<unknown> {
  const score = selectScore(interestScores, { isNear: sql`false`, isOfOwnCommunity: sql`false` });
  return sql`(
    select activity, level, ${score} as score
    from unnest(${activities}) as activity, unnest(${sql.lit(`{${LEVELS.join()}}`)}::event_level[]) as level
  )`;
}

/** The dense bands' events of the row named `step`, with one index range for each tier and cell. */
function selectTierEvents(
  criteria: Criteria,
  { nearCells, farCells }: SearchAreas,
): RawBuilder<unknown> {
  return sql`(
    select ${CANDIDATE_COLUMNS}
    from
      ${STEP_TIERS} as tier,
      lateral (
        select ${CANDIDATE_COLUMNS}
        from events
        where events.cell = any(case when tier.is_near then ${nearCells} else ${farCells} end)
          and (events.activity, events.level) = (tier.activity, tier.level)
          and ${IS_PUBLISHED}
          and ${IS_PUBLIC}
          and ${IS_IN_STEP_WINDOW}
          and ${isInDateRange(criteria)}
          and ${isNear(criteria)} = tier.is_near
          and ${isWithinRadius(criteria)}
          and ${isOfOwnCommunity(criteria)} is not true
        offset 0
      ) as events
  )`;
}
