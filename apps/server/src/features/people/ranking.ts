import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { at, pick, uniq } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { selectBlockedIds, selectConnectedIds } from '../../access/users.ts';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import type { Database } from '../../db/database.ts';
import { selectAcquaintanceRanks } from './acquaintances.ts';
import {
  countSharedGoals,
  matchesFilters,
  selectProfileScore,
  type MatchCriteria,
} from './matching.ts';
import {
  selectAllNeighbours,
  selectNeighbourSample,
  selectNeighboursByScore,
  selectNeighboursByText,
} from './neighbours.ts';

export const MAX_SAMPLE_SIZE = 1000;
/** A large city has at least a page of people who match as well as the fifth best of its sample. */
const OPTIMISTIC_SCORE_INDEX = 4;

export const rankSchema = z.object({
  score: z.int(),
  eventCount: z.int(),
  goalCount: z.int(),
  userId: idSchema,
});
type Rank = z.infer<typeof rankSchema>;

const RANK_COLUMNS = sql`user_id, score, event_count, goal_count`;

interface RankingInput extends MatchCriteria {
  /** The last person of the previous page. */
  after: Rank | null;
}

interface NeighbourSample {
  size: number;
  /** How many match the filters `q`, `area` and `goal`. */
  textMatchCount: number;
  /** The scores on the page that the sample alone would give, best first. */
  pageScores: number[];
}

/**
 * The people of the next page and one more. If those who reach a threshold fill the page, no one
 * below it belongs there, so the sample affects the time taken and never the result.
 */
export async function rankPeople(db: Database, input: RankingInput): Promise<Rank[]> {
  const sample = await sampleNeighbours(db, input);
  for (const minScore of listThresholds(sample)) {
    const ranks = await rankCandidates(db, input, sample, minScore);
    if (ranks.length > PAGE_SIZE) return ranks;
  }
  return rankCandidates(db, input, sample, 0);
}

/** Positive estimates of the page's lowest score, highest first. */
function listThresholds({ size, pageScores }: NeighbourSample): number[] {
  if (pageScores.length <= PAGE_SIZE) return [];
  const indexes = size < MAX_SAMPLE_SIZE ? [PAGE_SIZE] : [OPTIMISTIC_SCORE_INDEX, PAGE_SIZE];
  return uniq(at(pageScores, indexes)).filter((score) => score > 0);
}

function sampleNeighbours(db: Database, input: RankingInput): Promise<NeighbourSample> {
  const matchesText = matchesFilters(pick(input.filters, ['q', 'area', 'goal']));
  const summary = sql<NeighbourSample>`(
    with sample as ${selectNeighbourSample(input.origin, MAX_SAMPLE_SIZE)}
    select
      count(*) as size,
      count(*) filter (where ${matchesText}) as text_match_count,
      array(
        select score from ${selectNeighbourRanks(input, sql`sample`)} as ranks
        where ${isEligible(input)}
        order by score desc limit ${PAGE_QUERY_LIMIT}
      ) as page_scores
    from sample as match_profiles
  )`;
  return db
    .selectFrom(summary.as('summary'))
    .select(['size', 'textMatchCount', 'pageScores'])
    .executeTakeFirstOrThrow();
}

/**
 * Acquaintances are scored apart from neighbours, so that the larger scan needs no join. If they
 * fill a page, its lowest score raises the threshold for neighbours.
 */
async function rankCandidates(
  db: Database,
  input: RankingInput,
  sample: NeighbourSample,
  minScore: number,
): Promise<Rank[]> {
  const minNeighbourScore = sql<number>`(
    select case when count(*) > ${sql.lit(PAGE_SIZE)} then min(score) else ${minScore} end
    from acquaintance_page
  )`;
  const neighbours = selectNeighbours(input, sample, minNeighbourScore);
  // With `offset 0`, the ineligible ids are read once for all branches of the union.
  const { rows } = await sql<Rank>`
    with
      acquaintances as ${selectAcquaintanceRanks(input, minScore)},
      acquaintance_page as (${selectPage(input, 'acquaintances')}),
      candidates as (
        select ${RANK_COLUMNS} from acquaintance_page
        union all
        select ${RANK_COLUMNS} from ${selectNeighbourRanks(input, neighbours)} as neighbours
        where score >= ${minNeighbourScore} and user_id not in (select user_id from acquaintances)
        offset 0
      )
    ${selectPage(input, 'candidates')}
  `.execute(db);
  return rows;
}

/** The next page and one more, from the ranks in the common table expression `tableName`. */
function selectPage(input: RankingInput, tableName: string): RawBuilder<Rank> {
  return sql`
    select ${RANK_COLUMNS}
    from ${sql.table(tableName)}
    where ${isEligible(input)}
    order by score desc, event_count desc, goal_count desc, user_id
    limit ${PAGE_QUERY_LIMIT}
  `;
}

/** Chooses the index that finds the neighbours who can reach `minScore` in the least time. */
function selectNeighbours(
  criteria: MatchCriteria,
  sample: NeighbourSample,
  minScore: RawBuilder<number>,
): RawBuilder<unknown> {
  if (sample.size < MAX_SAMPLE_SIZE) return selectAllNeighbours(criteria.origin);
  if (sample.textMatchCount <= PAGE_SIZE) return selectNeighboursByText(criteria);
  return selectNeighboursByScore(criteria, minScore);
}

/** The ranks of `profiles` if they share no community or event with the reader. */
function selectNeighbourRanks(
  criteria: MatchCriteria,
  profiles: RawBuilder<unknown>,
): RawBuilder<Rank> {
  return sql`(
    select
      user_id,
      ${selectProfileScore(criteria)} as score,
      0 as event_count,
      ${countSharedGoals(criteria.me.goals)} as goal_count
    from ${profiles} as match_profiles
    where ${matchesFilters(criteria.filters)}
  )`;
}

function isEligible({ me, after }: RankingInput): RawBuilder<SqlBool> {
  return sql`${isRankedAfter(after)} and user_id not in (
    select ${me.id}::uuid
    union all ${selectBlockedIds(me.id)}
    union all ${selectConnectedIds(me.id)}
    union all select from_id from connections where to_id = ${me.id} and status = 'declined'
  )`;
}

/** The keyset condition. The ids change sides because they ascend while the other columns descend. */
function isRankedAfter(rank: Rank | null): RawBuilder<SqlBool> {
  if (!rank) return sql`true`;
  return sql`
    (score, event_count, goal_count, ${rank.userId}::uuid)
    < (${rank.score}, ${rank.eventCount}, ${rank.goalCount}, user_id)
  `;
}
