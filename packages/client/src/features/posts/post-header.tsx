import { useNavigation } from '@react-navigation/native';
import { getMainActivity } from '@turnout/domain/interests/activity.ts';
import type { PostView } from '@turnout/domain/posts/post.ts';
import { formatAge } from '@turnout/domain/time/age.ts';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Touchable } from '../../ui/controls/touchable.tsx';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { IconText } from '../../ui/graphics/icon-text.tsx';
import { useNow } from '../../ui/hooks/use-now.ts';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme/tokens.ts';
import { UserAvatar } from '../users/user-avatar.tsx';
import { AUDIENCE_LABELS } from './labels.ts';
import { PostMenu } from './post-menu.tsx';

/** Who published a post, when and for whom. An update leads with its community. */
export function PostHeader({ post }: { post: PostView }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { author, audience, createdAt } = post;
  const publisher = post.kind === 'update' ? post.community : null;

  function openPublisher(): void {
    if (publisher) navigation.navigate('CommunityDetail', { communityId: publisher.id });
    else navigation.navigate('Person', { userId: author.id });
  }

  return (
    <Row gap="xs" style={{ marginRight: -space.sm }}>
      <Touchable onPress={openPublisher} style={{ flex: 1 }}>
        <Row gap="md">
          {publisher ? (
            <ActivityIcon activity={getMainActivity(publisher)} size="small" isSolid />
          ) : (
            <UserAvatar user={author} />
          )}
          <Stack flex>
            <Text variant="bodyStrong" numberOfLines={1}>
              {publisher?.name ?? author.displayName}
            </Text>
            <IconText icon={audience === 'public' ? Globe : Lock} numberOfLines={1}>
              {`${formatAge(createdAt, now)} · ${formatContext(post)}`}
            </IconText>
          </Stack>
        </Row>
      </Touchable>
      <PostMenu post={post} />
    </Row>
  );
}

function formatContext({ kind, author, community, audience }: PostView): string {
  if (!community) return AUDIENCE_LABELS[audience];
  return kind === 'update' ? `Update by ${author.displayName}` : community.name;
}
