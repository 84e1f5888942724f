import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import { memoize } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import type { Database } from '../../db/database.ts';
import { defineJsonStatement } from '../../db/json-statement.ts';
import { selectJsonArray, type SelectQuery } from '../../db/json.ts';
import type { Placeholders } from '../../db/statement.ts';
import { selectAcquaintanceRanks } from './acquaintances.ts';
import { declareCriteria, type Criteria, type MatchCriteria } from './criteria.ts';
import {
  selectAllNeighbours,
  selectNeighboursByScore,
  selectNeighboursByText,
} from './neighbours.ts';
import { declareRankCursor, isEligible, selectNeighbourRanks, type Rank } from './rank.ts';
import {
  listThresholds,
  MAX_SAMPLE_SIZE,
  sampleNeighbours,
  type NeighbourSample,
} from './sample.ts';

const RANK_COLUMNS = sql`user_id, score, event_count, goal_count`;

interface RankingInput {
  criteria: MatchCriteria;
  after: Rank | null;
  minScore: number;
}

/** A subquery of profiles that includes every matching neighbour who reaches `minScore`. */
type NeighbourSelector = (criteria: Criteria, minScore: RawBuilder<number>) => RawBuilder<unknown>;

const getRankingStatement = memoize((selectNeighbours: NeighbourSelector) =>
  defineJsonStatement((db, input: Placeholders<RankingInput>, declareVariable) =>
    selectRanks(db, selectNeighbours, {
      criteria: declareCriteria(input.criteria, declareVariable),
      after: declareRankCursor(input.after, declareVariable),
      minScore: declareVariable(input.minScore, 'integer'),
    }),
  ),
);

/**
 * The people of the next page and one more. If those who reach a threshold fill the page, no one
 * below it belongs there, so the sample affects the time taken and never the result.
 */
export async function rankPeople(
  db: Database,
  criteria: MatchCriteria,
  after: Rank | null,
): Promise<Rank[]> {
  const sample = await sampleNeighbours(db, { criteria, after });
  const rankCandidates = getRankingStatement(chooseNeighbourSelector(sample));
  for (const minScore of listThresholds(sample)) {
    const ranks = await rankCandidates(db, { criteria, after, minScore });
    if (ranks.length > PAGE_SIZE) return ranks;
  }
  return rankCandidates(db, { criteria, after, minScore: 0 });
}

/** Chooses the index that finds the neighbours in the least time. */
function chooseNeighbourSelector({ size, textMatchCount }: NeighbourSample): NeighbourSelector {
  if (size < MAX_SAMPLE_SIZE) return selectAllNeighbours;
  return textMatchCount <= PAGE_SIZE ? selectNeighboursByText : selectNeighboursByScore;
}

/**
 * Acquaintances are scored apart from neighbours, so that the larger scan needs no join. If they
 * fill a page, its lowest score raises the threshold for neighbours.
 */
function selectRanks(
  db: Database,
  selectNeighbours: NeighbourSelector,
  input: Placeholders<RankingInput>,
): RawBuilder<Rank[]> {
  const { criteria, minScore } = input;
  const minNeighbourScore = sql<number>`(
    select case when count(*) > ${sql.lit(PAGE_SIZE)} then min(score) else ${minScore} end
    from acquaintance_page
  )`;
  const neighbours = selectNeighbours(criteria, minNeighbourScore);
  // With `offset 0`, the ineligible ids are read once for all branches of the union.
  return sql`(
    with
      acquaintances as ${selectAcquaintanceRanks(criteria, minScore)},
      acquaintance_page as ${selectPage(db, input, 'acquaintances')},
      candidates as (
        select ${RANK_COLUMNS} from acquaintance_page
        union all
        select ${RANK_COLUMNS} from ${selectNeighbourRanks(criteria, neighbours)} as neighbours
        where score >= ${minNeighbourScore} and user_id not in (select user_id from acquaintances)
        offset 0
      )
    select ${selectJsonArray(selectPage(db, input, 'candidates'))}
  )`;
}

/** The next page and one more, from the ranks in the common table expression `tableName`. */
function selectPage(
  db: Database,
  { criteria, after }: Placeholders<RankingInput>,
  tableName: string,
): SelectQuery<Rank> {
  return db
    .selectFrom(sql.table(tableName).$castTo<Rank>().as('ranks'))
    .select(['userId', 'score', 'eventCount', 'goalCount'])
    .where(isEligible(criteria, after))
    .orderBy('score', 'desc')
    .orderBy('eventCount', 'desc')
    .orderBy('goalCount', 'desc')
    .orderBy('userId')
    .limit(PAGE_QUERY_LIMIT);
}
