import type { FeedFilters } from '@turnout/domain/feed/feed.ts';
import type { ReadContext } from '../../core/context.ts';
import { defineJsonStatement } from '../../db/json-statement.ts';
import { selectJsonArray, selectJsonObject } from '../../db/json.ts';
import type { Placeholders } from '../../db/statement.ts';
import type { PostKey, PostPosition } from '../posts/lists.ts';
import { createBands } from './bands.ts';
import { getRadiusM, toFeedCriteria } from './conditions.ts';
import { TOP_RANK, type EventRank } from './event-rank.ts';
import { selectFeedPosts } from './posts.ts';
import { selectEventRanks, type RankingInput } from './ranking.ts';

/** The last event and the last post of the pages so far. */
export interface FeedPosition {
  event: EventRank | null;
  post: PostPosition | null;
}

/** Each list holds the sort keys of a page and one more. */
interface FeedCandidates {
  ranks: EventRank[];
  postKeys: PostKey[];
  homeLabel: string | null;
}

interface CandidatesInput {
  ranking: RankingInput;
  hasPosts: boolean;
  afterPost: { createdAt: string; id: string } | null;
}

const selectCandidates = defineJsonStatement(
  (db, { ranking, hasPosts, afterPost }: Placeholders<CandidatesInput>, declareVariable) => {
    const userId = declareVariable(ranking.criteria.userId, 'uuid');
    const ranks = selectEventRanks(db, ranking, declareVariable);
    const posts = selectFeedPosts(
      db,
      userId,
      afterPost && [
        declareVariable(afterPost.createdAt, 'timestamptz'),
        declareVariable(afterPost.id, 'uuid'),
      ],
    );
    return selectJsonObject(
      db
        .selectFrom('users')
        .select(['homeLabel', selectJsonArray(ranks).as('ranks')])
        .$if(hasPosts, (query) => query.select(selectJsonArray(posts).as('posts')))
        .where('id', '=', userId),
    );
  },
);

/** Everything about a page but its items' views, in one round trip. */
export async function loadFeedCandidates(
  ctx: ReadContext,
  filters: FeedFilters,
  after: FeedPosition,
): Promise<FeedCandidates> {
  const candidates = await selectCandidates(ctx.db, {
    ranking: {
      criteria: toFeedCriteria(ctx, filters),
      after: after.event ?? TOP_RANK,
      bands: ctx.origin && createBands(ctx.origin, getRadiusM(filters)),
    },
    hasPosts: Object.keys(filters).length === 0,
    afterPost: after.post && { createdAt: after.post[0], id: after.post[1] },
  });
  const { ranks = [], posts = [], homeLabel = null } = candidates ?? {};
  const postKeys = posts.map(({ id, createdAt }) => ({ id, createdAt: new Date(createdAt) }));
  return { ranks, postKeys, homeLabel };
}
