import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import { memoize } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { defineJsonStatement } from '../../db/json-statement.ts';
import { selectJsonArray } from '../../db/json.ts';
import type { Placeholders } from '../../db/statement.ts';
import { selectAcquaintanceRanks } from './acquaintances.ts';
import { declareCriteria, type Criteria, type MatchCriteria } from './criteria.ts';
import {
  selectAllNeighbours,
  selectNeighboursByScore,
  selectNeighboursByText,
} from './neighbours.ts';
import {
  declareRank,
  getLowestRank,
  isRankedAfter,
  RANK_COLUMNS,
  selectProfileRanks,
  selectRankPage,
  type Rank,
} from './rank.ts';
import {
  listThresholds,
  MAX_SAMPLE_SIZE,
  sampleNeighbours,
  type NeighbourSample,
} from './sample.ts';

interface RankingInput {
  criteria: MatchCriteria;
  after: Rank | null;
  threshold: Rank;
}

/** A subquery of profiles that includes every matching neighbour who reaches `minScore`. */
type NeighbourSelector = (criteria: Criteria, minScore: RawBuilder<number>) => RawBuilder<unknown>;

const getRankingStatement = memoize((selectNeighbours: NeighbourSelector) =>
  defineJsonStatement((db, input: Placeholders<RankingInput>, declareVariable) =>
    selectRanks(db, selectNeighbours, {
      criteria: declareCriteria(input.criteria, declareVariable),
      after: input.after && declareRank(input.after, declareVariable),
      threshold: declareRank(input.threshold, declareVariable),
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
  for (const threshold of listThresholds(sample)) {
    const ranks = await rankCandidates(db, { criteria, after, threshold });
    if (ranks.length > PAGE_SIZE) return ranks;
  }
  return rankCandidates(db, { criteria, after, threshold: getLowestRank(0) });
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
  const { criteria, threshold } = input;
  const minNeighbourScore = sql<number>`(
    select case when count(*) > ${sql.lit(PAGE_SIZE)} then min(score) else ${threshold.score} end
    from acquaintance_page
  )`;
  const neighbours = selectNeighbours(criteria, minNeighbourScore);
  // Each `offset 0` keeps a lookup of ids out of the scans, whose threshold excludes nearly every row.
  return sql`(
    with
      acquaintances as ${selectAcquaintanceRanks(criteria, threshold)},
      acquaintance_page as ${selectRankPage(db, sql`acquaintances`, input)},
      neighbours as (
        select ${RANK_COLUMNS} from ${selectProfileRanks(criteria, neighbours)} as ranks
        where not ${isRankedAfter(threshold)}
        offset 0
      ),
      candidates as (
        select ${RANK_COLUMNS} from acquaintance_page
        union all
        select ${RANK_COLUMNS} from neighbours where user_id not in (select user_id from acquaintances)
        offset 0
      )
    select ${selectJsonArray(selectRankPage(db, sql`candidates`, input))}
  )`;
}
