import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import { sql, type RawBuilder } from 'kysely';
import { selectOwnCommunityIds } from '../../access/communities.ts';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import { defineJsonStatement } from '../../db/json-statement.ts';
import { selectJsonArray } from '../../db/json.ts';
import type { Placeholders } from '../../db/statement.ts';
import { declareCriteria, type Criteria, type MatchCriteria } from './criteria.ts';
import { matchesTextFilter, PROFILE_COLUMNS } from './matching.ts';
import { selectNeighbourSample } from './neighbours.ts';
import { declareRank, selectRanksInOrder, type Rank } from './rank.ts';
import { selectProfileTotals, selectTotalScore } from './totals.ts';

const MAX_NEIGHBOUR_COUNT = 500;
/** The fourth best of the sample almost always has a page of people above it. */
const LIKELY_THRESHOLD_INDEX = 3;

/** One in 32 of the reader's fellow members, and of their neighbours up to `MAX_NEIGHBOUR_COUNT`. */
export interface Sample {
  neighbourCount: number;
  /** How many of the neighbours match the filters `q`, `area` and `goal`. */
  textMatchCount: number;
  /** The page and one more that the sample alone would give, if no event were shared. */
  pageRanks: Rank[];
}

export const sampleCandidates = defineJsonStatement(
  (db, input: Placeholders<{ criteria: MatchCriteria; after: Rank | null }>, declareVariable) => {
    const criteria = declareCriteria(input.criteria, declareVariable);
    const after = input.after && declareRank(input.after, declareVariable);
    const ranks = selectSampleRanks(criteria);
    const page = selectRanksInOrder(db, ranks, { criteria, after }).limit(PAGE_QUERY_LIMIT);
    return sql<Sample>`(
      with sampled_neighbours as ${selectNeighbourSample(criteria, MAX_NEIGHBOUR_COUNT)}
      select json_build_object(
        'neighbourCount', count(*),
        'textMatchCount', count(*) filter (where ${matchesTextFilter(criteria)}),
        'pageRanks', ${selectJsonArray(page)}
      )
      from sampled_neighbours as match_profiles
    )`;
  },
);

/** Reads `sampled_neighbours`. A sampled user is sampled in every community, so each shared one is scored. */
function selectSampleRanks(criteria: Criteria): RawBuilder<Rank> {
  const profiles = sql`(
    select ${PROFILE_COLUMNS}, null::uuid as community_id, null::uuid as event_id from sampled_neighbours
    union all
    select ${PROFILE_COLUMNS}, community_id, null
    from member_profiles
    where community_id = any(array${selectOwnCommunityIds(criteria.userId)}) and is_in_sample(user_id)
  )`;
  return sql`(
    select user_id, ${selectTotalScore(sql`community_count`)} as score, event_count, goal_count
    from ${selectProfileTotals(criteria, profiles)} as totals
  )`;
}

/** Estimates of the page's lowest rank, highest first. */
export function listThresholds({ pageRanks }: Sample): Rank[] {
  return [LIKELY_THRESHOLD_INDEX, PAGE_SIZE].flatMap((index) => pageRanks[index] ?? []);
}
