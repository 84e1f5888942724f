import { createBoundsAround, splitAtAntimeridian } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox, Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { MATCH_WEIGHTS, NEAR_DISTANCE_M } from '@turnout/domain/matching/score.ts';
import { compact, mapValues } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import type { Database } from '../../db/database.ts';
import type { DeclareVariable } from '../../db/json-statement.ts';
import type { SelectQuery } from '../../db/json.ts';
import type { Placeholders } from '../../db/statement.ts';
import { isRowInBoxes } from '../places/geometry.ts';
import { selectActivityScore } from './activity-scores.ts';
import {
  declareCriteria,
  hasNotEnded,
  IS_PUBLISHED,
  isEligible,
  isFirstMatchingDate,
  isInRange,
  isNear,
  isOfOwnCommunity,
  isPersonalEvent,
  type Criteria,
  type FeedCriteria,
} from './conditions.ts';
import { declareRankCursor, isRankedAfter, type EventRank, type RankCursor } from './event-rank.ts';
import { listCellsAround } from './grid.ts';
import { selectEventsByTier, selectOccupiedCells, type TierCells } from './tiers.ts';

/** A circle this small holds so little of its cell that scoring all its events is faster. */
const SMALL_RADIUS_M = 2_000;
/** Cells narrow toward the poles, where a circle spans too many to scan one by one. */
const MAX_CELL_COUNT = 32;

const CANDIDATE_COLUMNS = sql`
  id, host_id, community_id, series_id, activity, level, start_at, end_at, status, visibility,
  unit_x, unit_y, unit_z
`;

export interface RankingInput {
  criteria: FeedCriteria;
  after: EventRank | null;
  /** Null when the user has no origin. */
  nearby: NearbySearch | null;
}

type NearbySearch =
  | TierCells
  /** `wrappedBox` is the part beyond the antimeridian. */
  | { box: BoundingBox | undefined; wrappedBox: BoundingBox | undefined };

export function planNearbySearch(origin: Coordinates, radiusM: number): NearbySearch {
  const cells = listCellsAround(origin, radiusM);
  if (radiusM <= SMALL_RADIUS_M || cells.length > MAX_CELL_COUNT) {
    const [box, wrappedBox] = splitAtAntimeridian(createBoundsAround(origin, radiusM));
    return { box, wrappedBox };
  }
  return radiusM <= NEAR_DISTANCE_M
    ? { nearCells: cells, farCells: [] }
    : { nearCells: listCellsAround(origin, NEAR_DISTANCE_M), farCells: cells };
}

/** A subquery of the events of the feed's next page and one more. */
export function selectEventRanks(
  db: Database,
  { nearby, ...input }: Placeholders<RankingInput>,
  declareVariable: DeclareVariable,
): SelectQuery<EventRank> {
  const criteria = declareCriteria(input.criteria, declareVariable);
  const after = declareRankCursor(input.after, declareVariable);
  const isPersonal = sql<SqlBool>`${isPersonalEvent(criteria)} and ${hasNotEnded(criteria)}`;
  const sources = [selectScoredEvents(criteria, after, isPersonal)];
  if (nearby && 'box' in nearby) {
    const isInBoxes = isRowInBoxes(compact([nearby.box, nearby.wrappedBox]));
    sources.push(selectScoredEvents(criteria, after, sql`${isInBoxes} and ${IS_PUBLISHED}`));
  } else if (nearby) {
    const tierCells = mapValues(nearby, (cells) =>
      declareVariable(selectOccupiedCells(cells), 'integer[]'),
    );
    sources.push(selectEventsByTier(criteria, after, tierCells));
  }
  return db
    .selectFrom(sql<EventRank>`(${sql.join(sources, sql` union `)})`.as('candidates'))
    .select(['score', 'startAt', 'id'])
    .orderBy('score', 'desc')
    .orderBy('startAt')
    .orderBy('id')
    .limit(PAGE_QUERY_LIMIT);
}

/**
 * Scores every event that satisfies `isCandidate`, which must select few rows through an index.
 * `offset 0` keeps the other conditions out of that scan, so they run only until the page is full.
 */
function selectScoredEvents(
  criteria: Criteria,
  after: RankCursor,
  isCandidate: RawBuilder<SqlBool>,
): RawBuilder<EventRank> {
  return sql`(
    select score, start_at, id
    from (
      select ${selectScore(criteria)} as score, ${CANDIDATE_COLUMNS}
      from events
      where ${isCandidate}
      order by score desc, start_at, id
      offset 0
    ) as events
    where ${isRankedAfter(after)}
      and ${isEligible(criteria)}
      and ${isInRange(criteria)}
      and ${isFirstMatchingDate(criteria)}
    order by score desc, start_at, id
    limit ${PAGE_QUERY_LIMIT}
  )`;
}

/** `computeMatchScore` for the row named `events`. */
function selectScore(criteria: Criteria): RawBuilder<number> {
  const { near, sharedCommunity } = MATCH_WEIGHTS;
  return sql`(
    ${selectActivityScore(criteria.interestScores)}
    + case when ${isNear(criteria)} then ${sql.lit(near)} else 0 end
    + case when ${isOfOwnCommunity(criteria)} then ${sql.lit(sharedCommunity)} else 0 end
  )`;
}
