import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import { MATCH_WEIGHTS } from '@turnout/domain/matching/score.ts';
import { memoize, uniqBy } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import type { Database } from '../../db/database.ts';
import { defineJsonStatement, type DeclareVariable } from '../../db/json-statement.ts';
import { selectJsonArray } from '../../db/json.ts';
import type { Placeholders } from '../../db/statement.ts';
import { isAcquaintance, selectAcquaintanceRanks } from './acquaintances.ts';
import { declareCriteria, type Criteria, type MatchCriteria } from './criteria.ts';
import { selectMaxInterestScore } from './matching.ts';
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
  RANK_FIELDS,
  selectProfileRanks,
  selectRanksInOrder,
  sortRanks,
  type Rank,
  type RankVariables,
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

const rankAcquaintances = defineJsonStatement(
  (db, input: Placeholders<RankingInput>, declareVariable) => {
    const { criteria, after, threshold } = declareInput(input, declareVariable);
    const ranks = selectAcquaintanceRanks(criteria, threshold);
    return selectJsonArray(
      selectRanksInOrder(db, ranks, { criteria, after }).limit(PAGE_QUERY_LIMIT),
    );
  },
);

const getNeighbourStatement = memoize((selectNeighbours: NeighbourSelector) =>
  defineJsonStatement((db, input: Placeholders<RankingInput>, declareVariable) => {
    const { criteria, after, threshold } = declareInput(input, declareVariable);
    const ranks = selectProfileRanks(criteria, selectNeighbours(criteria, threshold.score));
    const candidates = sql<Rank>`(
      select ${RANK_COLUMNS} from ${ranks} as ranks
      where not ${isBelowThresholdAtMaxScore(criteria, threshold)} and not ${isRankedAfter(threshold)}
      offset 0
    )`;
    // Each `offset 0` keeps the conditions around it from running first. So the outer query filters
    // rows that are already sorted, and looks up acquaintances only until the page is full.
    const sortedRanks = selectRanksInOrder(db, candidates, { criteria, after }).offset(sql.lit(0));
    return selectJsonArray(
      db
        .selectFrom(sortedRanks.as('neighbours'))
        .select(RANK_FIELDS)
        .where((eb) => eb.not(isAcquaintance(criteria, 'neighbours.userId')))
        .limit(PAGE_QUERY_LIMIT),
    );
  }),
);

/**
 * The people of the next page, and more if there are any. If those who reach a threshold fill the
 * page, no one below it belongs there, so the sample affects the time taken and never the result.
 */
export async function rankPeople(
  db: Database,
  criteria: MatchCriteria,
  after: Rank | null,
): Promise<Rank[]> {
  const sample = await sampleNeighbours(db, { criteria, after });
  for (const threshold of listThresholds(sample)) {
    const ranks = await rankCandidates(db, sample, { criteria, after, threshold });
    if (ranks.length > PAGE_SIZE) return ranks;
  }
  return rankCandidates(db, sample, { criteria, after, threshold: getLowestRank(0) });
}

/** Acquaintances are ranked apart from the other neighbours, so that the larger scan needs no join. */
async function rankCandidates(
  db: Database,
  sample: NeighbourSample,
  input: RankingInput,
): Promise<Rank[]> {
  const rankNeighbours = getNeighbourStatement(chooseNeighbourSelector(sample));
  const pages = await Promise.all([rankAcquaintances(db, input), rankNeighbours(db, input)]);
  // Someone who joins or leaves meanwhile can be in both.
  return sortRanks(uniqBy(pages.flat(), (rank) => rank.userId));
}

/** Chooses the index that finds the neighbours in the least time. */
function chooseNeighbourSelector({ size, textMatchCount }: NeighbourSample): NeighbourSelector {
  if (size < MAX_SAMPLE_SIZE) return selectAllNeighbours;
  return textMatchCount <= PAGE_SIZE ? selectNeighboursByText : selectNeighboursByScore;
}

/** A shortcut for when thousands tie at the highest possible score: it excludes most without scoring them. */
function isBelowThresholdAtMaxScore(
  criteria: Criteria,
  threshold: RankVariables,
): RawBuilder<SqlBool> {
  const maxInterestScore = selectMaxInterestScore(criteria, criteria.activityBits);
  return isRankedAfter(
    threshold,
    sql`(select ${maxInterestScore} + ${sql.lit(MATCH_WEIGHTS.near)})`,
  );
}

function declareInput(
  { criteria, after, threshold }: Placeholders<RankingInput>,
  declareVariable: DeclareVariable,
): Placeholders<RankingInput> {
  return {
    criteria: declareCriteria(criteria, declareVariable),
    after: after && declareRank(after, declareVariable),
    threshold: declareRank(threshold, declareVariable),
  };
}
