import type { EventView } from '@turnout/domain/events/event.ts';
import { getClosedReason, REMOVED_MESSAGE } from '@turnout/domain/events/lifecycle.ts';
import type { ReactElement } from 'react';
import { useNow } from '../../../ui/hooks/use-now.ts';
import { Banner } from '../../../ui/status/banner.tsx';
import { SignUpCard } from './sign-up-card.tsx';

const NO_SHOW_MESSAGE = "You're marked as a no-show. Only you and the hosts can see this.";

/** Says why the user cannot simply join the event. It draws nothing while they can. */
export function EventNotice({ event }: { event: EventView }): ReactElement | null {
  const closedReason = getClosedReason(event, useNow());
  if (event.status === 'draft') {
    const readers = event.communityId ? "the community's hosts" : 'you';
    return <Banner tone="warning" message={`This is a draft. Only ${readers} can see it.`} />;
  }
  if (event.registration.isNoShow && event.status !== 'cancelled')
    return <Banner tone="warning" message={NO_SHOW_MESSAGE} />;
  if (closedReason) {
    return (
      <Banner tone={event.status === 'cancelled' ? 'danger' : 'info'} message={closedReason} />
    );
  }
  return event.registration.status === 'removed' ? (
    <Banner message={REMOVED_MESSAGE} />
  ) : (
    <SignUpCard event={event} />
  );
}
