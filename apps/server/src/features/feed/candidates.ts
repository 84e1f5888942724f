import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import type { FeedFilters } from '@turnout/domain/feed/feed.ts';
import { sql } from 'kysely';
import type { ReadContext } from '../../core/context.ts';
import { defineBatchedJsonStatement } from '../../db/batched-statement.ts';
import { selectJsonArray, selectJsonObject } from '../../db/json.ts';
import type { Placeholders } from '../../db/statement.ts';
import { selectEventViewRows, toEventView } from '../events/view.ts';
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

interface FeedCandidates {
  /** These two hold the sort keys of a page and one more. */
  ranks: EventRank[];
  postKeys: PostKey[];
  /** The views of a page of `ranks`, in no order. */
  events: EventView[];
  homeLabel: string | null;
}

interface CandidatesInput {
  ranking: RankingInput;
  hasPosts: boolean;
  afterPost: { createdAt: string; id: string } | null;
}

const selectCandidates = defineBatchedJsonStatement(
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
    const pageIds = sql<string[]>`array(select id from ranks limit ${sql.lit(PAGE_SIZE)})`;
    return selectJsonObject(
      db
        .with('ranks', () => ranks)
        .selectFrom('users')
        .select((eb) => [
          'homeLabel',
          selectJsonArray(eb.selectFrom('ranks').select(['score', 'startAt', 'ranks.id'])).as(
            'ranks',
          ),
          selectEventViewRows(db, userId, pageIds).as('events'),
        ])
        .$if(hasPosts, (query) => query.select(selectJsonArray(posts).as('posts')))
        .where('id', '=', userId),
    );
  },
);

/** Everything about a page but its posts' views, in one round trip. */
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
  const { ranks = [], events = [], posts = [], homeLabel = null } = candidates ?? {};
  const postKeys = posts.map(({ id, createdAt }) => ({ id, createdAt: new Date(createdAt) }));
  return { ranks, postKeys, events: events.map(toEventView), homeLabel };
}
