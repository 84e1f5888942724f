import { emptyResponseSchema, type EndpointGroup } from '../api/endpoint.ts';

export const authEndpoints = {
  signOut: {
    method: 'DELETE',
    path: '/auth/sessions/current',
    summary: 'End the session that makes this request',
    response: emptyResponseSchema,
  },
} satisfies EndpointGroup;
