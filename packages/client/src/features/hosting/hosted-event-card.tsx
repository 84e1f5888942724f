import { useNavigation } from '@react-navigation/native';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import type { HostedEvent } from '@turnout/domain/hosting/register.ts';
import { differenceInHours } from 'date-fns/differenceInHours';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/button.tsx';
import { useNow } from '../../ui/hooks/use-now.ts';
import { Card } from '../../ui/layout/card.tsx';
import { Divider } from '../../ui/layout/divider.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Stat } from '../../ui/status/stat.tsx';
import { Tag } from '../../ui/status/tag.tsx';
import { space } from '../../ui/theme/tokens.ts';
import { EventCardHeading } from '../events/event-card.tsx';
import { getStatusTag } from '../events/labels.ts';
import { useRegister } from './use-register.ts';

const REGISTER_PREFETCH_HOURS = 48;

export function HostedEventCard({ event, checkedInCount }: HostedEvent): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const isOpen = getClosedReason(event, now) === null;
  const statusTag = isOpen ? null : getStatusTag(event, now);
  // Stores the register on the device before the host reaches a venue with no signal.
  const startsSoon = differenceInHours(event.startAt, now) < REGISTER_PREFETCH_HOURS;
  useRegister(event.id, { enabled: isOpen && startsSoon });

  return (
    <Card
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      footer={
        event.status !== 'draft' && (
          <Stack gap="md" style={{ paddingVertical: space.xs }}>
            <Divider />
            <Row wrap gap="lg" justify="space-between">
              <Stat label="Registered" value={`${event.goingCount}/${event.capacity}`} />
              {event.enteredCount > 0 ? (
                <Stat label="In the draw" value={event.enteredCount} />
              ) : (
                <Stat label="Waitlist" value={event.waitlistCount} />
              )}
              <Stat label="Checked in" value={checkedInCount} />
            </Row>
            <Button
              label="Attendance"
              accessibleName={`Attendance for ${event.title}`}
              icon={ClipboardCheck}
              variant="tinted"
              onPress={() => navigation.navigate('Attendance', { eventId: event.id })}
            />
          </Stack>
        )
      }
    >
      <EventCardHeading event={event} />
      {statusTag && (
        <Row>
          <Tag {...statusTag} />
        </Row>
      )}
    </Card>
  );
}
