import { ApiError } from '@turnout/domain/api/errors.ts';
import type { Page } from '@turnout/domain/api/page.ts';
import type { CommentView } from '@turnout/domain/posts/comment.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import {
  canDeleteComment,
  createCommentNotFoundError,
  selectVisibleComments,
} from '../../access/comments.ts';
import { createPostNotFoundError, selectVisiblePosts } from '../../access/posts.ts';
import { claimClientId } from '../../core/client-id.ts';
import type { ReadContext, WriteContext } from '../../core/context.ts';
import { decodeCursor, toPage } from '../../core/paging.ts';
import { consumeRateLimit, type RateLimit } from '../../core/rate-limit.ts';
import { assertNoSlurs } from '../../core/slurs.ts';
import type { DB } from '../../db/tables.ts';
import { selectUserSummary } from '../users/view.ts';
import { announceComment, lockVisiblePost } from './reactions.ts';

const COMMENT_PAGE_SIZE = 50;

const COMMENT_LIMIT: RateLimit = {
  name: 'comments',
  label: 'comments',
  maxCount: 240,
  window: { hours: 1 },
};

export async function listComments(
  ctx: ReadContext,
  postId: string,
  cursor: string | undefined,
): Promise<Page<CommentView>> {
  await selectVisiblePosts(ctx)
    .select('id')
    .where('id', '=', postId)
    .executeTakeFirstOrThrow(createPostNotFoundError);
  const comments = selectVisibleComments(ctx)
    .where('posts.id', '=', postId)
    .where('comments.seq', '>', cursor ? decodeCursor(cursor, z.int()) : 0)
    .orderBy('comments.seq')
    .limit(sql.lit(COMMENT_PAGE_SIZE + 1));
  return toPage(await loadComments(ctx, comments), (row) => row.seq, COMMENT_PAGE_SIZE);
}

export async function loadCommentView(ctx: ReadContext, commentId: string): Promise<CommentView> {
  const comments = selectVisibleComments(ctx).where('comments.id', '=', commentId);
  const [comment] = await loadComments(ctx, comments);
  if (!comment) throw createCommentNotFoundError();
  return comment;
}

async function loadComments(
  ctx: ReadContext,
  comments: SelectQueryBuilder<DB, 'posts' | 'comments', object>,
): Promise<(CommentView & { seq: number })[]> {
  const rows = await comments
    .select(['comments.id', 'seq', 'comments.authorId', 'comments.text', 'comments.createdAt'])
    .select((eb) => [
      canDeleteComment(ctx.userId).as('canDelete'),
      selectUserSummary(eb.ref('comments.authorId')).$notNull().as('author'),
    ])
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function createComment(
  ctx: WriteContext,
  comment: { id: string; postId: string; text: string },
): Promise<void> {
  const { id, postId } = comment;
  if (!(await claimClientId(ctx, { table: 'comments', ownerColumn: 'authorId', id }))) return;
  const post = await lockVisiblePost(ctx, postId);
  assertNoSlurs(comment, ['text']);
  await consumeRateLimit(ctx, COMMENT_LIMIT, ctx.userId);
  await ctx.db
    .insertInto('comments')
    .values({ ...comment, authorId: ctx.userId, createdAt: ctx.now })
    .execute();
  await announceComment(ctx, post);
}

/** Does nothing for a missing or hidden comment, so a repeated request succeeds. */
export async function deleteComment(ctx: WriteContext, commentId: string): Promise<void> {
  const comment = await selectVisibleComments(ctx)
    .select(canDeleteComment(ctx.userId).as('canDelete'))
    .where('comments.id', '=', commentId)
    .executeTakeFirst();
  if (!comment) return;
  if (!comment.canDelete) throw new ApiError('forbidden', "You can't delete this comment");
  await ctx.db.deleteFrom('comments').where('id', '=', commentId).execute();
}
