import type { FeedItem } from '@turnout/domain/feed/feed.ts';
import type { PostFilter, PostView } from '@turnout/domain/posts/post.ts';
import { useMemo } from 'react';
import { useOutboxEntries, useWaitingPayloads } from '../../core/outbox/hooks.ts';
import { createPostCommand, deletePostCommand } from './commands.ts';

const FILTER_FIELDS: (keyof PostFilter)[] = ['authorId', 'communityId', 'eventId', 'kind'];

interface UnsentPostChanges {
  /** Newest first. */
  unsentPosts: PostView[];
  /** The saved posts to omit: those being deleted, and those already among `unsentPosts`. */
  hiddenIds: Set<string>;
}

/** The outbox's changes to the list of posts that `filter` selects. */
export function useUnsentPostChanges(filter: PostFilter = {}): UnsentPostChanges {
  const creations = useOutboxEntries(createPostCommand, ({ preview }) =>
    FILTER_FIELDS.every((name) => filter[name] === undefined || filter[name] === preview[name]),
  );
  const deletions = useWaitingPayloads(deletePostCommand);

  return useMemo(() => {
    const deletedIds = deletions.map(({ id }) => id);
    const previews = creations.map((entry) => entry.payload.preview).reverse();
    return {
      unsentPosts: previews.filter((post) => !deletedIds.includes(post.id)),
      hiddenIds: new Set([...deletedIds, ...previews.map((post) => post.id)]),
    };
  }, [creations, deletions]);
}

export function applyChangesToPosts(
  { unsentPosts, hiddenIds }: UnsentPostChanges,
  posts: PostView[],
): PostView[] {
  return [...unsentPosts, ...posts.filter((post) => !hiddenIds.has(post.id))];
}

export function applyChangesToFeed(
  { unsentPosts, hiddenIds }: UnsentPostChanges,
  items: FeedItem[],
): FeedItem[] {
  return [
    ...unsentPosts.map((post): FeedItem => ({ kind: 'post', post })),
    ...items.filter((item) => item.kind === 'event' || !hiddenIds.has(item.post.id)),
  ];
}
