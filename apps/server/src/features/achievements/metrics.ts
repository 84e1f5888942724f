import type { MilestoneMetric } from '@turnout/domain/achievements/targets.ts';
import { sql, type RawBuilder } from 'kysely';
import type { SystemContext } from '../../core/context.ts';

export function countActivities(userId: string): RawBuilder<number> {
  return sql`(select count(*) from activities where user_id = ${userId})`;
}

export function countCommunities(userId: string): RawBuilder<number> {
  return sql`(select count(*) from memberships where user_id = ${userId})`;
}

export function loadMilestoneMetrics(
  ctx: SystemContext,
  userId: string,
): Promise<Record<MilestoneMetric, number>> {
  // Rounding keeps a floating-point sum from falling just short of a target.
  const totalDistanceM = sql<number>`(
    select round(coalesce(sum(distance_m), 0)) from activities where user_id = ${userId}
  )`;
  const publishedEventCount = sql<number>`(
    select count(*) from events where host_id = ${userId} and status <> 'draft'
  )`;
  return ctx.db
    .selectNoFrom([
      countActivities(userId).as('activityCount'),
      countCommunities(userId).as('communityCount'),
      totalDistanceM.as('totalDistanceM'),
      publishedEventCount.as('publishedEventCount'),
    ])
    .executeTakeFirstOrThrow();
}
