import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import { sql } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import { defineJsonStatement } from '../../db/json-statement.ts';
import { selectJsonArray } from '../../db/json.ts';
import type { Placeholders } from '../../db/statement.ts';
import { declareCriteria, type MatchCriteria } from './criteria.ts';
import { matchesTextFilter } from './matching.ts';
import { selectNeighbourSample } from './neighbours.ts';
import { declareRank, selectProfileRanks, selectRanksInOrder, type Rank } from './rank.ts';

const MAX_SAMPLE_SIZE = 500;
/** The sample is one in 32, so its fourth best almost always has a page of people above it. */
const LIKELY_THRESHOLD_INDEX = 3;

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
export function listThresholds({ pageRanks }: NeighbourSample): Rank[] {
  return [LIKELY_THRESHOLD_INDEX, PAGE_SIZE].flatMap((index) => pageRanks[index] ?? []);
}
