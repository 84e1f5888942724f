import type { EventFields } from '@turnout/domain/events/event-input.ts';
import { formatStartDate, formatTimeRange } from '@turnout/domain/events/event-time.ts';
import { getEventPlace } from '@turnout/domain/events/event.ts';
import { ACTIVITY_LABELS } from '@turnout/domain/interests/activity.ts';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { discardEdits } from '../../../core/outbox/edits.ts';
import { useOutbox } from '../../../core/outbox/hooks.ts';
import { Button } from '../../../ui/controls/button.tsx';
import { useConfirmedAction } from '../../../ui/hooks/use-confirmed-action.ts';
import { useGoBack } from '../../../ui/hooks/use-go-back.ts';
import { useNow } from '../../../ui/hooks/use-now.ts';
import { AboutSection } from '../../../ui/layout/about-section.tsx';
import { RowGroup } from '../../../ui/layout/row-group.tsx';
import { ScreenHeader } from '../../../ui/layout/screen-header.tsx';
import { Screen } from '../../../ui/layout/screen.tsx';
import { Row, Stack } from '../../../ui/layout/stack.tsx';
import { Banner } from '../../../ui/status/banner.tsx';
import { DirectionsRow } from '../../places/directions-row.tsx';
import { useUnsentEdits } from '../unsent-edits.ts';
import { TimeRow } from './event-facts.tsx';
import { EditButton } from './event-footer.tsx';
import { EventHero } from './event-hero.tsx';
import { UnsentChanges } from './unsent-changes.tsx';

interface UnsentEventProps {
  eventId: string;
  fields: EventFields;
}

/** The detail screen of an event that exists only in the outbox. */
export function UnsentEvent({ eventId, fields }: UnsentEventProps): ReactElement {
  const now = useNow();
  // Only the server can resolve the time zone. At an offset of 0 the times read as they were typed.
  const times = {
    startAt: `${fields.startAt}Z`,
    endAt: `${fields.endAt}Z`,
    startOffsetMinutes: 0,
    endOffsetMinutes: 0,
  };

  return (
    <Screen
      header={<ScreenHeader title={ACTIVITY_LABELS[fields.activity]} activity={fields.activity} />}
      hero={<EventHero event={fields} />}
      footer={
        <Row wrap>
          <DeleteButton eventId={eventId} />
          <EditButton eventId={eventId} />
        </Row>
      }
    >
      <Stack gap="md">
        <Banner icon={Smartphone} message="Saved on this device. No one else can see it yet." />
        <UnsentChanges eventId={eventId} />
        <RowGroup>
          <TimeRow dateText={formatStartDate(times, now)} timeText={formatTimeRange(times, now)} />
          <DirectionsRow place={getEventPlace(fields)} />
        </RowGroup>
      </Stack>
      <AboutSection description={fields.description} />
    </Screen>
  );
}

function DeleteButton({ eventId }: { eventId: string }): ReactElement {
  const outbox = useOutbox();
  const goBack = useGoBack();
  const unsentEdits = useUnsentEdits(eventId);
  const { onPress } = useConfirmedAction(
    {
      title: 'Delete this event?',
      message: "It hasn't been sent, so what you entered will be lost.",
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    async () => {
      goBack();
      await discardEdits(outbox, unsentEdits);
    },
  );
  return <Button label="Delete" variant="neutral" flex onPress={onPress} />;
}
