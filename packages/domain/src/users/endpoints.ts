import type { EndpointGroup } from '../api/endpoint.ts';
import { meSchema, profileChangesSchema } from './user.ts';

export const userEndpoints = {
  getMe: { method: 'GET', path: '/me', summary: 'Get my profile and settings', response: meSchema },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the given fields of my profile and settings',
    body: profileChangesSchema,
    response: meSchema,
  },
} satisfies EndpointGroup;
