import { ApiError } from '@turnout/domain/api/errors.ts';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { ReadContext } from '../core/context.ts';
import type { DB } from '../db/tables.ts';
import { canModeratePost, selectVisiblePosts } from './posts.ts';
import { canSeeAuthor, isNotBlocked, type UserIdOperand } from './users.ts';

/** Reads the rows named `comments` and `posts`. The caller checks that the post is visible. */
export function canSeeComment(userId: UserIdOperand): RawBuilder<SqlBool> {
  const isModerator = canModeratePost(userId);
  // Otherwise others would read a comment that the post's author can neither see nor delete.
  const isVisibleToPostAuthor = isNotBlocked(sql.ref('posts.authorId'), 'comments.authorId');
  return sql`(
    ${canSeeAuthor(userId, 'comments.authorId', isModerator)}
    and (${isVisibleToPostAuthor} or ${isModerator})
  )`;
}

/** The start of every read of comments. Each is joined to its post. */
export function selectVisibleComments(
  ctx: ReadContext,
): SelectQueryBuilder<DB, 'posts' | 'comments', object> {
  return selectVisiblePosts(ctx)
    .innerJoin('comments', 'comments.postId', 'posts.id')
    .where(canSeeComment(ctx.userId));
}

/** True for the comment's author, the post's author, and the hosts of the post's community. */
export function canDeleteComment(userId: string): RawBuilder<boolean> {
  return sql`(${userId} in (comments.author_id, posts.author_id) or ${canModeratePost(userId)})`;
}

/** The one response for a comment that is missing and for one that the user may not see. */
export function createCommentNotFoundError(): ApiError {
  return new ApiError('not-found', "This comment isn't available");
}
