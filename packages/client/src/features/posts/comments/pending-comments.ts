import type { CommentView } from '@turnout/domain/posts/comment.ts';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useCallback } from 'react';
import { useOutboxEntries } from '../../../core/outbox/hooks.ts';
import { createCommentCommand, deleteCommentCommand } from '../commands.ts';

/** Returns a function that applies the outbox's changes to a post's saved comments. */
export function useApplyPendingComments(
  postId: string,
): (comments: CommentView[]) => CommentView[] {
  const creations = useOutboxEntries(createCommentCommand, (payload) => payload.postId === postId);
  const deletions = useOutboxEntries(deleteCommentCommand);
  return useCallback(
    (comments) => {
      const previews = creations.map((entry) => entry.payload.preview);
      const deletedIds = deletions
        .filter((entry) => entry.refusal === null)
        .map((entry) => entry.payload.id);
      return uniqBy([...comments, ...previews], ({ id }) => id).filter(
        ({ id }) => !deletedIds.includes(id),
      );
    },
    [creations, deletions],
  );
}
