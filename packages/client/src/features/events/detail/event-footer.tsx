import { useNavigation } from '@react-navigation/native';
import type { EventView } from '@turnout/domain/events/event.ts';
import { isActiveStatus } from '@turnout/domain/events/spots.ts';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useOutbox, useOutboxEntries } from '../../../core/outbox/hooks.ts';
import { Button, type ButtonProps } from '../../../ui/controls/button.tsx';
import { Icon } from '../../../ui/graphics/icon.tsx';
import { useAction } from '../../../ui/hooks/use-action.ts';
import { Row, Stack } from '../../../ui/layout/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import type { ColorName } from '../../../ui/theme/tokens.ts';
import { EntryStatus } from '../../sync/entry-status.tsx';
import { publishEventCommand } from '../commands.ts';
import { JoinButton } from '../join-button.tsx';
import { useRegistrationEntry } from '../use-registration-entry.ts';

/** The pinned actions of a draft, or of an event that can be joined. */
export function EventFooter({ event }: { event: EventView }): ReactElement {
  const entry = useRegistrationEntry(event.id);
  if (event.status === 'draft') {
    return (
      <Row wrap>
        <EditButton eventId={event.id} variant="tinted" />
        <PublishButton event={event} />
      </Row>
    );
  }
  // Leaving is not a main action, so the status takes most of the row.
  const isStatusInline = !event.isHost && !entry && isActiveStatus(event.registration.status);
  return (
    <>
      {!isStatusInline && <RegistrationStatus event={event} />}
      <Row wrap>
        {isStatusInline && (
          <Stack flex>
            <RegistrationStatus event={event} />
          </Stack>
        )}
        <JoinButton event={event} flex={!isStatusInline} />
        {event.isHost && <EditButton eventId={event.id} />}
      </Row>
    </>
  );
}

interface EditButtonProps extends Pick<ButtonProps, 'variant'> {
  eventId: string;
}

export function EditButton({ eventId, variant }: EditButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Edit"
      variant={variant}
      flex
      onPress={() => navigation.navigate('EditEvent', { eventId })}
    />
  );
}

function PublishButton({ event }: { event: EventView }): ReactElement {
  const outbox = useOutbox();
  const entries = useOutboxEntries(publishEventCommand, ({ eventId }) => eventId === event.id);
  const action = useAction(() =>
    outbox.enqueue(publishEventCommand, { eventId: event.id, title: event.title }),
  );
  return <Button {...action} label="Publish" isDisabled={entries.length > 0} flex />;
}

function RegistrationStatus({ event }: { event: EventView }): ReactElement | null {
  const entry = useRegistrationEntry(event.id);
  const { status, waitlistPosition } = event.registration;
  if (entry) return <EntryStatus entry={entry} />;
  if (status === 'going')
    return <StatusLine icon={CircleCheck} color="accent" text="You're going" />;
  if (status === 'invited')
    return <StatusLine icon={MailOpen} color="accent" text="You're invited" />;
  if (status === 'entered')
    return <StatusLine icon={Hourglass} color="warning" text="You're in the draw" />;
  if (waitlistPosition === null) return null;
  return (
    <StatusLine
      icon={Hourglass}
      color="warning"
      text={`You're #${waitlistPosition} on the waitlist`}
    />
  );
}

interface StatusLineProps {
  icon: LucideIcon;
  color: ColorName;
  text: string;
}

function StatusLine({ icon, color, text }: StatusLineProps): ReactElement {
  return (
    <Row role="status">
      <Icon icon={icon} color={color} />
      <Text variant="bodyStrong" color={color}>
        {text}
      </Text>
    </Row>
  );
}
