import { contract } from '@turnout/domain/api/contract.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { loadFeedPage } from './page.ts';

export const feedRoutes: Route[] = [
  defineRoute(contract.listFeed, (ctx, { query: { cursor, ...filters } }) =>
    loadFeedPage(ctx, filters, cursor),
  ),
];
