import { z } from 'zod';
import type { EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema } from '../api/page.ts';
import { achievementCodeSchema, milestoneViewSchema } from './milestones.ts';
import { profileStatsSchema } from './profile-stats.ts';

export const achievementEndpoints = {
  getMyStats: {
    method: 'GET',
    path: '/me/stats',
    summary: "Get my profile's counters and achievements",
    response: profileStatsSchema,
  },
  listMilestones: {
    method: 'GET',
    path: '/me/milestones',
    summary: 'List every milestone with my progress toward it',
    response: createPageSchema(milestoneViewSchema),
  },
  claimCelebrations: {
    method: 'POST',
    path: '/me/celebrations',
    summary: 'Claim my uncelebrated achievements. Each is returned to one caller only',
    response: z.object({ codes: z.array(achievementCodeSchema) }),
  },
} satisfies EndpointGroup;
