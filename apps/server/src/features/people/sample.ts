import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import { at, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import { defineJsonStatement } from '../../db/json-statement.ts';
import type { Placeholders } from '../../db/statement.ts';
import { declareCriteria, type MatchCriteria } from './criteria.ts';
import { matchesTextFilter } from './matching.ts';
import { selectNeighbourSample } from './neighbours.ts';
import { declareRankCursor, isEligible, selectNeighbourRanks, type Rank } from './rank.ts';

export const MAX_SAMPLE_SIZE = 1000;
/** A large city has at least a page of people who match as well as the fifth best of its sample. */
const OPTIMISTIC_SCORE_INDEX = 4;

export interface NeighbourSample {
  size: number;
  /** How many match the filters `q`, `area` and `goal`. */
  textMatchCount: number;
  /** The scores on the page that the sample alone would give, best first. */
  pageScores: number[];
}

export const sampleNeighbours = defineJsonStatement(
  (_db, input: Placeholders<{ criteria: MatchCriteria; after: Rank | null }>, declareVariable) => {
    const criteria = declareCriteria(input.criteria, declareVariable);
    const after = declareRankCursor(input.after, declareVariable);
    return sql<NeighbourSample>`(
      with sample as ${selectNeighbourSample(criteria, MAX_SAMPLE_SIZE)}
      select json_build_object(
        'size', count(*),
        'textMatchCount', count(*) filter (where ${matchesTextFilter(criteria)}),
        'pageScores', array(
          select score from ${selectNeighbourRanks(criteria, sql`sample`)} as ranks
          where ${isEligible(criteria, after)}
          order by score desc limit ${PAGE_QUERY_LIMIT}
        )
      )
      from sample as match_profiles
    )`;
  },
);

/** Positive estimates of the page's lowest score, highest first. */
export function listThresholds({ size, pageScores }: NeighbourSample): number[] {
  if (pageScores.length <= PAGE_SIZE) return [];
  const indexes = size < MAX_SAMPLE_SIZE ? [PAGE_SIZE] : [OPTIMISTIC_SCORE_INDEX, PAGE_SIZE];
  return uniq(at(pageScores, indexes)).filter((score) => score > 0);
}
