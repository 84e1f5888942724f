import { z } from 'zod';
import type { EndpointGroup } from '../api/endpoint.ts';
import { communityViewSchema } from '../communities/community.ts';
import { eventViewSchema } from '../events/event.ts';
import { idParamsSchema } from '../validation/id.ts';
import { photoUrlSchema } from '../validation/photo-url.ts';

const coverSchema = z.object({ photoUrl: photoUrlSchema.nullable() });

export const coverEndpoints = {
  setEventCover: {
    method: 'PUT',
    path: '/events/{id}/cover',
    summary: 'Set or remove the cover photo of an event, on every date of its series',
    params: idParamsSchema,
    body: coverSchema,
    response: eventViewSchema,
  },
  setCommunityCover: {
    method: 'PUT',
    path: '/communities/{id}/cover',
    summary: 'Set or remove the cover photo of a community',
    params: idParamsSchema,
    body: coverSchema,
    response: communityViewSchema,
  },
} satisfies EndpointGroup;
