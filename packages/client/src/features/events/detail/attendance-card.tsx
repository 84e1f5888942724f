import { useNavigation } from '@react-navigation/native';
import type { EventView } from '@turnout/domain/events/event.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Card } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { ProgressBar } from '../../../ui/progress-bar.tsx';
import { Row, Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { useNow } from '../../../ui/use-now.ts';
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
