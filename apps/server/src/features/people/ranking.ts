import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { pick } from 'es-toolkit';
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

export const MAX_SAMPLE_SIZE = 1500;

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
  /** The score at which the sample alone would fill the page, or 0 if it would not. */
  minScore: number;
}

/**
 * The people of the next page and one more. A sample of the neighbours chooses how to find them,
 * which affects the time taken and never the result.
 */
export async function rankPeople(db: Database, input: RankingInput): Promise<Rank[]> {
  const sample = await sampleNeighbours(db, input);
  const ranks = await rankCandidates(db, input, chooseNeighbours(input, sample), sample.minScore);
  if (ranks.length > PAGE_SIZE || sample.minScore === 0) return ranks;
  // The sample ignores communities and events, which put some of its people on earlier pages.
  return rankCandidates(db, input, selectAllNeighbours(input.origin), 0);
}

function chooseNeighbours(criteria: MatchCriteria, sample: NeighbourSample): RawBuilder<unknown> {
  if (sample.size < MAX_SAMPLE_SIZE) return selectAllNeighbours(criteria.origin);
  if (sample.textMatchCount <= PAGE_SIZE) return selectNeighboursByText(criteria);
  return selectNeighboursByScore(criteria, sample.minScore);
}

function sampleNeighbours(db: Database, input: RankingInput): Promise<NeighbourSample> {
  const matchesText = matchesFilters(pick(input.filters, ['q', 'area', 'goal']));
  const summary = sql<NeighbourSample>`(
    with sample as ${selectNeighbourSample(input.origin, MAX_SAMPLE_SIZE)}
    select
      count(*) as size,
      count(*) filter (where ${matchesText}) as text_match_count,
      coalesce((
        select score from ${selectNeighbourRanks(input, sql`sample`)} as ranks
        where ${isEligible(input)}
        order by score desc offset ${sql.lit(PAGE_SIZE)} limit 1
      ), 0) as min_score
    from sample as match_profiles
  )`;
  return db
    .selectFrom(summary.as('summary'))
    .select(['size', 'textMatchCount', 'minScore'])
    .executeTakeFirstOrThrow();
}

/** Acquaintances are scored apart from `neighbours`, so that the larger scan needs no join. */
async function rankCandidates(
  db: Database,
  input: RankingInput,
  neighbours: RawBuilder<unknown>,
  minScore: number,
): Promise<Rank[]> {
  const { rows } = await sql<Rank>`
    with acquaintances as ${selectAcquaintanceRanks(input, minScore)}
    select ${RANK_COLUMNS}
    from (
      select ${RANK_COLUMNS} from acquaintances
      union all
      select ${RANK_COLUMNS} from ${selectNeighbourRanks(input, neighbours)} as neighbours
      where score >= ${minScore} and user_id not in (select user_id from acquaintances)
    ) as candidates
    where ${isEligible(input)}
    order by score desc, event_count desc, goal_count desc, user_id
    limit ${PAGE_QUERY_LIMIT}
  `.execute(db);
  return rows;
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
