import type { EndpointGroup } from '../api/endpoint.ts';
import { pageQuerySchema } from '../api/page.ts';
import { feedFiltersSchema, feedPageSchema } from './feed.ts';

export const feedEndpoints = {
  listFeed: {
    method: 'GET',
    path: '/feed',
    summary:
      'List upcoming events, best match first, with a post after every third unless a filter is given',
    query: pageQuerySchema.extend(feedFiltersSchema.shape),
    response: feedPageSchema,
  },
} satisfies EndpointGroup;
