import type { CommentView } from '@turnout/domain/posts/comment.ts';
import type { PostFields, PostView } from '@turnout/domain/posts/post.ts';
import type { Command } from '../../core/outbox/command.ts';
import { invalidateEndpoints } from '../../core/query/cache.ts';
import { removeCachedItems, updateCachedEntities } from '../../core/query/update-entities.ts';
import { getActivitySubject } from '../activities/commands.ts';
import { addPhotoUpload } from '../photos/upload.ts';

function getPostSubject(postId: string): string {
  return `post:${postId}`;
}

function getCommentSubject(commentId: string): string {
  return `comment:${commentId}`;
}

/** `preview` is drawn in lists until the post is sent. */
export const createPostCommand = addPhotoUpload<PostFields & { preview: PostView }>({
  type: 'posts.create',
  describe: ({ kind }) => `Post your ${kind}`,
  getSubject: ({ preview }) => getPostSubject(preview.id),
  getDependencies: ({ activityId }) => (activityId ? [getActivitySubject(activityId)] : []),
  async send({ api, queryClient }, { preview, ...fields }) {
    await api.createPost({ params: { id: preview.id }, body: fields });
    await invalidateEndpoints(queryClient, ['listFeed', 'listPosts']);
  },
});

export const deletePostCommand: Command<Pick<PostView, 'id' | 'kind'>> = {
  type: 'posts.delete',
  describe: ({ kind }) => `Delete your ${kind}`,
  getSubject: ({ id }) => getPostSubject(id),
  async send({ api, queryClient }, { id }) {
    await api.deletePost({ params: { id } });
    removeCachedItems(
      queryClient,
      (item: { id?: string; post?: PostView }) => (item.post ?? item).id === id,
    );
    void invalidateEndpoints(queryClient, ['getPost', 'listFeed', 'listPosts']);
  },
};

export const setCheerCommand: Command<{ postId: string; hasCheered: boolean }> = {
  type: 'posts.set-cheer',
  describe: ({ hasCheered }) => (hasCheered ? 'Cheer a post' : 'Take back your cheer'),
  getSubject: ({ postId }) => `cheer:${postId}`,
  isCollapsible: true,
  async send({ api, queryClient }, { postId, hasCheered }) {
    const post = await api.setCheer({ params: { id: postId }, body: { hasCheered } });
    const isMatch = (value: object): value is PostView =>
      'id' in value && value.id === postId && 'cheerCount' in value;
    updateCachedEntities(queryClient, isMatch, () => post);
  },
};

/** `preview` is drawn below the post until the comment is sent. */
export const createCommentCommand: Command<{ postId: string; preview: CommentView }> = {
  type: 'posts.create-comment',
  describe: () => 'Send your comment',
  getSubject: ({ preview }) => getCommentSubject(preview.id),
  async send({ api, queryClient }, { postId, preview }) {
    await api.createComment({ params: { id: preview.id }, body: { postId, text: preview.text } });
    await invalidateEndpoints(queryClient, ['listComments', 'listFeed', 'listPosts']);
  },
};

export const deleteCommentCommand: Command<{ id: string }> = {
  type: 'posts.delete-comment',
  describe: () => 'Delete a comment',
  getSubject: ({ id }) => getCommentSubject(id),
  async send({ api, queryClient }, { id }) {
    await api.deleteComment({ params: { id } });
    removeCachedItems(queryClient, (item: { id?: string }) => item.id === id);
    void invalidateEndpoints(queryClient, ['listFeed', 'listPosts']);
  },
};

export const postCommands: Command[] = [
  createPostCommand,
  deletePostCommand,
  setCheerCommand,
  createCommentCommand,
  deleteCommentCommand,
];
