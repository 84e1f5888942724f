import { ApiError } from '@turnout/domain/api/errors.ts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { ReadContext } from '../core/context.ts';
import type { DB } from '../db/tables.ts';
import { selectVisiblePosts } from './posts.ts';
import { isNotBlocked } from './users.ts';

/** The start of every read of comments. Each is joined to its post. */
export function selectVisibleComments(
  ctx: ReadContext,
): SelectQueryBuilder<DB, 'posts' | 'comments', object> {
  return selectVisiblePosts(ctx)
    .innerJoin('comments', 'comments.postId', 'posts.id')
    .where(isNotBlocked(ctx.userId, 'comments.authorId'));
}

/** True for the comment's author, the post's author, and the hosts of the post's community. */
export function canDeleteComment(userId: string): RawBuilder<boolean> {
  return sql`(
    ${userId} in (comments.author_id, posts.author_id)
    or exists (
      select from memberships as own
      where own.community_id = posts.community_id and own.user_id = ${userId} and own.role = 'host'
    )
  )`;
}

/** The one response for a comment that is missing and for one that the user may not see. */
export function createCommentNotFoundError(): ApiError {
  return new ApiError('not-found', "This comment isn't available");
}
