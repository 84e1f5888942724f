import { contract } from '@turnout/domain/api/contract.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { createCommunity, updateCommunity } from './edit.ts';
import { listCommunityEvents, listMyCommunities } from './lists.ts';
import { listMembers } from './members.ts';
import { joinCommunity, leaveCommunity } from './membership.ts';
import { searchCommunities } from './search.ts';
import { loadCommunityView, loadCommunityViews } from './view.ts';

export const communityRoutes: Route[] = [
  defineRoute(contract.listCommunities, (ctx, { query: { cursor, ...filters } }) =>
    searchCommunities(ctx, filters, cursor),
  ),
  defineRoute(contract.listMyCommunities, listMyCommunities),
  defineRoute(contract.getCommunity, (ctx, { params }) => loadCommunityView(ctx, params.id)),
  defineRoute(contract.listCommunityMembers, (ctx, { params, query }) =>
    listMembers(ctx, params.id, query),
  ),
  defineRoute(contract.listCommunityEvents, (ctx, { params, query }) =>
    listCommunityEvents(ctx, params.id, query.cursor),
  ),
  defineWriteRoute(contract.createCommunity, {
    apply: (ctx, { params, body }) => createCommunity(ctx, params.id, body),
    respond: (ctx, { params }) => loadCommunityView(ctx, params.id),
  }),
  defineWriteRoute(contract.updateCommunity, {
    apply: (ctx, { params, body }) => updateCommunity(ctx, params.id, body),
    respond: (ctx, { params }) => loadCommunityView(ctx, params.id),
  }),
  defineWriteRoute(contract.joinCommunity, {
    apply: (ctx, { params }) => joinCommunity(ctx, params.id),
    respond: async (ctx, { params }) => ({ community: await loadCommunityView(ctx, params.id) }),
  }),
  defineWriteRoute(contract.leaveCommunity, {
    apply: (ctx, { params }) => leaveCommunity(ctx, params.id),
    respond: async (ctx, { params }) => {
      const [community = null] = await loadCommunityViews(ctx, [params.id]);
      return { community };
    },
  }),
];
