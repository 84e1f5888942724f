import { emptyResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { idParamsSchema } from '../validation/id.ts';
import { postFieldsSchema, postFilterSchema, postViewSchema } from './post.ts';

export const postEndpoints = {
  listPosts: {
    method: 'GET',
    path: '/posts',
    summary: 'List the posts of an author, a community or an event, newest first',
    query: pageQuerySchema
      .extend(postFilterSchema.shape)
      .refine(({ authorId, communityId, eventId }) => Boolean(authorId ?? communityId ?? eventId), {
        path: ['authorId'],
        error: 'One of authorId, communityId and eventId is required',
      }),
    response: createPageSchema(postViewSchema),
  },
  getPost: {
    method: 'GET',
    path: '/posts/{id}',
    summary: 'Get a post',
    params: idParamsSchema,
    response: postViewSchema,
  },
  createPost: {
    method: 'PUT',
    path: '/posts/{id}',
    summary: "Publish a moment, or an update in a community's name",
    params: idParamsSchema,
    body: postFieldsSchema,
    response: postViewSchema,
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/{id}',
    summary: 'Delete one of my posts',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies EndpointGroup;
