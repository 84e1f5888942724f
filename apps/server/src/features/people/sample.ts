import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import { sql } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import { defineJsonStatement } from '../../db/json-statement.ts';
import { selectJsonArray } from '../../db/json.ts';
import type { Placeholders } from '../../db/statement.ts';
import { declareCriteria, type MatchCriteria } from './criteria.ts';
import { matchesTextFilter } from './matching.ts';
import { selectNeighbourSample } from './neighbours.ts';
import {
  declareRank,
  getLowestRank,
  selectProfileRanks,
  selectRanksInOrder,
  type Rank,
} from './rank.ts';

export const MAX_SAMPLE_SIZE = 1000;
/** A large city has at least a page of people who match as well as the fifth best of its sample. */
const OPTIMISTIC_SCORE_INDEX = 4;

export interface NeighbourSample {
  size: number;
  /** How many match the filters `q`, `area` and `goal`. */
  textMatchCount: number;
  /** The page and one more that the sample alone would give. */
  pageRanks: Rank[];
}

export const sampleNeighbours = defineJsonStatement(
  (db, input: Placeholders<{ criteria: MatchCriteria; after: Rank | null }>, declareVariable) => {
    const criteria = declareCriteria(input.criteria, declareVariable);
    const after = input.after && declareRank(input.after, declareVariable);
    const ranks = selectProfileRanks(criteria, sql`sample`);
    const page = selectRanksInOrder(db, ranks, { criteria, after }).limit(PAGE_QUERY_LIMIT);
    return sql<NeighbourSample>`(
      with sample as ${selectNeighbourSample(criteria, MAX_SAMPLE_SIZE)}
      select json_build_object(
        'size', count(*),
        'textMatchCount', count(*) filter (where ${matchesTextFilter(criteria)}),
        'pageRanks', ${selectJsonArray(page)}
      )
      from sample as match_profiles
    )`;
  },
);

/** Estimates of the page's lowest rank, highest first. */
export function listThresholds({ size, pageRanks }: NeighbourSample): Rank[] {
  const lastRank = pageRanks[PAGE_SIZE];
  if (!lastRank) return [];
  const { score } = pageRanks[OPTIMISTIC_SCORE_INDEX] ?? lastRank;
  const isOptimistic = size === MAX_SAMPLE_SIZE && score > lastRank.score;
  return isOptimistic ? [getLowestRank(score), lastRank] : [lastRank];
}
