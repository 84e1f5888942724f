export type MilestoneMetric =
  'activityCount' | 'totalDistanceM' | 'publishedEventCount' | 'communityCount';

/** An achievement is earned when its metric reaches its target, and is kept from then on. */
export const MILESTONES = {
  'first-activity': { metric: 'activityCount', target: 1 },
  'activities-10': { metric: 'activityCount', target: 10 },
  'activities-50': { metric: 'activityCount', target: 50 },
  'distance-100km': { metric: 'totalDistanceM', target: 100_000 },
  'first-hosted-event': { metric: 'publishedEventCount', target: 1 },
  'communities-5': { metric: 'communityCount', target: 5 },
} satisfies Record<string, { metric: MilestoneMetric; target: number }>;

export type AchievementCode = keyof typeof MILESTONES;
