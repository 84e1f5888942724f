import { ACHIEVEMENT_CODES, type MilestoneView } from '@turnout/domain/achievements/milestones.ts';
import type { ProfileStats } from '@turnout/domain/achievements/profile-stats.ts';
import { MILESTONES } from '@turnout/domain/achievements/targets.ts';
import { sql, type Selectable } from 'kysely';
import { selectConnectedIds } from '../../access/users.ts';
import type { ReadContext, SystemContext } from '../../core/context.ts';
import type { DB } from '../../db/tables.ts';
import { countActivities, countCommunities, loadMilestoneMetrics } from './metrics.ts';

/** Checks no access rule: the caller does. */
export async function loadProfileStats(ctx: SystemContext, userId: string): Promise<ProfileStats> {
  const [counters, rows] = await Promise.all([
    loadCounters(ctx, userId),
    loadAchievements(ctx, userId),
  ]);
  return {
    counters,
    achievements: rows.map(({ code, earnedAt }) => ({ code, earnedAt: earnedAt.toISOString() })),
  };
}

export async function listMilestones(ctx: ReadContext): Promise<MilestoneView[]> {
  const [metrics, rows] = await Promise.all([
    loadMilestoneMetrics(ctx, ctx.userId),
    loadAchievements(ctx, ctx.userId),
  ]);
  return ACHIEVEMENT_CODES.map((code) => {
    const achievement = rows.find((row) => row.code === code);
    return {
      code,
      value: metrics[MILESTONES[code].metric],
      earnedAt: achievement?.earnedAt.toISOString() ?? null,
      awaitsCelebration: achievement?.isCelebrated === false,
    };
  });
}

/** Counters are derived on each read, so correcting a check-in corrects them. */
function loadCounters(ctx: SystemContext, userId: string): Promise<ProfileStats['counters']> {
  const attendedEventCount = sql<number>`(
    select count(*)
    from registrations join events on events.id = registrations.event_id
    where registrations.user_id = ${userId} and registrations.checked_in and events.status = 'completed'
  )`;
  const connectionCount = sql<number>`(select count(*) from ${selectConnectedIds(userId)} as connected)`;
  return ctx.db
    .selectNoFrom([
      attendedEventCount.as('eventsAttended'),
      countActivities(userId).as('activitiesCompleted'),
      countCommunities(userId).as('communitiesJoined'),
      connectionCount.as('connections'),
    ])
    .executeTakeFirstOrThrow();
}

function loadAchievements(
  ctx: SystemContext,
  userId: string,
): Promise<Selectable<DB['achievements']>[]> {
  return ctx.db
    .selectFrom('achievements')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('earnedAt', 'desc')
    .orderBy('code')
    .execute();
}
