import { z } from 'zod';

export const achievementCodeSchema = z.enum([
  'first-activity',
  'activities-10',
  'activities-50',
  'distance-100km',
  'first-hosted-event',
  'communities-5',
]);
export type AchievementCode = z.infer<typeof achievementCodeSchema>;

export const ACHIEVEMENT_CODES = achievementCodeSchema.options;

export type MilestoneMetric =
  | 'activityCount'
  | 'totalDistanceM'
  | 'publishedEventCount'
  | 'communityCount';

/** An achievement is earned when its metric reaches its target, and is kept from then on. */
export const MILESTONES: Record<AchievementCode, { metric: MilestoneMetric; target: number }> = {
  'first-activity': { metric: 'activityCount', target: 1 },
  'activities-10': { metric: 'activityCount', target: 10 },
  'activities-50': { metric: 'activityCount', target: 50 },
  'distance-100km': { metric: 'totalDistanceM', target: 100_000 },
  'first-hosted-event': { metric: 'publishedEventCount', target: 1 },
  'communities-5': { metric: 'communityCount', target: 5 },
};

export function listReachedCodes(metrics: Record<MilestoneMetric, number>): AchievementCode[] {
  return ACHIEVEMENT_CODES.filter(
    (code) => metrics[MILESTONES[code].metric] >= MILESTONES[code].target,
  );
}

/** A milestone as its owner sees it. */
export const milestoneViewSchema = z.object({
  code: achievementCodeSchema,
  /** The present value of the milestone's metric. */
  value: z.number(),
  earnedAt: z.string().nullable(),
  /** True from when it is earned until one of the user's devices has celebrated it. */
  awaitsCelebration: z.boolean(),
});
export type MilestoneView = z.infer<typeof milestoneViewSchema>;
