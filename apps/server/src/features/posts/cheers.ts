import type { WriteContext } from '../../core/context.ts';
import { consumeRateLimit, type RateLimit } from '../../core/rate-limit.ts';
import { announceCheer, lockVisiblePost } from './reactions.ts';

const CHEER_LIMIT: RateLimit = {
  name: 'cheers',
  label: 'cheers',
  maxCount: 600,
  window: { hours: 1 },
};

export async function setCheer(
  ctx: WriteContext,
  postId: string,
  hasCheered: boolean,
): Promise<void> {
  const post = await lockVisiblePost(ctx, postId);
  await ctx.db
    .updateTable('cheers')
    .set({ isWithdrawn: !hasCheered })
    .where('postId', '=', postId)
    .where('userId', '=', ctx.userId)
    .execute();
  if (!hasCheered) return;

  const { numInsertedOrUpdatedRows } = await ctx.db
    .insertInto('cheers')
    .values({ postId, userId: ctx.userId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows === 0n) return;
  await consumeRateLimit(ctx, CHEER_LIMIT, ctx.userId);
  await announceCheer(ctx, post);
}
