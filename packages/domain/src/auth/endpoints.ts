import { z } from 'zod';
import { emptyResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { meSchema } from '../users/user.ts';
import {
  addressInputSchema,
  codePurposeSchema,
  newPasswordSchema,
  ownershipProofSchema,
  signInInputSchema,
} from './credentials.ts';

export const authEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/codes',
    summary: 'Send a one-time code and link to an e-mail address or phone number',
    isPublic: true,
    body: addressInputSchema,
    response: emptyResponseSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sessions',
    summary: 'Sign in by code, password or link. A first code or link creates the account.',
    isPublic: true,
    body: signInInputSchema,
    response: z.object({ token: z.string(), user: meSchema }),
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/sessions/current',
    summary: 'End the session that makes this request',
    response: emptyResponseSchema,
  },
  requestOwnCode: {
    method: 'POST',
    path: '/me/codes',
    summary: 'Send me a one-time code to set my password or delete my account',
    body: z.object({ purpose: codePurposeSchema }),
    response: emptyResponseSchema,
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Set my password, given a fresh code or the current one, and end my other sessions',
    body: ownershipProofSchema.extend({ newPassword: newPasswordSchema }),
    response: meSchema,
  },
} satisfies EndpointGroup;
