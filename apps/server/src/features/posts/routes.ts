import { contract } from '@turnout/domain/api/contract.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { setCheer } from './cheers.ts';
import { createComment, deleteComment, listComments, loadCommentView } from './comments.ts';
import { createPost, deletePost } from './edit.ts';
import { listPosts } from './lists.ts';
import { loadPostView } from './view.ts';

export const postRoutes: Route[] = [
  defineRoute(contract.listPosts, (ctx, { query: { cursor, ...filter } }) =>
    listPosts(ctx, filter, cursor),
  ),
  defineRoute(contract.getPost, (ctx, { params }) => loadPostView(ctx, params.id)),
  defineWriteRoute(contract.createPost, {
    apply: (ctx, { params, body }) => createPost(ctx, params.id, body),
    respond: (ctx, { params }) => loadPostView(ctx, params.id),
  }),
  defineWriteRoute(contract.deletePost, {
    apply: (ctx, { params }) => deletePost(ctx, params.id),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.setCheer, {
    apply: (ctx, { params, body }) => setCheer(ctx, params.id, body.hasCheered),
    respond: (ctx, { params }) => loadPostView(ctx, params.id),
  }),
  defineRoute(contract.listComments, (ctx, { params, query }) =>
    listComments(ctx, params.id, query.cursor),
  ),
  defineWriteRoute(contract.createComment, {
    apply: (ctx, { params, body }) => createComment(ctx, { ...body, id: params.id }),
    respond: (ctx, { params }) => loadCommentView(ctx, params.id),
  }),
  defineWriteRoute(contract.deleteComment, {
    apply: (ctx, { params }) => deleteComment(ctx, params.id),
    respond: () => ({}),
  }),
];
