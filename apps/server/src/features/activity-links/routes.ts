import { contract } from '@turnout/domain/api/contract.ts';
import { toSinglePage } from '../../core/paging.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { linkActivity, unlinkActivity } from './link.ts';
import { listEventMatches } from './matches.ts';

export const activityLinkRoutes: Route[] = [
  defineRoute(contract.listEventMatches, async (ctx, { query }) =>
    toSinglePage(await listEventMatches(ctx, query)),
  ),
  defineWriteRoute(contract.linkActivity, {
    apply: (ctx, { params, body }) => linkActivity(ctx, params.id, body.eventId),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.unlinkActivity, {
    apply: (ctx, { params }) => unlinkActivity(ctx, params.id),
    respond: () => ({}),
  }),
];
