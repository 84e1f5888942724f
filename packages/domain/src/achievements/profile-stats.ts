import { z } from 'zod';
import { achievementCodeSchema } from './milestones.ts';

/** The counters and achievements of a profile. */
export const profileStatsSchema = z.object({
  counters: z.object({
    eventsAttended: z.number(),
    activitiesCompleted: z.number(),
    communitiesJoined: z.number(),
    connections: z.number(),
  }),
  /** Newest first. */
  achievements: z.array(z.object({ code: achievementCodeSchema, earnedAt: z.string() })),
});
export type ProfileStats = z.infer<typeof profileStatsSchema>;
