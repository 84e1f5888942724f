import { useNavigation } from '@react-navigation/native';
import type { EventView } from '@turnout/domain/events/event.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from '../../../ui/graphics/icon.tsx';
import { useNow } from '../../../ui/hooks/use-now.ts';
import { Card } from '../../../ui/layout/card.tsx';
import { Row, Stack } from '../../../ui/layout/stack.tsx';
import { ProgressBar } from '../../../ui/status/progress-bar.tsx';
import { Text } from '../../../ui/text.tsx';
import { UserAvatarStack } from '../../users/user-avatar.tsx';
import { formatSpotsLeft } from '../labels.ts';

/** The capacity and who has taken it. It opens the list of attendees. */
export function AttendanceCard({ event }: { event: EventView }): ReactElement {
  const navigation = useNavigation();
  const isOpen = getClosedReason(event, useNow()) === null;
  const { goingCount, waitlistCount, capacity } = event;

  return (
    <Card onPress={() => navigation.navigate('Attendees', { eventId: event.id })}>
      <Row>
        <Stack flex>
          <Text variant="bodyStrong">
            {isOpen ? `${goingCount} of ${capacity} going` : `${goingCount} signed up`}
          </Text>
          <Text variant="detail" color="muted">
            {isOpen ? formatSpotsLeft(event) : `Capacity ${capacity}`}
            {isOpen && waitlistCount > 0 && ` · ${waitlistCount} waiting`}
          </Text>
        </Stack>
        <UserAvatarStack label="Attendees" users={event.attendees} totalCount={goingCount} />
        <Icon icon={ChevronRight} color="muted" />
      </Row>
      <ProgressBar label="Spots taken" value={goingCount} max={capacity} />
    </Card>
  );
}
