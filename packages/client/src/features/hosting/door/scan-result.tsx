import type { EventView } from '@turnout/domain/events/event.ts';
import { countSpotsLeft } from '@turnout/domain/events/spots.ts';
import type { Registrant } from '@turnout/domain/hosting/register.ts';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanLine from 'lucide-react-native/icons/scan-line';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useOutbox, useOutboxEntries } from '../../../core/outbox/hooks.ts';
import { Button } from '../../../ui/controls/button.tsx';
import { useAction } from '../../../ui/hooks/use-action.ts';
import { ResultCard, type ResultCardProps } from '../../../ui/status/result-card.tsx';
import { Text } from '../../../ui/text.tsx';
import { formatRegisterStatus, hasRoomForWalkIn } from '../register.ts';
import { addWalkInCommand } from './commands.ts';
import type { CardScan, Scan } from './use-card-scanning.ts';

const CARD_HINT = "It's in Profile, under Card and offers";
const RESULTS_WITHOUT_CARD = {
  none: { tone: 'neutral', icon: ScanLine, title: 'Scan a member card', message: CARD_HINT },
  'other-code': { tone: 'danger', icon: X, title: 'Not a member card', message: CARD_HINT },
} as const;

interface ScanResultProps {
  event: EventView;
  registrants: Registrant[];
  scan: Scan;
}

export function ScanResult({ event, registrants, scan }: ScanResultProps): ReactElement {
  if (scan.kind !== 'card') return <ResultCard {...RESULTS_WITHOUT_CARD[scan.kind]} />;
  const holder = registrants.find((registrant) => registrant.cardDigest === scan.cardDigest);
  const canWalkIn = !holder?.checkedIn && holder?.status !== 'removed';
  return (
    <>
      <ResultCard {...describeCard(scan, holder)} />
      {canWalkIn && <WalkInButton event={event} scan={scan} displayName={holder?.displayName} />}
    </>
  );
}

function describeCard(scan: CardScan, holder: Registrant | undefined): ResultCardProps {
  if (!holder)
    return { tone: 'danger', icon: X, title: 'Not on the register', message: 'Not checked in' };
  const title = holder.displayName;
  if (holder.status === 'removed')
    return { tone: 'danger', icon: X, title, message: 'Removed from this event' };
  if (!holder.checkedIn) {
    return {
      tone: 'warning',
      icon: Hourglass,
      title,
      message: `${formatRegisterStatus(holder)} · Not checked in`,
    };
  }
  if (scan.wasCheckedIn)
    return { tone: 'warning', icon: CheckCheck, title, message: 'Already checked in' };
  return { tone: 'accent', icon: Check, title, message: 'Checked in' };
}

interface WalkInButtonProps {
  event: EventView;
  scan: CardScan;
  displayName: string | undefined;
}

function WalkInButton({
  event,
  scan: { cardToken, cardDigest },
  displayName,
}: WalkInButtonProps): ReactElement {
  const outbox = useOutbox();
  const entries = useOutboxEntries(
    addWalkInCommand,
    (payload) => payload.cardDigest === cardDigest,
  );
  const { onPress } = useAction(() =>
    outbox.enqueue(addWalkInCommand, {
      eventId: event.id,
      walkIn: { cardToken },
      cardDigest,
      displayName,
    }),
  );
  if (!hasRoomForWalkIn(event)) {
    return (
      <Text variant="detail" color="muted" align="center">
        No more spots can be added. You can still add them by name.
      </Text>
    );
  }
  return (
    <>
      <Button label="Let in as a walk-in" isDisabled={entries.length > 0} onPress={onPress} />
      {countSpotsLeft(event) === 0 && (
        <Text variant="detail" color="muted" align="center">
          The event is full, so this adds a spot.
        </Text>
      )}
    </>
  );
}
