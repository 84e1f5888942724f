import { useNavigation } from '@react-navigation/native';
import type { CommunityFields, CommunityView } from '@turnout/domain/communities/community.ts';
import { ACTIVITY_LABELS, getMainActivity } from '@turnout/domain/interests/activity.ts';
import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import { formatQuantity } from '@turnout/domain/units/count.ts';
import type { ReactElement, ReactNode } from 'react';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Tag } from '../../ui/status/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { useActivityStyle } from '../../ui/theme/activity-style.ts';
import { CoverPhoto } from '../photos/cover-photo.tsx';
import { useDistanceText } from '../places/use-distance-text.ts';
import { EntryStatus } from '../sync/entry-status.tsx';
import { UserAvatarStack } from '../users/user-avatar.tsx';
import { createCommunityCommand } from './commands.ts';
import { MembershipButton, MembershipStatus } from './membership-button.tsx';

const AVATAR_COUNT = 3;
const ROLE_LABELS = { member: 'Member', host: 'Host' };

export function CommunityCard({ community }: { community: CommunityView }): ReactElement {
  const { id, members, memberCount, role } = community;
  return (
    <CommunityCardFrame communityId={id} fields={community} photoUrl={community.photoUrl}>
      <Row>
        <Row flex wrap>
          <UserAvatarStack label="Members" users={members.slice(0, AVATAR_COUNT)} />
          <Text variant="detail" color="muted">
            {formatQuantity(memberCount, 'member')}
          </Text>
        </Row>
        {role ? (
          <Tag label={ROLE_LABELS[role]} tone="accent" />
        ) : (
          <MembershipButton community={community} size="compact" />
        )}
      </Row>
      <MembershipStatus communityId={id} />
    </CommunityCardFrame>
  );
}

/** The new communities that are still in the outbox, and so in no list from the server. */
export function UnsentCommunityCards(): ReactElement[] {
  return useOutboxEntries(createCommunityCommand).map((entry) => (
    <CommunityCardFrame key={entry.id} {...entry.payload}>
      <EntryStatus entry={entry} />
    </CommunityCardFrame>
  ));
}

interface CommunityCardFrameProps {
  communityId: string;
  fields: CommunityFields;
  photoUrl?: string | null;
  /** The footer. */
  children: ReactNode;
}

function CommunityCardFrame({
  communityId,
  fields,
  photoUrl,
  children,
}: CommunityCardFrameProps): ReactElement {
  const navigation = useNavigation();
  const mainActivity = getMainActivity(fields);
  const { solid } = useActivityStyle(mainActivity);
  const distanceText = useDistanceText(fields);

  return (
    <Card onPress={() => navigation.navigate('CommunityDetail', { communityId })} footer={children}>
      {photoUrl ? <CoverPhoto photoUrl={photoUrl} /> : null}
      <Row gap="md" align="flex-start">
        <ActivityIcon activity={mainActivity} isSolid />
        <Stack flex>
          <Text variant="detailStrong" numberOfLines={1} style={{ color: solid }}>
            {fields.activities.map((activity) => ACTIVITY_LABELS[activity]).join(' · ')}
          </Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {fields.name}
          </Text>
          <Text variant="detail" color="muted" numberOfLines={2}>
            {[splitPlaceLabel(fields.areaLabel).name, distanceText].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Row>
      {fields.description !== '' && (
        <Text variant="detail" numberOfLines={2}>
          {fields.description}
        </Text>
      )}
    </Card>
  );
}
