import { useNavigation } from '@react-navigation/native';
import type { PostView } from '@turnout/domain/posts/post.ts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { isWaitingEntry } from '../../core/outbox/entry.ts';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { getQueryKey } from '../../core/query/cache.ts';
import { useSession } from '../../core/session/context.ts';
import { Button } from '../../ui/controls/button.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { Row } from '../../ui/layout/stack.tsx';
import { EntryStatus } from '../sync/entry-status.tsx';
import { setCheerCommand } from './commands.ts';

interface PostReactionsProps {
  post: PostView;
  showsCommentButton: boolean;
}

export function PostReactions({ post, showsCommentButton }: PostReactionsProps): ReactElement {
  const navigation = useNavigation();
  const { outbox, queryClient } = useSession();
  const entry = useOutboxEntries(setCheerCommand, ({ postId }) => postId === post.id).at(-1);
  const hasCheered = isWaitingEntry(entry) ? entry.payload.hasCheered : post.hasCheered;
  const cheerCount = post.cheerCount - Number(post.hasCheered) + Number(hasCheered);
  const { onPress: toggleCheer } = useAction(() =>
    outbox.enqueue(setCheerCommand, { postId: post.id, hasCheered: !hasCheered }),
  );

  function openComments(): void {
    // The screen then has the post at once, and offline.
    queryClient.setQueryData(getQueryKey('getPost', { params: { id: post.id } }), post);
    navigation.navigate('PostDetail', { postId: post.id });
  }

  return (
    <>
      <Row wrap>
        <Button
          label={appendCount(hasCheered ? 'Cheered' : 'Cheer', cheerCount)}
          icon={PartyPopper}
          variant={hasCheered ? 'tinted' : 'neutral'}
          size="compact"
          onPress={toggleCheer}
        />
        {showsCommentButton && (
          <Button
            label={appendCount('Comment', post.commentCount)}
            icon={MessageCircle}
            variant="neutral"
            size="compact"
            onPress={openComments}
          />
        )}
      </Row>
      {entry?.refusal ? <EntryStatus entry={entry} /> : null}
    </>
  );
}

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} · ${count}` : label;
}
