import { useNavigation } from '@react-navigation/native';
import { toBboxParameter } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import { getMainActivity } from '@turnout/domain/interests/activity.ts';
import type { ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import { ChipRow } from '../../ui/controls/chip-row.tsx';
import { Chip } from '../../ui/controls/chip.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { flattenPages } from '../../ui/query/flatten-pages.ts';
import { Text } from '../../ui/text.tsx';

/** One scrolling line of the communities in `bounds`. It draws nothing when there are none. */
export function CommunitiesInBounds({ bounds }: { bounds: BoundingBox }): ReactElement | null {
  const navigation = useNavigation();
  const query = useApiList(
    'listCommunities',
    { query: { bbox: toBboxParameter(bounds) } },
    { isTransient: true },
  );
  const communities = flattenPages(query.data?.pages ?? [], ({ id }) => id);
  if (communities.length === 0) return null;

  return (
    <Stack gap="xs">
      <Text variant="detailStrong" color="muted">
        Communities here
      </Text>
      <ChipRow label="Communities here" layout="scroll">
        {communities.map((community) => (
          <Chip
            key={community.id}
            label={community.name}
            activity={getMainActivity(community)}
            onPress={() => navigation.navigate('CommunityDetail', { communityId: community.id })}
          />
        ))}
        {query.hasNextPage && <Chip label="Show more" onPress={() => void query.fetchNextPage()} />}
      </ChipRow>
    </Stack>
  );
}
