import { ApiError } from '@turnout/domain/api/errors.ts';
import { getPostPath } from '@turnout/domain/links/screen-paths.ts';
import type { PostView } from '@turnout/domain/posts/post.ts';
import { sql } from 'kysely';
import { canSeePost, createPostNotFoundError, selectVisiblePosts } from '../../access/posts.ts';
import { isNotBlocked } from '../../access/users.ts';
import type { WriteContext } from '../../core/context.ts';
import { toExcerpt } from '../notifications/excerpt.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { loadMe } from '../users/view.ts';

const MAX_EXCERPT_LENGTH = 80;

type LockedPost = Pick<PostView, 'id' | 'kind' | 'authorId' | 'text' | 'photoUrl'>;

/** The lock only prevents deletion, so concurrent reactions do not wait for each other. */
export async function lockVisiblePost(ctx: WriteContext, postId: string): Promise<LockedPost> {
  const { canReact, ...post } = await selectVisiblePosts(ctx)
    .select(['id', 'kind', 'authorId', 'text', 'photoUrl'])
    .select(isNotBlocked(ctx.userId, 'posts.authorId').as('canReact'))
    .where('id', '=', postId)
    .forKeyShare()
    .executeTakeFirstOrThrow(createPostNotFoundError);
  // A host sees the post of an author who blocked them only in order to moderate it.
  if (!canReact) throw new ApiError('forbidden', "You can't cheer or comment on this post");
  return post;
}

export async function announceCheer(ctx: WriteContext, post: LockedPost): Promise<void> {
  if (post.authorId === ctx.userId) return;
  const { displayName } = await loadMe(ctx, ctx.userId);
  await notifyUsers(ctx, [post.authorId], {
    kind: 'post-cheered',
    title: `${displayName} cheered your ${post.kind}`,
    body: formatExcerpt(post),
    path: getPostPath(post.id),
    actorId: ctx.userId,
  });
}

/** No notification quotes the comment, because the copy would outlive its deletion. */
export async function announceComment(ctx: WriteContext, post: LockedPost): Promise<void> {
  const { displayName } = await loadMe(ctx, ctx.userId);
  const content = {
    kind: 'post-commented',
    path: getPostPath(post.id),
    actorId: ctx.userId,
  } as const;
  if (post.authorId !== ctx.userId) {
    await notifyUsers(ctx, [post.authorId], {
      ...content,
      title: `${displayName} commented on your ${post.kind}`,
      body: formatExcerpt(post),
    });
  }
  await notifyUsers(ctx, await listOtherCommenterIds(ctx, post), {
    ...content,
    title: `${displayName} commented after you`,
    body: `Open the ${post.kind} to read it.`,
  });
}

/** Omits the user, the post's author, and those who can no longer see the post. */
async function listOtherCommenterIds(ctx: WriteContext, post: LockedPost): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .select('comments.authorId')
    .distinct()
    .where('posts.id', '=', post.id)
    .where('comments.authorId', 'not in', [ctx.userId, post.authorId])
    .where(canSeePost(sql.ref('comments.authorId')))
    .execute();
  return rows.map((row) => row.authorId);
}

function formatExcerpt({ text, photoUrl }: LockedPost): string {
  if (text !== '') return `“${toExcerpt(text, MAX_EXCERPT_LENGTH)}”`;
  return photoUrl ? 'Your photo' : 'Your activity';
}
