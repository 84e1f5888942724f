import { contract } from '@turnout/domain/api/contract.ts';
import { toSinglePage } from '../../core/paging.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { searchEvents } from './event-search.ts';
import { listEventsInBounds } from './events-in-bounds.ts';
import { listPins } from './pins.ts';

export const exploreRoutes: Route[] = [
  defineRoute(contract.listEventsInBounds, (ctx, { query: { bbox, cursor } }) =>
    listEventsInBounds(ctx, bbox, cursor),
  ),
  defineRoute(contract.listMapPins, async (ctx, { query }) =>
    toSinglePage(await listPins(ctx, query.bbox)),
  ),
  defineRoute(contract.searchEvents, async (ctx, { query }) =>
    toSinglePage(await searchEvents(ctx, query.q)),
  ),
];
