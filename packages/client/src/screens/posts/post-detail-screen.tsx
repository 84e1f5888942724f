import type { LegendListRef } from '@legendapp/list/react-native';
import { isAccessError } from '@turnout/domain/api/errors.ts';
import { useRef, type ReactElement } from 'react';
import { useApiList, useApiQuery } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { CommentComposer } from '../../features/posts/comments/comment-composer.tsx';
import { CommentRow } from '../../features/posts/comments/comment-row.tsx';
import { useApplyUnsentComments } from '../../features/posts/comments/unsent-comments.ts';
import { PostCard } from '../../features/posts/post-card.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { QueryFailure } from '../../ui/query/query-failure.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { Text } from '../../ui/text.tsx';

const HEADER = <ScreenHeader title="Comments" />;

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const { postId } = route.params;
  const listRef = useRef<LegendListRef>(null);
  const postQuery = useApiQuery('getPost', { params: { id: postId } });
  const commentsQuery = useApiList('listComments', { params: { id: postId } });
  const applyUnsentComments = useApplyUnsentComments(postId);
  const { data: post, error } = postQuery;

  if (error && isAccessError(error)) {
    return (
      <Screen header={HEADER}>
        <QueryFailure query={postQuery} error={error} />
      </Screen>
    );
  }
  return (
    <Screen
      layout="fixed"
      header={HEADER}
      footer={
        <CommentComposer postId={postId} onQueued={() => void listRef.current?.scrollToEnd()} />
      }
    >
      <QueryList
        ref={listRef}
        query={commentsQuery}
        variant="rows"
        header={post && <PostCard post={post} showsCommentButton={false} />}
        getKey={(comment) => comment.id}
        renderItem={(comment) => <CommentRow comment={comment} />}
        transformItems={applyUnsentComments}
        skeleton={<RowsSkeleton count={3} />}
        empty={
          <Stack padding="lg">
            <Text color="muted" align="center">
              No comments yet. Be the first.
            </Text>
          </Stack>
        }
      />
    </Screen>
  );
}
