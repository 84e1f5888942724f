import type { EventView } from '@turnout/domain/events/event.ts';
import type { Registrant } from '@turnout/domain/hosting/register.ts';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { Banner } from '../../ui/banner.tsx';
import { useAction } from '../../ui/use-action.ts';
import { setCheckInCommand } from './commands.ts';

interface ProposedCheckInsProps {
  event: EventView;
  registrants: Registrant[];
}

/** Confirms every proposal as an ordinary check-in, so each works offline and can be undone. */
export function ProposedCheckIns({
  event,
  registrants,
}: ProposedCheckInsProps): ReactElement | null {
  const outbox = useOutbox();
  const proposals = registrants.filter((registrant) => registrant.isCheckInProposed);
  const confirmAction = useAction(async () => {
    await Promise.all(
      proposals.map(({ id: userId, displayName }) =>
        outbox.enqueue(setCheckInCommand, {
          eventId: event.id,
          userId,
          displayName,
          checkedIn: true,
        }),
      ),
    );
  });
  if (proposals.length === 0 || event.status === 'cancelled') return null;

  const peopleText = proposals.length === 1 ? '1 person' : `${proposals.length} people`;
  return (
    <Banner
      icon={Route}
      message={`${peopleText} linked a recording`}
      action={{ ...confirmAction, label: 'Check them in' }}
    />
  );
}
