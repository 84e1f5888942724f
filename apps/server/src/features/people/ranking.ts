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
import { splitRegion, type Region } from './region.ts';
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

interface NeighbourScan {
  selectNeighbours: NeighbourSelector;
  /** They are scanned at the same time, on a connection each. */
  regions: Region[];
}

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
  const { criteria, after, threshold } = input;
  const { selectNeighbours, regions } = planNeighbourScan(sample, criteria.region);
  const rankNeighbours = getNeighbourStatement(selectNeighbours);
  const idRange = getNeighbourIdRange(criteria, after, threshold);
  const pages = await Promise.all([
    rankAcquaintances(db, input),
    ...regions.map((region) =>
      rankNeighbours(db, { ...input, criteria: { ...criteria, region }, idRange }),
    ),
  ]);
  // Two pages hold a user who lives on the line between regions, or who joins or leaves meanwhile.
  return sortRanks(uniqBy(pages.flat(), (rank) => rank.userId));
}

/** Chooses the scan that finds the neighbours in the least time. */
function planNeighbourScan(
  { neighbourCount, textMatchCount }: Sample,
  region: Region,
): NeighbourScan {
  if (neighbourCount <= MAX_SCANNED_SAMPLE_SIZE) {
    return { selectNeighbours: selectAllNeighbours, regions: [region] };
  }
  return textMatchCount / neighbourCount <= MAX_RARE_TEXT_RATIO
    ? { selectNeighbours: selectNeighboursByText, regions: [region] }
    : { selectNeighbours: selectNeighboursByScore, regions: splitRegion(region) };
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
