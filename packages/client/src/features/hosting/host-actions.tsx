import { useNavigation } from '@react-navigation/native';
import type { EventView } from '@turnout/domain/events/event.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/button.tsx';
import { useNow } from '../../ui/hooks/use-now.ts';
import { Row } from '../../ui/layout/stack.tsx';
import { InviteButton } from './invite-button.tsx';
import { useRegister } from './use-register.ts';

/** Manage and Invite, for the host of `event`. */
export function HostActions({ event }: { event: EventView }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { registrants } = useRegister(event.id);
  const canInvite = event.status === 'draft' || getClosedReason(event, now) === null;
  return (
    <Row wrap>
      <Button
        label="Manage"
        icon={ClipboardCheck}
        variant="tinted"
        flex
        onPress={() => navigation.navigate('Attendance', { eventId: event.id })}
      />
      {canInvite && <InviteButton event={event} registrants={registrants} />}
    </Row>
  );
}
