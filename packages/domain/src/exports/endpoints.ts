import { binaryResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { idParamsSchema } from '../validation/id.ts';

export const exportEndpoints = {
  exportActivity: {
    method: 'GET',
    path: '/activities/{id}/gpx',
    summary: 'Download one of my activities as GPX',
    params: idParamsSchema,
    response: binaryResponseSchema,
    responseMediaType: 'application/gpx+xml',
  },
  exportMyData: {
    method: 'GET',
    path: '/me/export',
    summary: 'Download all my data as a ZIP archive, whose activities can be imported again',
    response: binaryResponseSchema,
    responseMediaType: 'application/zip',
  },
} satisfies EndpointGroup;
