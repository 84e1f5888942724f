import type { PostFields, PostView } from '@turnout/domain/posts/post.ts';
import type { Command } from '../../core/outbox/command.ts';
import { invalidateEndpoints } from '../../core/query/cache.ts';
import { removeCachedItems } from '../../core/query/update-entities.ts';
import { getActivitySubject } from '../activities/commands.ts';
import { withPhotoUpload } from '../photos/upload.ts';

function getPostSubject(postId: string): string {
  return `post:${postId}`;
}

/** `preview` is drawn in lists until the post is sent. */
export const createPostCommand = withPhotoUpload<PostFields & { preview: PostView }>({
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
    void invalidateEndpoints(queryClient, ['listFeed', 'listPosts']);
  },
};

export const postCommands: Command[] = [createPostCommand, deletePostCommand];
