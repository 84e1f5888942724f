import { contract } from '@turnout/domain/api/contract.ts';
import { toSinglePage } from '../../core/paging.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { claimCelebrations } from './award.ts';
import { listMilestones, loadProfileStats } from './view.ts';

export const achievementRoutes: Route[] = [
  defineRoute(contract.getMyStats, (ctx) => loadProfileStats(ctx, ctx.userId)),
  defineRoute(contract.listMilestones, async (ctx) => toSinglePage(await listMilestones(ctx))),
  defineRoute(contract.claimCelebrations, async (ctx) => ({ codes: await claimCelebrations(ctx) })),
];
