import type { Interest } from '@turnout/domain/interests/interest.ts';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ReadContext } from '../../core/context.ts';
import { hideFromPlanner } from '../../db/expressions.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import type { PostKey, PostPosition } from '../posts/lists.ts';
import { selectInterests } from '../users/view.ts';
import { selectFeedPosts } from './posts.ts';

interface FeedProfile {
  interests: Interest[];
  homeLabel: string | null;
  postKeys: PostKey[];
}

interface ProfileInput {
  userId: string;
  hasPosts: boolean;
  after: { createdAt: string; id: string } | null;
}

const selectProfile = defineStatement(
  (db, { hasPosts, after, ...input }: Placeholders<ProfileInput>) => {
    const userId = hideFromPlanner(input.userId, 'uuid');
    const posts = selectFeedPosts(db, userId, after && [after.createdAt, after.id]);
    return db
      .selectFrom('users')
      .select((eb) => ['homeLabel', selectInterests(eb).as('interests')])
      .$if(hasPosts, (query) => query.select(jsonArrayFrom(posts).as('posts')))
      .where('id', '=', userId);
  },
);

/** Everything about a page that does not depend on the ranking, in one round trip. */
export async function loadFeedProfile(
  { db, userId }: ReadContext,
  { hasPosts, afterPost }: { hasPosts: boolean; afterPost: PostPosition | null },
): Promise<FeedProfile> {
  const after = afterPost && { createdAt: afterPost[0], id: afterPost[1] };
  const [profile] = await selectProfile(db, { userId, hasPosts, after });
  const { interests = [], homeLabel = null, posts = [] } = profile ?? {};
  const postKeys = posts.map(({ id, createdAt }) => ({ id, createdAt: new Date(createdAt) }));
  return { interests, homeLabel, postKeys };
}
