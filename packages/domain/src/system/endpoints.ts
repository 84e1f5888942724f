import { z } from 'zod';
import type { EndpointGroup } from '../api/endpoint.ts';

export const systemEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database are ready',
    isPublic: true,
    response: z.object({ status: z.literal('ok') }),
  },
  getConfig: {
    method: 'GET',
    path: '/config',
    summary: 'Get the server settings that affect the app',
    isPublic: true,
    response: z.object({ isSmsEnabled: z.boolean(), mapStyleUrl: z.string().nullable() }),
  },
} satisfies EndpointGroup;
