import { listReachedCodes } from '@turnout/domain/achievements/milestones.ts';
import type { AchievementCode } from '@turnout/domain/achievements/targets.ts';
import type { ReadContext, SystemWriteContext } from '../../core/context.ts';
import { acquireAdvisoryLock } from '../../core/transaction.ts';
import { signalUsers } from '../../realtime/signals.ts';
import { loadMilestoneMetrics } from './metrics.ts';

/** Call it after any change that can raise a milestone's metric, in the same transaction. */
export async function awardAchievements(ctx: SystemWriteContext, userId: string): Promise<void> {
  // Without the lock, two concurrent changes could each count one short of a target.
  await acquireAdvisoryLock(ctx, `achievements:${userId}`);
  const codes = listReachedCodes(await loadMilestoneMetrics(ctx, userId));
  if (codes.length === 0) return;
  const newRows = await ctx.db
    .insertInto('achievements')
    .values(codes.map((code) => ({ userId, code, earnedAt: ctx.now })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('code')
    .execute();
  if (newRows.length > 0) signalUsers(ctx, 'achievements', [userId]);
}

export async function claimCelebrations(ctx: ReadContext): Promise<AchievementCode[]> {
  const rows = await ctx.db
    .updateTable('achievements')
    .set({ isCelebrated: true })
    .where('userId', '=', ctx.userId)
    .where('isCelebrated', '=', false)
    .returning('code')
    .execute();
  return rows.map((row) => row.code);
}
