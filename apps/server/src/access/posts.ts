import { ApiError } from '@turnout/domain/api/errors.ts';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { ReadContext } from '../core/context.ts';
import type { DB } from '../db/tables.ts';
import { selectHostedCommunityIds, selectOwnCommunityIds } from './communities.ts';
import { canSeeAuthor, selectConnectedIds, type UserIdOperand } from './users.ts';

/** Reads the row named `posts`. The audience is whoever belongs to it at the time of the read. */
export function canSeePost(userId: UserIdOperand): RawBuilder<SqlBool> {
  const isInAudience = sql`(
    posts.audience = 'public'
    or (posts.audience = 'connections' and posts.author_id in ${selectConnectedIds(userId)})
    or (posts.audience = 'community' and posts.community_id in ${selectOwnCommunityIds(userId)})
  )`;
  const isAuthorVisible = canSeeAuthor(userId, 'posts.authorId', canModeratePost(userId));
  return sql`(posts.author_id = ${userId} or (${isInAudience} and ${isAuthorVisible}))`;
}

/** True for the hosts of the community of the row named `posts`. */
export function canModeratePost(userId: UserIdOperand): RawBuilder<boolean> {
  return sql`((posts.community_id in ${selectHostedCommunityIds(userId)}) is true)`;
}

/** The start of every read of posts. */
export function selectVisiblePosts(ctx: ReadContext): SelectQueryBuilder<DB, 'posts', object> {
  return ctx.db.selectFrom('posts').where(canSeePost(ctx.userId));
}

/** The one response for a post that is missing and for one that the user may not see. */
export function createPostNotFoundError(): ApiError {
  return new ApiError('not-found', "This post isn't available");
}
