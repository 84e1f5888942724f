import { ACTIVITY_LABELS } from '@turnout/domain/interests/activity.ts';
import { LEVEL_LABELS } from '@turnout/domain/interests/skill.ts';
import type { Me } from '@turnout/domain/users/user.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { IconText } from '../../ui/graphics/icon-text.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Tag } from '../../ui/status/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { UserAvatar } from '../users/user-avatar.tsx';

export function ProfileHeader({ me }: { me: Me }): ReactElement {
  return (
    <Row gap="lg">
      <UserAvatar user={me} size="large" />
      <Stack flex gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          {me.displayName}
        </Text>
        <IconText icon={MapPin} numberOfLines={2}>
          {me.homeLabel}
        </IconText>
      </Stack>
    </Row>
  );
}

export function InterestsSection({ interests }: Pick<Me, 'interests'>): ReactElement | null {
  if (interests.length === 0) return null;
  return (
    <Section title="Interests">
      <RowGroup>
        {interests.map(({ activity, skill }) => (
          <ListRow
            key={activity}
            leading={<ActivityIcon activity={activity} size="small" />}
            title={ACTIVITY_LABELS[activity]}
            tag={<Tag label={LEVEL_LABELS[skill]} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function GoalsSection({ goals }: Pick<Me, 'goals'>): ReactElement | null {
  if (goals.length === 0) return null;
  return (
    <Section title="Goals">
      <Row wrap>
        {goals.map((goal) => (
          <Tag key={goal} label={goal} tone="accent" />
        ))}
      </Row>
    </Section>
  );
}
