import { useNavigation } from '@react-navigation/native';
import type { PostView } from '@turnout/domain/posts/post.ts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { Button } from '../../ui/controls/button.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles } from '../../ui/theme/theme.ts';
import { radius, space } from '../../ui/theme/tokens.ts';
import { SharedActivity } from '../activities/shared-activity.tsx';
import { Photo } from '../photos/photo.tsx';
import { EntryStatus } from '../sync/entry-status.tsx';
import { createPostCommand, deletePostCommand } from './commands.ts';
import { LinkedEventRow } from './linked-event-row.tsx';
import { PostHeader } from './post-header.tsx';
import { PostReactions } from './post-reactions.tsx';

/** Text that is longer than this, or has more lines, starts collapsed. */
const MAX_UNCOLLAPSED_LENGTH = 500;
const COLLAPSED_LINE_COUNT = 6;

interface PostCardProps {
  post: PostView;
  /** False in the linked event's own list. */
  showsEvent?: boolean;
  /** False on the post's own screen, which lists the comments. */
  showsCommentButton?: boolean;
}

export function PostCard({
  post,
  showsEvent = true,
  showsCommentButton = true,
}: PostCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, author, text, photoUrl, event, activity } = post;
  const [entry] = [
    ...useOutboxEntries(createPostCommand, ({ preview }) => preview.id === id),
    ...useOutboxEntries(deletePostCommand, (payload) => payload.id === id),
  ];

  return (
    <Card>
      <PostHeader post={post} />
      {text !== '' && <PostText text={text} />}
      {photoUrl && <Photo photoUrl={photoUrl} label={`Photo by ${author.displayName}`} />}
      {activity && (
        <View style={[styles.attachment, { paddingVertical: space.md }]}>
          <SharedActivity activity={activity} />
        </View>
      )}
      {event && showsEvent && (
        <View style={styles.attachment}>
          <LinkedEventRow
            event={event}
            onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          />
        </View>
      )}
      {entry ? (
        <EntryStatus entry={entry} />
      ) : (
        <PostReactions post={post} showsCommentButton={showsCommentButton} />
      )}
    </Card>
  );
}

function PostText({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  if (isExpanded || !isLong) return <Text selectable>{text}</Text>;

  return (
    <Stack>
      <Text numberOfLines={COLLAPSED_LINE_COUNT}>{text}</Text>
      <View style={styles.expandButton}>
        <Button
          label="Read more"
          variant="plain"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  attachment: {
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  expandButton: { alignSelf: 'flex-start', marginLeft: -space.sm, marginBottom: -space.sm },
}));
