import { contract } from '@turnout/domain/api/contract.ts';
import { toSinglePage } from '../../core/paging.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { listActivityTotals } from './totals.ts';
import { listWeights, loadWeightChange, saveWeightChange } from './weights.ts';

export const progressRoutes: Route[] = [
  defineRoute(contract.listWeights, (ctx, { query }) => listWeights(ctx, query.cursor)),
  defineWriteRoute(contract.logWeight, {
    apply: (ctx, { params, body }) => saveWeightChange(ctx, { ...params, ...body }),
    respond: (ctx, { params }) => loadWeightChange(ctx, params.date),
  }),
  defineWriteRoute(contract.deleteWeight, {
    apply: (ctx, { params, query: { loggedAt = ctx.now.toISOString() } }) =>
      saveWeightChange(ctx, { ...params, kg: null, loggedAt }),
    respond: (ctx, { params }) => loadWeightChange(ctx, params.date),
  }),
  defineRoute(contract.listActivityTotals, async (ctx, { query }) =>
    toSinglePage(await listActivityTotals(ctx, query.boundaries)),
  ),
];
