import { contract } from '@turnout/domain/api/contract.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { claimCelebrations } from './award.ts';
import { listMilestones, loadProfileStats } from './view.ts';

export const achievementRoutes: Route[] = [
  defineRoute(contract.getMyStats, (ctx) => loadProfileStats(ctx, ctx.userId)),
  defineRoute(contract.listMilestones, async (ctx) => ({
    items: await listMilestones(ctx),
    nextCursor: null,
  })),
  defineRoute(contract.claimCelebrations, async (ctx) => ({ codes: await claimCelebrations(ctx) })),
];
