import type { EventView } from '@turnout/domain/events/event.ts';
import type { Registrant } from '@turnout/domain/hosting/register.ts';
import { formatPeopleCount } from '@turnout/domain/units/count.ts';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import { useAction } from '../../ui/hooks/use-action.ts';
import { Banner } from '../../ui/status/banner.tsx';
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

  return (
    <Banner
      icon={Route}
      message={`${formatPeopleCount(proposals.length)} linked a recording`}
      action={{ ...confirmAction, label: 'Check them in' }}
    />
  );
}
