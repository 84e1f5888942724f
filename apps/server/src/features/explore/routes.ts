import { contract } from '@turnout/domain/api/contract.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { loadEventPage } from '../events/lists.ts';
import { searchEvents } from './event-search.ts';
import { selectEventsInBounds } from './events-in-bounds.ts';
import { listPins } from './pins.ts';

export const exploreRoutes: Route[] = [
  defineRoute(contract.listEventsInBounds, (ctx, { query: { bbox, cursor } }) =>
    loadEventPage(ctx, selectEventsInBounds(ctx, bbox), { cursor, order: 'asc' }),
  ),
  defineRoute(contract.listMapPins, async (ctx, { query }) => ({
    items: await listPins(ctx, query.bbox),
    nextCursor: null,
  })),
  defineRoute(contract.searchEvents, async (ctx, { query }) => ({
    items: await searchEvents(ctx, query.q),
    nextCursor: null,
  })),
];
