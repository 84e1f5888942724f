import { z } from 'zod';
import { MILESTONES, type AchievementCode, type MilestoneMetric } from './targets.ts';

export const ACHIEVEMENT_CODES = Object.keys(MILESTONES) as AchievementCode[];

export const achievementCodeSchema = z.enum(ACHIEVEMENT_CODES);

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
