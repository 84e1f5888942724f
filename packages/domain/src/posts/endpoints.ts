import { z } from 'zod';
import { emptyResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { idParamsSchema, idSchema } from '../validation/id.ts';
import { commentTextSchema, commentViewSchema } from './comment.ts';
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
  setCheer: {
    method: 'PUT',
    path: '/posts/{id}/cheer',
    summary: 'Cheer a post, or withdraw my cheer',
    params: idParamsSchema,
    body: z.object({ hasCheered: z.boolean() }),
    response: postViewSchema,
  },
  listComments: {
    method: 'GET',
    path: '/posts/{id}/comments',
    summary: "List a post's comments, oldest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(commentViewSchema),
  },
  createComment: {
    method: 'PUT',
    path: '/comments/{id}',
    summary: 'Comment on a post',
    params: idParamsSchema,
    body: z.object({ postId: idSchema, text: commentTextSchema }),
    response: commentViewSchema,
  },
  deleteComment: {
    method: 'DELETE',
    path: '/comments/{id}',
    summary: 'Delete my comment, or one on my post or in a community that I host',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies EndpointGroup;
