import { z } from 'zod';
import { binaryBodySchema, binaryResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { idParamsSchema } from '../validation/id.ts';
import { MAX_PHOTO_BYTES, PHOTO_SIZES } from './photo.ts';

export const photoEndpoints = {
  uploadPhoto: {
    method: 'PUT',
    path: '/photos/{id}',
    summary: 'Upload an image, to attach to a message, a post or my profile',
    params: idParamsSchema,
    body: binaryBodySchema,
    maxBodyBytes: MAX_PHOTO_BYTES,
    response: z.object({ photoUrl: z.string() }),
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/{id}',
    summary: 'Get a photo that I uploaded, or that is attached to something I can see',
    params: idParamsSchema,
    query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
    response: binaryResponseSchema,
    responseMediaType: 'image/jpeg',
  },
} satisfies EndpointGroup;
