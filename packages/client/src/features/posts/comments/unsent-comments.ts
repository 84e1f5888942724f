import type { CommentView } from '@turnout/domain/posts/comment.ts';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useCallback } from 'react';
import { useOutboxEntries, useWaitingPayloads } from '../../../core/outbox/hooks.ts';
import { createCommentCommand, deleteCommentCommand } from '../commands.ts';

/** Returns a function that applies the outbox's changes to a post's saved comments. */
export function useApplyUnsentComments(postId: string): (comments: CommentView[]) => CommentView[] {
  const creations = useOutboxEntries(createCommentCommand, (payload) => payload.postId === postId);
  const deletions = useWaitingPayloads(deleteCommentCommand);
  return useCallback(
    (comments) => {
      const previews = creations.map((entry) => entry.payload.preview);
      const deletedIds = deletions.map(({ id }) => id);
      return uniqBy([...comments, ...previews], ({ id }) => id).filter(
        ({ id }) => !deletedIds.includes(id),
      );
    },
    [creations, deletions],
  );
}
