import type { Audience, PostKind } from '@turnout/domain/posts/post.ts';

export const AUDIENCE_LABELS: Record<Audience, string> = {
  community: 'Community',
  connections: 'Connections',
  public: 'Public',
};

export const POST_KIND_LABELS = {
  moment: {
    listTitle: 'Moments',
    createAction: 'Share a moment',
    emptyMessage: 'No moments yet',
  },
  update: {
    listTitle: 'Updates',
    createAction: 'Post an update',
    emptyMessage: 'No updates yet',
  },
} satisfies Record<PostKind, object>;
