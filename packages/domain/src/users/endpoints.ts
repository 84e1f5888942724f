import { emptyResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { ownershipProofSchema } from '../auth/credentials.ts';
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
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete my account and its data, given a fresh code or the password',
    body: ownershipProofSchema,
    response: emptyResponseSchema,
  },
} satisfies EndpointGroup;
