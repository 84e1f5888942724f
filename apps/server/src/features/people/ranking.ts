import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import { mapValues, memoize, uniqBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import type { Database } from '../../db/database.ts';
import { defineJsonStatement, type DeclareVariable } from '../../db/json-statement.ts';
import { selectJsonArray } from '../../db/json.ts';
import type { Placeholders } from '../../db/statement.ts';
import { isAcquaintance, selectAcquaintanceRanks } from './acquaintances.ts';
import { declareCriteria, type Criteria, type MatchCriteria } from './criteria.ts';
import { getNeighbourIdRange, type IdRange } from './id-range.ts';
import {
  selectAllNeighbours,
  selectNeighboursByScore,
  selectNeighboursByText,
  type NeighbourBounds,
} from './neighbours.ts';
import {
  declareRank,
  isRankedAfter,
  LOWEST_RANK,
  RANK_COLUMNS,
  RANK_FIELDS,
  selectProfileRanks,
  selectRanksInOrder,
  sortRanks,
  type Rank,
  type RankVariables,
} from './rank.ts';
import { splitRegion } from './region.ts';
import { listThresholds, sampleCandidates, type Sample } from './sample.ts';

/** Up to about 32 times this many neighbours, one scan of them all is faster than many short ones. */
export const MAX_SCANNED_SAMPLE_SIZE = 125;
const MAX_RARE_TEXT_RATIO = 0.02;

interface RankingInput {
  criteria: MatchCriteria;
  after: Rank | null;
  threshold: Rank;
}

interface NeighbourInput extends RankingInput {
  idRange: IdRange;
}

/** A subquery of profiles that includes every matching neighbour within `bounds`. */
type NeighbourSelector = (criteria: Criteria, bounds: NeighbourBounds) => RawBuilder<unknown>;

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
  defineJsonStatement((db, input: Placeholders<NeighbourInput>, declareVariable) => {
    const { criteria, after, threshold } = declareInput(input, declareVariable);
    const idRange = mapValues(input.idRange, (id) => declareVariable(id, 'uuid'));
    const ranks = selectProfileRanks(
      criteria,
      selectNeighbours(criteria, { ...idRange, minScore: threshold.score }),
    );
    const candidates = sql<Rank>`(
      select ${RANK_COLUMNS} from ${ranks} as ranks where not ${isRankedAfter(threshold)} offset 0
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
  const sample = await sampleCandidates(db, { criteria, after });
  for (const threshold of listThresholds(sample)) {
    const ranks = await rankCandidates(db, sample, { criteria, after, threshold });
    if (ranks.length > PAGE_SIZE) return ranks;
  }
  return rankCandidates(db, sample, { criteria, after, threshold: LOWEST_RANK });
}

/** Acquaintances are ranked apart from the other neighbours, so that the larger scan needs no join. */
async function rankCandidates(db: Database, sample: Sample, input: RankingInput): Promise<Rank[]> {
  const pages = await Promise.all([
    rankAcquaintances(db, input),
    rankNeighbours(db, sample, input),
  ]);
  // Someone who joins, leaves or moves meanwhile can be ranked twice.
  return sortRanks(uniqBy(pages.flat(), (rank) => rank.userId));
}

/** Unsorted, and a user can occur twice. */
async function rankNeighbours(db: Database, sample: Sample, input: RankingInput): Promise<Rank[]> {
  const { criteria, after, threshold } = input;
  const selectNeighbours = chooseNeighbourSelector(sample);
  const rankRegion = getNeighbourStatement(selectNeighbours);
  const idRange = getNeighbourIdRange(criteria, after, threshold);
  // Only this scan is long enough to divide between two connections.
  const shouldSplit = selectNeighbours === selectNeighboursByScore;
  const regions = shouldSplit ? splitRegion(criteria.region) : [criteria.region];
  const pages = await Promise.all(
    regions.map((region) =>
      rankRegion(db, { ...input, criteria: { ...criteria, region }, idRange }),
    ),
  );
  return pages.flat();
}

/** Chooses the index that finds the neighbours in the least time. */
function chooseNeighbourSelector({ neighbourCount, textMatchCount }: Sample): NeighbourSelector {
  if (neighbourCount <= MAX_SCANNED_SAMPLE_SIZE) return selectAllNeighbours;
  return textMatchCount / neighbourCount <= MAX_RARE_TEXT_RATIO
    ? selectNeighboursByText
    : selectNeighboursByScore;
}

function declareInput(
  { criteria, after, threshold }: Placeholders<RankingInput>,
  declareVariable: DeclareVariable,
): { criteria: Criteria; after: RankVariables | null; threshold: RankVariables } {
  return {
    criteria: declareCriteria(criteria, declareVariable),
    after: after && declareRank(after, declareVariable),
    threshold: declareRank(threshold, declareVariable),
  };
}
