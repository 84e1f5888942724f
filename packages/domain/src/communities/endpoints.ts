import { z } from 'zod';
import type { EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { eventViewSchema } from '../events/event.ts';
import { distanceKmSchema, MAX_DISTANCE_KM } from '../geo/distance-filter.ts';
import { bboxParameterSchema } from '../validation/bbox.ts';
import { activitySchema } from '../validation/choices.ts';
import { idParamsSchema } from '../validation/id.ts';
import { createTextSchema } from '../validation/text.ts';
import { communityFieldsSchema, communityViewSchema, memberSchema } from './community.ts';

const communityFiltersSchema = z.object({
  q: createTextSchema({ label: 'Search', maxLength: 200 })
    .optional()
    .describe('Words of the name, or their first letters'),
  activity: activitySchema.optional(),
  distanceKm: distanceKmSchema
    .optional()
    .describe(`Without it the radius is ${MAX_DISTANCE_KM} km, unless q or bbox is given`),
  bbox: bboxParameterSchema.optional(),
});
export type CommunityFilters = z.infer<typeof communityFiltersSchema>;

export const communityEndpoints = {
  listCommunities: {
    method: 'GET',
    path: '/communities',
    summary: 'List communities, nearest first',
    query: pageQuerySchema.extend(communityFiltersSchema.shape),
    response: createPageSchema(communityViewSchema),
  },
  listMyCommunities: {
    method: 'GET',
    path: '/me/communities',
    summary: 'List all my communities in one page, those that I host first',
    response: createPageSchema(communityViewSchema),
  },
  getCommunity: {
    method: 'GET',
    path: '/communities/{id}',
    summary: 'Get a community',
    params: idParamsSchema,
    response: communityViewSchema,
  },
  createCommunity: {
    method: 'PUT',
    path: '/communities/{id}',
    summary: 'Create a community, with me as its owner and host',
    params: idParamsSchema,
    body: communityFieldsSchema,
    response: communityViewSchema,
  },
  updateCommunity: {
    method: 'PATCH',
    path: '/communities/{id}',
    summary: 'Change the given fields of a community',
    params: idParamsSchema,
    body: communityFieldsSchema.partial(),
    response: communityViewSchema,
  },
  joinCommunity: {
    method: 'PUT',
    path: '/communities/{id}/membership',
    summary: 'Join a community',
    params: idParamsSchema,
    response: z.object({ community: communityViewSchema }),
  },
  leaveCommunity: {
    method: 'DELETE',
    path: '/communities/{id}/membership',
    summary: 'Leave a community',
    params: idParamsSchema,
    /** `community` is null when only the membership kept it visible. */
    response: z.object({ community: communityViewSchema.nullable() }),
  },
  listCommunityMembers: {
    method: 'GET',
    path: '/communities/{id}/members',
    summary: 'List the members whom I may see: hosts, then the newest',
    params: idParamsSchema,
    query: pageQuerySchema.extend({
      q: createTextSchema({ label: 'Search', maxLength: 200 })
        .optional()
        .describe('Part of a name'),
    }),
    response: createPageSchema(memberSchema),
  },
  listCommunityEvents: {
    method: 'GET',
    path: '/communities/{id}/events',
    summary: "List a community's upcoming events, with a series as its next date",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(eventViewSchema),
  },
} satisfies EndpointGroup;
