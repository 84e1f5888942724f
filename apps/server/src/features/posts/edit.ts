import { ApiError, createFieldError } from '@turnout/domain/api/errors.ts';
import type { PostFields } from '@turnout/domain/posts/post.ts';
import { assertCommunityHost, findCommunityRole } from '../../access/communities.ts';
import { assertEventVisible } from '../../access/events.ts';
import { canModeratePost, selectVisiblePosts } from '../../access/posts.ts';
import { claimClientId } from '../../core/client-id.ts';
import type { WriteContext } from '../../core/context.ts';
import { consumeRateLimit, type RateLimit } from '../../core/rate-limit.ts';
import { assertNoSlurs } from '../../core/slurs.ts';
import { shareActivity } from '../activities/sharing.ts';
import { assertOwnPhoto } from '../photos/attach.ts';

const POST_LIMIT: RateLimit = {
  name: 'posts',
  label: 'posts',
  maxCount: 120,
  window: { hours: 1 },
};

export async function createPost(ctx: WriteContext, id: string, fields: PostFields): Promise<void> {
  if (!(await claimClientId(ctx, { table: 'posts', ownerColumn: 'authorId', id }))) return;
  assertNoSlurs(fields, ['text']);
  await consumeRateLimit(ctx, POST_LIMIT, ctx.userId);
  await assertCanPostToCommunity(ctx, fields);
  if (fields.eventId) await assertEventVisible(ctx, fields.eventId);
  await assertOwnPhoto(ctx, fields.photoUrl);
  const shareOptions = fields.activityId ? await shareActivity(ctx, fields.activityId, fields) : {};
  await ctx.db
    .insertInto('posts')
    .values({ ...fields, ...shareOptions, id, authorId: ctx.userId, createdAt: ctx.now })
    .execute();
}

/** Does nothing for a missing or hidden post, so a repeated request succeeds. */
export async function deletePost(ctx: WriteContext, id: string): Promise<void> {
  const post = await selectVisiblePosts(ctx)
    .select(['authorId', canModeratePost(ctx.userId).as('canModerate')])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!post) return;
  if (post.authorId !== ctx.userId && !post.canModerate) {
    throw new ApiError('forbidden', "Only its author or its community's hosts can delete a post");
  }
  await ctx.db.deleteFrom('posts').where('id', '=', id).execute();
}

async function assertCanPostToCommunity(
  ctx: WriteContext,
  { communityId, kind }: PostFields,
): Promise<void> {
  if (!communityId) return;
  if (kind === 'update') return assertCommunityHost(ctx, communityId);
  if ((await findCommunityRole(ctx, communityId)) === null) {
    throw createFieldError('communityId', 'Join this community to post in it', 'forbidden');
  }
}
